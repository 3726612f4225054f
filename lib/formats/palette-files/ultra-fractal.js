import {assertWellFormed} from '../assertions';

/** The number of indexes in an Ultra Fractal gradient. */
const INDEX_COUNT = 400;

const MAX_PACKED_COLOR = 0xffffffff;

/** A brace, or a quoted value or comment, inside which a brace is only text. */
const BRACE_PATTERN = /[{}]|=[ \t]*"[^"\r\n]*"|(?:^|\s);.*/g;

/** A comment, a `key=value` pair whose value may be quoted, or any other word. */
const TOKEN_PATTERN = /;.*|(\w+)\s*=\s*(?:"([^"\r\n]*)"|(?!\w+\s*=)(\S*))|\S+/g;

/** Starts the section that follows the colors, whose indexes have no color. */
const OPACITY_SECTION_PATTERN = /^(opacity|alpha):$/i;

/**
 * @param {string} text
 * @returns {boolean} Whether `text` has the gradient section of a .ugr or .gradient file.
 */
export function isUltraFractalText(text) {
  return /[{\r\n][ \t]*gradient:\s/i.test(text) && /\scolor\s*=/i.test(text);
}

/**
 * Finds the `name { … }` blocks that hold a gradient. The name is on the opening brace's line.
 * @param {string} text The content of a .ugr or .gradient file.
 * @returns {import('.').GradientSource[]} One or more gradients.
 * @throws An error with the code `MALFORMED_FILE`.
 */
export function splitUltraFractalText(text) {
  const braceIndexes = Array.from(
    text.matchAll(BRACE_PATTERN),
    (match) => match.index,
  ).filter((index) => '{}'.includes(text[index]));
  // Each segment but the first starts with a brace.
  const segments = [0, ...braceIndexes].map((start, index) =>
    text.slice(start, braceIndexes[index]),
  );
  const sources = segments.flatMap((segment, index) => {
    if (!segment.startsWith('{') || !/[{\s]gradient:\s/i.test(segment)) {
      return [];
    }
    return {
      format: 'ugr',
      text: segment.slice(1),
      name: segments[index - 1]
        .split(/[\r\n}]/)
        .pop()
        .trim(),
      isComplete: text[braceIndexes[index]] === '}',
    };
  });
  assertWellFormed(sources.length > 0, 'text has no gradient in braces');
  return sources;
}

function parseInteger(key, text) {
  const value = Number(text);
  assertWellFormed(
    /^-?\d+$/.test(text) && Math.abs(value) <= MAX_PACKED_COLOR,
    `${key} must be a 32-bit integer, got "${text}"`,
  );
  return value;
}

/** Red is the lowest byte. */
const unpackColor = (packed) =>
  [0, 8, 16].map((shift) => (packed >> shift) & 0xff);

/**
 * @param {import('.').GradientSource} source
 * @returns {import('.').Gradient}
 * @throws An error with the code `MALFORMED_FILE`.
 */
export function parseUltraFractalGradient({text, name, isComplete}) {
  assertWellFormed(isComplete, `gradient "${name}" has no closing brace`);
  const gradient = {name, entries: [], period: INDEX_COUNT};
  let index = null;
  const assertIndexHasColor = () =>
    assertWellFormed(
      index === null,
      `index ${index} of gradient "${name}" has no color`,
    );
  for (const [token, key, quotedValue, plainValue] of text.matchAll(
    TOKEN_PATTERN,
  )) {
    if (gradient.entries.length > 0 && OPACITY_SECTION_PATTERN.test(token)) {
      break;
    }
    const value = quotedValue ?? plainValue;
    switch (key?.toLowerCase()) {
      case 'title':
        gradient.name = value.trim() || name;
        break;
      case 'index':
        assertIndexHasColor();
        index = parseInteger(key, value);
        break;
      case 'color':
        assertWellFormed(
          index !== null,
          `color ${value} of gradient "${name}" has no index`,
        );
        gradient.entries.push({
          index,
          color: unpackColor(parseInteger(key, value)),
        });
        index = null;
        break;
      default:
    }
  }
  assertIndexHasColor();
  assertWellFormed(
    gradient.entries.length > 0,
    `gradient "${name}" has no colors`,
  );
  return gradient;
}
