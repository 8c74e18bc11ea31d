import { areFormsOfOneName, findAliasClaims } from './aliasClaims';

describe('areFormsOfOneName', () => {
  it.each([
    ['Darcy', 'Mr. Darcy'],
    ['Mr. Darcy', 'Fitzwilliam Darcy'],
    ['Natásha', 'Natasha Rostova'],
    ['悟空', '孫悟空'],
  ])('accepts %s and %s', (first, second) => {
    expect(areFormsOfOneName(first, second)).toBe(true);
  });

  it.each([
    ['Mr. Bennet', 'Mrs. Bennet'],
    ['Jane Bennet', 'Lydia Bennet'],
    ['Monsieur Madeleine', 'Monsieur Valjean'],
    ['the Count', 'Count Morcerf'],
    ['Ann', 'Annabel'],
  ])('rejects %s and %s', (first, second) => {
    expect(areFormsOfOneName(first, second)).toBe(false);
  });
});

describe('findAliasClaims', () => {
  function findClaims(alias, summaryBody) {
    return findAliasClaims([{ name: 'Dr. Henry Vale', aliases: [alias] }], [summaryBody]);
  }

  it('needs no evidence for another form of the name', () => {
    expect(findClaims({ name: 'Vale' }, '')).toEqual([]);
  });

  it('masks both names in quoted evidence', () => {
    const evidence = 'Henry Vale admits that he is Mr. Crow.';

    expect(findClaims({ name: 'Mr. Crow', evidence }, `Night falls. ${evidence}`)).toEqual([
      { aliasName: 'Mr. Crow', maskedEvidence: '[A] admits that he is Mr. [B].' },
    ]);
  });

  it.each([
    ['is missing', undefined, 'Vale is Crow.'],
    ['is in no read chapter', 'Vale is Crow.', 'Vale fears Crow.'],
    ['names only one of them', 'Crow is in disguise.', 'Crow is in disguise.'],
  ])('discards evidence that %s', (_, evidence, summaryBody) => {
    expect(findClaims({ name: 'Crow', evidence }, summaryBody)).toEqual([
      { aliasName: 'Crow', maskedEvidence: null },
    ]);
  });
});
