import { createCharacters } from './createCharacters';

const APPEARANCES = new Map([
  ['Nora Quill', [9, 10]],
  ['Nora', [2, 10]],
  ['Tobias', [1, 2, 3, 4]],
  ['Crake', [5]],
]);

function describeCharacter(name, { role = 'supporting', aliases = [] } = {}) {
  return { name, role, description: 'Someone.', aliases: aliases.map((name) => ({ name })) };
}

const getNames = (described) => createCharacters(described, APPEARANCES).map(({ name }) => name);

it('computes firstChapter and chapterIndexes from every name of a person', () => {
  const described = [describeCharacter('Nora Quill', { aliases: ['Nora'] })];

  expect(createCharacters(described, APPEARANCES)).toMatchObject([
    { aliases: ['Nora'], firstChapter: 2, chapterIndexes: [2, 9, 10] },
  ]);
});

it('lists protagonists first, then the rest by appearances', () => {
  const protagonist = describeCharacter('Nora', { role: 'protagonist' });

  expect(getNames([describeCharacter('Crake'), describeCharacter('Tobias'), protagonist])).toEqual([
    'Nora',
    'Tobias',
    'Crake',
  ]);
});

it.each([
  ['another case', 'NORA', 'Nora'],
  ['an added title', 'Mr. Crake', 'Crake'],
])('resolves a name with %s to the listed name', (_, name, listedName) => {
  expect(getNames([describeCharacter(name)])).toEqual([listedName]);
});

it('does not resolve a name to a relative with the same surname', () => {
  expect(getNames([describeCharacter('Mrs. Quill')])).toEqual([]);
});

it('uses a listed alias when the name is not listed', () => {
  expect(getNames([describeCharacter('Miss Nora Quill', { aliases: ['Nora'] })])).toEqual(['Nora']);
});

it('drops a name that no chapter lists', () => {
  expect(getNames([describeCharacter('Elias')])).toEqual([]);
});

it('lists a person once when an alias is also described', () => {
  const described = [
    describeCharacter('Nora Quill', { aliases: ['Nora'] }),
    describeCharacter('Nora'),
  ];

  expect(getNames(described)).toEqual(['Nora Quill']);
});
