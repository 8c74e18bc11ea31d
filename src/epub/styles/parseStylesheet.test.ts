import { parseStylesheet } from './parseStylesheet';

it.each([
  'color: black',
  'background: white url(a.png)',
  'font-family: Georgia',
  'font: 12px Georgia',
  'font-size: 12pt',
  'line-height: 1.1',
  'position: absolute',
  'width: 600px',
  'height: 100vh',
  'white-space: nowrap',
  'list-style: url(http://127.0.0.1/a.png)',
  'list-style: u\\72l(a.png)',
])('drops "%s"', (declaration) => {
  expect(parseStylesheet(`p { ${declaration} }`).css).toBe('');
});

it.each([
  '@import url(http://127.0.0.1/a.css);',
  '@font-face { font-family: a; src: url(a.otf) }',
  '@media print { p { display: none } }',
  '@media amzn-kf8 { p { display: none } }',
])('drops %s', (source) => {
  expect(parseStylesheet(source).css).toBe('');
});

it.each([
  ['centring', 'text-align: center', 'text-align:center'],
  ['small caps', 'font-variant: small-caps !important', 'font-variant:small-caps'],
  ['a hanging indent', 'padding-left: 3em; text-indent: -3em', 'padding-left:3em;text-indent:-3em'],
  [
    'a drop cap',
    'float: left; font-size: 300%; line-height: .8',
    'float:left;font-size:300%;line-height:.8',
  ],
  ['a border without its colour', 'border: 1px solid rgb(0, 0, 0)', 'border:1px solid'],
  ['preformatted text, wrapped', 'white-space: pre', 'white-space:pre-wrap'],
  ['a narrow column, widened', 'width: 35%', 'width:max(35%,min(14em,100%))'],
  ['a wide margin, narrowed', 'margin: 0 auto 0 40%', 'margin:0 auto 0 25%'],
])('keeps %s', (_, declarations, expectedBlock) => {
  expect(parseStylesheet(`p { ${declarations} }`).css).toBe(`p{${expectedBlock}}`);
});

it.each([
  ['p.verse > #a', 'p.book-verse > #book-a'],
  ['body.tale > p', '[data-document].book-tale > p'],
  ['html body p', '[data-document] p'],
  ['html p', '[data-document] p'],
  ['[epub|type~="z3998:verse"] p', '[data-epub-type~="z3998:verse"] p'],
  ['p::first-letter', 'p::first-letter'],
])('rewrites the selector %s', (selector, expectedSelector) => {
  expect(parseStylesheet(`${selector} { float: left }`).css).toBe(
    `${expectedSelector}{float:left}`,
  );
});

it('keeps the rules for all screens', () => {
  expect(parseStylesheet('@media screen { p { float: left } }').css).toBe('p{float:left}');
});

it.each([
  ['an @import', '@import "a.css";'],
  ['a brace in a string', 'i::before { content: "{" }'],
  ['a brace in a comment', '/* } { */'],
  ['a stray brace', '}'],
  ['deep nesting', `${'a,b{'.repeat(10_000)}${'}'.repeat(10_000)}`],
])('keeps a rule after %s', (_, prefix) => {
  expect(parseStylesheet(`${prefix} p { float: left }`).css).toBe('p{float:left}');
});
