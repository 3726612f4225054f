import fc from 'fast-check';

import {createColorTable} from '../../lib/engine/palette';
import {
  convertGradient,
  isPaletteText,
  splitPaletteFile,
} from '../../lib/formats/palette-files';
import {paletteSchema} from '../../lib/project/schema';
import {readFixtureText} from '../../test/builders/flame';

const UGR_TEXT = readFixtureText('gradients.ugr');
const MAP_TEXT = readFixtureText('sunrise.map');
const PROPERTY_OPTIONS = {seed: 1, numRuns: 100};

const parseText = (text) =>
  splitPaletteFile(text).map((source) => convertGradient(source, 'File name'));
const buildMapText = (colors) =>
  colors.map((color) => color.join(' ')).join('\n');

/** Returns the largest difference between the red channel of `palette` and `expectedReds`. */
function measureRedError(palette, expectedReds) {
  return Math.max(
    ...createColorTable(palette.stops).map(({r}, index) =>
      Math.abs(r - expectedReds[index]),
    ),
  );
}

function parseReds(getRed) {
  const reds = Array.from({length: 256}, (_, index) =>
    Math.round(getRed(index)),
  );
  const [palette] = parseText(buildMapText(reds.map((red) => [red, 0, 0])));
  return {reds, palette};
}

describe('isPaletteText', () => {
  it.each([
    ['a .ugr file', UGR_TEXT, true],
    ['a .map file', MAP_TEXT, true],
    ['a flame', readFixtureText('apophysis-pack.flame'), false],
    ['JSON', '{"name": "a gradient: color=red"}', false],
    ['prose', 'Hello', false],
    ['empty text', '', false],
  ])('classifies %s', (_, text, expected) => {
    expect(isPaletteText(text)).toBe(expected);
  });
});

describe('gradient conversion', () => {
  it('reads each gradient of a .ugr file, with red in the lowest byte', () => {
    expect(parseText(UGR_TEXT)).toEqual([
      {
        name: 'Ember; {glow}',
        stops: [
          {pos: 0, color: '#ff0000'},
          {pos: 1, color: '#ffff00'},
        ],
      },
      {
        name: 'Deep sea',
        stops: [
          {pos: 0, color: '#0000ff'},
          {pos: 1, color: '#00ffff'},
        ],
      },
    ]);
  });

  it('wraps a gradient from its last color to its first', () => {
    const [{stops}] = parseText(
      'a { gradient: index=100 color=200 index=-100 color=0 }',
    );

    expect(stops[0].color).toBe('#640000');
  });

  it('reads values with spaces around "="', () => {
    const [{stops}] = parseText(readFixtureText('spaces.ugr'));

    const {r, b} = createColorTable(stops)[128];
    expect(b - r).toBeGreaterThan(250);
  });

  it('does not take the next pair as the value of an empty title', () => {
    const [{name}] = parseText('a { gradient: title= index=0 color=1 }');

    expect(name).toBe('a');
  });

  it('spreads the colors of a .map file from 0 to 1', () => {
    expect(
      parseText('; Comment\n0 0 0 Black\n255 0 0\n\n255 255 0\n255 255 255'),
    ).toEqual([
      {
        name: 'File name',
        stops: [
          {pos: 0, color: '#000000'},
          {pos: 0.333333, color: '#ff0000'},
          {pos: 0.666667, color: '#ffff00'},
          {pos: 1, color: '#ffffff'},
        ],
      },
    ]);
  });

  describe.each([
    ['.ugr', UGR_TEXT],
    ['.map', MAP_TEXT],
  ])('a %s file', (extension, cleanText) => {
    it.each([
      ['a BOM and CRLF', (text) => `\ufeff${text.replace(/\n/g, '\r\n')}`],
      ['a comment with a brace', (text) => `; {\n${text}`],
      ['a title that starts with a number', (text) => `256 colors\n${text}`],
      ['CR line ends', (text) => text.replace(/\n/g, '\r')],
      ['a DOS end-of-file mark', (text) => `${text}\u001a`],
    ])('gives the same result with %s', (_, changeText) => {
      expect(parseText(changeText(cleanText))).toEqual(parseText(cleanText));
    });
  });

  it.each([
    '0 0 0\n0 0 256',
    '0 0 0\n1 1 1\n2 2',
    '0 0 0\n1 1 1\n2 2 2.5',
    'a { gradient: index=0 color=1',
    'a { gradient: index=0 color=red }',
    'a { gradient: color=1 }',
    'a { gradient: index=0 color=1 index=9 colr=2 }',
    'a { gradient: index=0 color 1 index=9 color=2 }',
  ])('rejects %j', (text) => {
    expect(() => parseText(text)).toThrow(
      expect.objectContaining({code: 'MALFORMED_FILE'}),
    );
  });

  it.each([
    ['text', () => MAP_TEXT.padEnd(8 * 1024 * 1024 + 1)],
    ['gradients', () => UGR_TEXT.repeat(501)],
  ])('enforces the limit on %s', (_, buildText) => {
    expect(() => parseText(buildText())).toThrow(
      expect.objectContaining({code: 'FILE_TOO_LARGE'}),
    );
  });

  it('yields a valid palette for any colors', () => {
    const colorArbitrary = fc.array(fc.nat(255), {minLength: 3, maxLength: 3});
    const property = fc.property(
      fc.array(colorArbitrary, {minLength: 2, maxLength: 400, size: 'max'}),
      (colors) => {
        const [palette] = parseText(buildMapText(colors));

        expect(paletteSchema.parse(palette)).toEqual(palette);
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('yields valid palettes or a coded error for a corrupted file', () => {
    const corruptedTextArbitrary = fc
      .tuple(
        fc.constantFrom(UGR_TEXT, MAP_TEXT),
        fc.nat(UGR_TEXT.length),
        fc.string(),
      )
      .map(
        ([text, index, insertion]) =>
          text.slice(0, index) + insertion + text.slice(index + 1),
      )
      .filter(isPaletteText);
    const property = fc.property(corruptedTextArbitrary, (text) => {
      try {
        const palettes = parseText(text);
        expect(paletteSchema.array().parse(palettes)).toEqual(palettes);
      } catch (error) {
        if (error.code !== 'MALFORMED_FILE') {
          throw error;
        }
      }
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('stop fitting', () => {
  it('follows a smooth curve within 3 levels', () => {
    const {reds, palette} = parseReds(
      (index) => 127 + 127 * Math.sin(index / 30),
    );

    expect(measureRedError(palette, reds)).toBeLessThanOrEqual(3);
  });

  it('keeps hard edges exactly', () => {
    const {reds, palette} = parseReds((index) => (index % 64 < 32 ? 0 : 255));

    expect(measureRedError(palette, reds)).toBe(0);
  });

  it('keeps the mean of stripes that are too fine', () => {
    const {palette} = parseReds((index) => (index % 4 === 0 ? 200 : 0));

    const meanRed =
      createColorTable(palette.stops).reduce((sum, {r}) => sum + r, 0) / 256;
    expect(Math.abs(meanRed - 50)).toBeLessThan(3);
  });
});
