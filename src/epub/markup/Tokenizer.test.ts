import { Tokenizer } from './Tokenizer';

/** Lists tags as objects and each run of text as a string. */
function tokenize(source) {
  const tokens = [];
  const addText = (text) =>
    tokens.push(typeof tokens.at(-1) === 'string' ? tokens.pop() + text : text);
  new Tokenizer(source, {
    onTag: ({ type, name, attributes }) => tokens.push({ [type]: name, ...attributes }),
    onText: (start, end) => addText(source.slice(start, end)),
    onCdata: addText,
  }).readUntil(source.length);
  return tokens;
}

it.each([
  ['names without case or prefix', '<M:Math></M:Math>', [{ start: 'math' }, { end: 'math' }]],
  ['a self-closing tag', '<a id="x" />', [{ selfClosing: 'a', id: 'x' }]],
  [
    'each way of writing an attribute',
    `<p a="1" B = '2' c=3 d>`,
    [{ start: 'p', a: '1', b: '2', c: '3', d: '' }],
  ],
  ['an entity in an attribute', '<p a="&lt;&eacute;">', [{ start: 'p', a: '<é' }]],
  [
    'tags that differ only after a ">" in an attribute',
    '<p a="x>1"><p a="x>2">',
    [
      { start: 'p', a: 'x>1' },
      { start: 'p', a: 'x>2' },
    ],
  ],
  ['a "<" that starts no tag as text', '1 < 2 <3', ['1 < 2 <3']],
  ['nothing of comments and declarations', '<?xml?><!DOCTYPE a>x<!-- <p> -->y', ['xy']],
  ['CDATA as text', '<![CDATA[<p>]]>', ['<p>']],
  [
    'the content of a script as text',
    '<script>a<b>c</SCRIPT>',
    [{ start: 'script' }, 'a<b>c', { end: 'script' }],
  ],
  ['nothing of a truncated tag', 'x<p class="a', ['x']],
])('reads %s', (_, source, expectedTokens) => {
  expect(tokenize(source)).toEqual(expectedTokens);
});
