import {
  convertGradient,
  splitPaletteFile,
} from '../../lib/formats/palette-files';
import {parseGimpGradient} from '../../lib/formats/palette-files/gimp-gradient';

const BLACK_TO_WHITE = '0 0 0 1 1 1 1 1';
const RED_TO_BLUE = '1 0 0 1 0 0 1 1';

const buildText = (...segments) =>
  ['GIMP Gradient', 'Name: Dusk', segments.length, ...segments, ''].join('\n');

const convertText = (text) =>
  convertGradient(splitPaletteFile(text)[0], 'File name');

/** Returns the rounded color at the position 0.2, which is index 51 of 255. */
const sampleText = (text) =>
  parseGimpGradient({text}).entries[51].color.map(Math.round);

describe('a gradient from red to blue', () => {
  const text = buildText(`0 0.5 1 ${RED_TO_BLUE} 0 0`);
  const stops = [
    {pos: 0, color: '#ff0000'},
    {pos: 1, color: '#0000ff'},
  ];

  it.each([
    ['as GIMP 2.0 writes it', text],
    ['with the endpoint types of GIMP 2.4', text.replace(/\n$/, ' 0 0\n')],
    ['with CRLF', text.replace(/\n/g, '\r\n')],
    ['with decimal commas', text.replace('0.5', '0,5')],
  ])('opens %s', (_, variantText) => {
    expect(convertText(variantText)).toEqual({name: 'Dusk', stops});
  });

  it("takes the file's name if it has none", () => {
    expect(convertText(text.replace('Name: Dusk\n', ''))).toEqual({
      name: 'File name',
      stops,
    });
  });
});

// With the midpoint at 0.4, the linear weight at 0.2 is 0.25.
it.each([
  ['linear', 0, 64],
  ['curved', 1, 75],
  ['sinusoidal', 2, 37],
  ['increasing spherical', 3, 169],
  ['decreasing spherical', 4, 8],
  ['step', 5, 0],
])('follows the %s blend function', (_, blendIndex, expectedValue) => {
  const text = buildText(`0 0.4 1 ${BLACK_TO_WHITE} ${blendIndex} 0`);

  expect(sampleText(text)).toEqual(Array(3).fill(expectedValue));
});

it.each([
  ['48°, counterclockwise', 1, [255, 204, 0]],
  ['336°, clockwise', 2, [255, 0, 102]],
])('reaches the hue %s', (_, modelIndex, expectedColor) => {
  const text = buildText(`0 0.5 1 ${RED_TO_BLUE} 0 ${modelIndex}`);

  expect(sampleText(text)).toEqual(expectedColor);
});

it('passes through every hue between two equal hues', () => {
  expect(sampleText(buildText('0 0.5 1 1 0 0 1 1 0 0 1 0 1'))).toEqual([
    204, 255, 0,
  ]);
});

it('samples the segment that holds a position', () => {
  const text = buildText(
    `0 0.05 0.1 ${RED_TO_BLUE} 0 0`,
    `0.1 0.3 0.5 ${BLACK_TO_WHITE} 0 0`,
    `0.5 0.75 1 ${RED_TO_BLUE} 0 0`,
  );

  expect(sampleText(text)).toEqual([64, 64, 64]);
});

it('composites transparency over black', () => {
  expect(sampleText(buildText('0 0.5 1 1 1 1 0 1 1 1 1 0 0'))).toEqual([
    51, 51, 51,
  ]);
});

it.each([
  ['no segment', buildText()],
  ['a missing segment', buildText(`0 0.5 1 ${RED_TO_BLUE} 0 0`, '')],
  ['a truncated segment', buildText('0 0.5 1 1 0 0')],
  ['an unknown blend function', buildText(`0 0.5 1 ${RED_TO_BLUE} 6 0`)],
  ['a gap', buildText(`0 0.2 0.5 ${RED_TO_BLUE} 0 0`)],
])('rejects a file with %s', (_, text) => {
  expect(() => convertText(text)).toThrow(
    expect.objectContaining({code: 'MALFORMED_FILE'}),
  );
});
