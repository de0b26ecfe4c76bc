import {measureText} from '@features/conversations/services/textLimits';
import {splitLinks} from '@features/conversations/services/textLinks';

describe('measureText', () => {
  it.each([
    ['characters', 4],
    ['bytes', 10],
  ] as const)('counts %s', (unit, expectedLength) => {
    expect(measureText('aã€😀', 1000, unit).length).toBe(expectedLength);
  });

  it.each([
    [1000, false],
    [1001, true],
  ])('reports length %i as over a limit of 1000: %s', (length, isOverLimit) => {
    expect(
      measureText('a'.repeat(length), 1000, 'characters').isOverLimit,
    ).toBe(isOverLimit);
  });
});

describe('splitLinks', () => {
  it('leaves sentence punctuation out of a link', () => {
    expect(splitLinks('See https://aurora.example/prices.')).toEqual([
      {text: 'See ', isLink: false},
      {text: 'https://aurora.example/prices', isLink: true},
      {text: '.', isLink: false},
    ]);
  });

  it.each(['baton://today', 'tel:+5511955500101', 'https://'])(
    'keeps %s as plain text',
    text => {
      expect(splitLinks(text)).toEqual([{text, isLink: false}]);
    },
  );
});
