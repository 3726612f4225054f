import fc from 'fast-check';

import {
  convertToHex,
  convertToHsl,
  setHslChannel,
} from '../../lib/color-picker/hsl';

it('converts any color to HSL and back', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^#[0-9a-f]{6}$/), (color) => {
      expect(convertToHex(convertToHsl(color))).toBe(color);
    }),
    // The saturation of the example is exactly 1%.
    {seed: 1, numRuns: 2000, examples: [['#636465']]},
  );
});

it('reads a lightness of 1% as nearly black', () => {
  expect(convertToHex({h: 0, s: 0, l: 1})).toBe('#030303');
});

it('keeps the saturation and lightness of a faint color when its hue changes', () => {
  expect(setHslChannel({h: 210, s: 1, l: 39}, 'h', 90)).toEqual({
    h: 90,
    s: 1,
    l: 39,
  });
});
