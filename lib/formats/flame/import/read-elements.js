import {Parser} from 'htmlparser2';

import {assertSizeLimit} from '../../assertions';
import {FLAME_FILE_LIMITS} from './file-limits';

/** Characters parsed in one step, which bounds how long the calling thread is busy. */
const CHUNK_LENGTH = 32 * 1024;

const FLAME_TAGS = ['flame', 'jwf-flame'];
const FLAME_START_PATTERN = /<(jwf-)?flame[\s/>]/i;

/** Text copied from a web page can have these between attributes, where XML does not allow them. */
const NO_BREAK_SPACE_PATTERN = /\u00a0/g;

/** What a lost `>` or quotation mark leaves in an attribute's name. */
const MARKUP_PATTERN = /[<"]/;

const TRANSFORM_TAGS = ['xform', 'finalxform', 'motion'];

/**
 * @typedef {object} XmlElement
 * @property {string} tag The element name in lower case.
 * @property {[string, string][]} attributes Names as written, with their values.
 * @property {string} text
 */

/**
 * @typedef {object} FlameElement
 * @property {[string, string][]} attributes
 * @property {XmlElement[]} descendants The elements in document order, without the `<edit>`
 *   history.
 * @property {boolean} isComplete Whether the end tag is present.
 * @property {boolean} isGarbled Whether corrupt markup hides an element or one of its attributes.
 */

/**
 * @param {string} text
 * @returns {boolean} Whether `text` holds the start tag of a flame.
 */
export function isFlameText(text) {
  return FLAME_START_PATTERN.test(text);
}

function assertLimit(name, value) {
  assertSizeLimit(name, value, FLAME_FILE_LIMITS[name]);
}

/** Counts start tags without parsing, so that no flame of an oversized pack is converted. */
function assertFlameCount(text) {
  const pattern = new RegExp(FLAME_START_PATTERN, 'gi');
  for (let flameCount = 1; pattern.test(text); flameCount++) {
    assertLimit('flameCount', flameCount);
  }
}

function isGarbledAttribute(name, tag) {
  // Some editors do not escape the quotation marks in a flame's name.
  return MARKUP_PATTERN.test(name)
    ? !FLAME_TAGS.includes(tag)
    : name === 'coefs' && !TRANSFORM_TAGS.includes(tag);
}

/** Creates parser callbacks that append each flame to `state.flames` once it has ended. */
function createParserCallbacks(state) {
  let flame = null;
  let isGarbled = false;
  let element = null;
  let editDepth = 0;
  let namePrefix = '';

  const endFlame = (isComplete) => {
    if (flame) {
      state.flames.push({...flame, isComplete, isGarbled});
    }
    flame = null;
    isGarbled = false;
  };

  return {
    onopentagname(tag) {
      assertLimit('nestingDepth', ++state.depth);
      editDepth += tag === 'edit' ? 1 : 0;
      element = editDepth === 0 ? {tag, attributes: [], text: ''} : null;
      namePrefix = '';
      if (element && FLAME_TAGS.includes(tag)) {
        endFlame(false);
        flame = {attributes: element.attributes, descendants: []};
      } else if (element && flame) {
        assertLimit('elementCountPerFlame', flame.descendants.push(element));
      }
    },
    onattribute(name, value, quote) {
      isGarbled ||= element !== null && isGarbledAttribute(name, element.tag);
      // JWildfire writes names with spaces, whose first words parse as names without a value.
      if (quote === undefined) {
        namePrefix += `${name} `;
      } else if (element) {
        element.attributes.push([namePrefix + name, value]);
        assertLimit('attributeCountPerElement', element.attributes.length);
        namePrefix = '';
      }
    },
    ontext(text) {
      // A transform that has lost its `<` parses as text.
      isGarbled ||= editDepth === 0 && text.includes('coefs=');
      if (element) {
        element.text += text;
      }
    },
    onclosetag(tag, isImplied) {
      state.depth--;
      element = null;
      if (tag === 'edit') {
        editDepth--;
      } else if (editDepth === 0 && FLAME_TAGS.includes(tag)) {
        endFlame(!isImplied);
      }
    },
  };
}

/**
 * Parses a flame file in chunks. The flames may have any root element, or none.
 * @param {string} text
 * @param {(flames: FlameElement[]) => Promise<void>} handleFlames Receives the flames that end
 *   in each chunk, and is awaited before the next chunk is parsed.
 * @returns {Promise<{isTruncated: boolean}>} Whether `text` ends inside an element.
 * @throws An error with the code `FILE_TOO_LARGE`.
 */
export async function readFlameElements(text, handleFlames) {
  assertLimit('textLength', text.length);
  assertFlameCount(text);
  const state = {flames: [], depth: 0};
  const parser = new Parser(createParserCallbacks(state), {
    xmlMode: true,
    lowerCaseTags: true,
  });
  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    const chunk = text.slice(start, start + CHUNK_LENGTH);
    parser.write(chunk.replace(NO_BREAK_SPACE_PATTERN, ' '));
    await handleFlames(state.flames.splice(0));
  }
  const isTruncated =
    state.depth > 0 || text.lastIndexOf('<') > text.lastIndexOf('>');
  parser.end();
  await handleFlames(state.flames);
  return {isTruncated};
}
