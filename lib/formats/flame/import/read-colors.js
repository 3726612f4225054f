import {PALETTE_SIZE} from '../../../engine/palette';
import {clampToRange} from '../../../math/scalar';
import {CHANNEL_RANGE, sampleCyclicGradient} from '../../color-table';

/** @typedef {import('../../color-table').Rgb} Rgb */

const MAX_COLOR_COUNT = 65536;

/** The hex digits of one color, and the offset of its red channel among them. */
const HEX_LAYOUTS = {
  rgb: {digitCount: 6, offset: 0},
  rgba: {digitCount: 8, offset: 0},
  xrgb: {digitCount: 8, offset: 2},
};

/** Returns `null` unless `text` holds `count` colors. */
function parseHexColors(text, count, {digitCount, offset}) {
  const digits = text.replace(/\s/g, '');
  if (
    count < 1 ||
    count > MAX_COLOR_COUNT ||
    digits.length < count * digitCount ||
    /[^\da-f]/i.test(digits)
  ) {
    return null;
  }
  const entries = Array.from({length: count}, (_, index) => {
    const start = index * digitCount + offset;
    const value = parseInt(digits.slice(start, start + 6), 16);
    return {index, color: [value >> 16, (value >> 8) & 0xff, value & 0xff]};
  });
  return sampleCyclicGradient(entries, entries.length);
}

/**
 * Reads the palette from `<color>` elements, a hex `<palette>` or a hex `<colors>`.
 * @param {import('./flame-source').FlameSource} source
 * @returns {Rgb[] | null} `PALETTE_SIZE` colors, or `null` if the flame holds no valid ones.
 */
export function readColors({getChildren}) {
  const entries = getChildren('color').map((element) => ({
    index: element.getNumber('index'),
    color: element
      .getNumbers(element.getText('rgba') ? 'rgba' : 'rgb', [0, 0, 0])
      .slice(0, 3)
      .map((value) => clampToRange(value, CHANNEL_RANGE)),
  }));
  if (entries.length > 0) {
    return sampleCyclicGradient(entries, PALETTE_SIZE);
  }
  const [element] = [...getChildren('palette'), ...getChildren('colors')];
  if (!element) {
    return null;
  }
  const count = element.getNumber('count', PALETTE_SIZE);
  const data = element.getText('data');
  if (data) {
    return parseHexColors(data, count, HEX_LAYOUTS.xrgb);
  }
  const hasAlpha = element.getText('format')?.toUpperCase() === 'RGBA';
  return parseHexColors(
    element.text,
    count,
    hasAlpha ? HEX_LAYOUTS.rgba : HEX_LAYOUTS.rgb,
  );
}
