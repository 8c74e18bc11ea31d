import { selectFaces } from './selectFaces';

function countSubsets(font, text) {
  return new Set(selectFaces(font, text).map((face) => face.unicodeRange)).size;
}

test.each(['literata', 'inter', 'atkinson'])('selects four faces of %s for English', (font) => {
  const faces = selectFaces(font, '“A naïve\u00a0reply” — she said…');

  expect(faces.map((face) => `${face.font} ${face.style} ${face.weight}`).sort()).toEqual(
    ['italic 400', 'italic 700', 'normal 400', 'normal 700'].map((name) => `${font} ${name}`),
  );
});

test.each(['Капитанская', 'λόγος', 'Łódź'])('adds the subset of "%s" to Latin', (text) => {
  expect(countSubsets('literata', text)).toBe(2);
});

test('selects only Latin for a script that is not bundled', () => {
  expect(selectFaces('literata', '西遊記')).toEqual(selectFaces('literata', 'Latin'));
});
