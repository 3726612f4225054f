import {createCodedError, ERROR_CODES} from '../../errors';

/** The number of indexes in an Ultra Fractal gradient. */
const INDEX_COUNT = 400;

const MAX_PACKED_COLOR = 0xffffffff;

/** A `key=value` pair whose value may be quoted, a comment, a brace, or any other word. */
const TOKEN_PATTERN = /\w+="[^"]*"|;.*|[{}]|[^\s{}]+/g;

/**
 * @param {string} text
 * @returns {boolean} Whether `text` has the gradient section of a .ugr or .gradient file.
 */
export function isUltraFractalText(text) {
  return /[{\r\n][ \t]*gradient:\s/i.test(text) && /\scolor=/i.test(text);
}

function assertValid(isValid, message) {
  if (!isValid) {
    throw createCodedError(ERROR_CODES.MALFORMED_FILE, message);
  }
}

function parseInteger(key, text) {
  const value = Number(text);
  assertValid(
    /^-?\d+$/.test(text) && Math.abs(value) <= MAX_PACKED_COLOR,
    `${key} must be a 32-bit integer, got "${text}"`,
  );
  return value;
}

/** Splits `text` into `name { … }` blocks. The name is on the line of the opening brace. */
function splitBlocks(text) {
  const blocks = [];
  let block = null;
  for (const line of text.split(/[\r\n]+/)) {
    const nameWords = [];
    for (const token of line.match(TOKEN_PATTERN) ?? []) {
      if (token === '{') {
        assertValid(!block, `gradient "${block?.name}" has no closing brace`);
        block = {name: nameWords.splice(0).join(' '), tokens: []};
        blocks.push(block);
      } else if (token === '}') {
        block = null;
      } else {
        (block?.tokens ?? nameWords).push(token);
      }
    }
  }
  assertValid(!block, `gradient "${block?.name}" has no closing brace`);
  return blocks;
}

function parseBlock({name, tokens}) {
  const gradient = {name, entries: [], period: INDEX_COUNT};
  let index = null;
  for (const token of tokens) {
    const [, key = '', value] = token.match(/^(\w+)="?([^"]*)/) ?? [];
    switch (key.toLowerCase()) {
      case 'title':
        gradient.name = value.trim() || name;
        break;
      case 'index':
        index = parseInteger(key, value);
        break;
      case 'color': {
        assertValid(
          index !== null,
          `color ${value} of gradient "${name}" has no index`,
        );
        // Red is the lowest byte.
        const packed = parseInteger(key, value);
        const color = [
          packed & 0xff,
          (packed >> 8) & 0xff,
          (packed >> 16) & 0xff,
        ];
        gradient.entries.push({index, color});
        index = null;
        break;
      }
      default:
    }
  }
  assertValid(gradient.entries.length > 0, `gradient "${name}" has no colors`);
  return gradient;
}

/**
 * @param {string} text Of a .ugr or .gradient file.
 * @returns {import('.').Gradient[]}
 * @throws An error with the code `MALFORMED_FILE`.
 */
export function parseUltraFractalGradients(text) {
  const blocks = splitBlocks(text).filter(({tokens}) =>
    tokens.some((token) => /^gradient:$/i.test(token)),
  );
  assertValid(blocks.length > 0, 'text has no gradient in braces');
  return blocks.map(parseBlock);
}
