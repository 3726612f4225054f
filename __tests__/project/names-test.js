import {
  createNameAllocator,
  createUniqueName,
  createValidName,
  isBlankName,
} from '../../lib/project/names';

describe('createUniqueName', () => {
  it.each([
    ['Rose', [], 'Rose'],
    ['Rose', ['Rose'], 'Rose (2)'],
    ['Rose', ['Rose', 'Rose (2)'], 'Rose (3)'],
    ['Rose (2)', ['Rose (2)'], 'Rose (3)'],
    ['Rose (7)', ['Rose (7)'], 'Rose (8)'],
    ['Poster (2027)', ['Poster (2027)'], 'Poster (2027) (2)'],
  ])('turns %s among %j into %s', (name, usedNames, expectedName) => {
    expect(createUniqueName(name, usedNames)).toBe(expectedName);
  });

  it('shortens a name by whole code points to fit its number', () => {
    const name = '🔥'.repeat(60);

    expect(createUniqueName(name, [name])).toBe(`${'🔥'.repeat(56)} (2)`);
  });
});

it('allocates consecutive numbers to 10,000 equal names', () => {
  const allocateName = createNameAllocator([]);

  const names = Array.from({length: 10000}, () => allocateName('Rose'));

  expect(new Set(names).size).toBe(10000);
  expect(names.at(-1)).toBe('Rose (10000)');
});

it.each([
  ['a zero-width space', '\u200b'],
  ['joiners and spaces', ' \u200d\u2060 '],
  ['a Hangul filler', '\u3164'],
])('replaces a name of only %s', (_, text) => {
  expect(createValidName(text)).toBe('Untitled');
});

it('does not count an emoji with a joiner as blank', () => {
  expect(isBlankName('👩\u200d🎨')).toBe(false);
});
