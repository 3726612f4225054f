import {roundToDecimals} from '../../../math/scalar';

/** @typedef {import('../import/read-elements').XmlElement} XmlElement */

const DECIMAL_COUNT = 12;

/** Control characters, unpaired surrogates and noncharacters, which XML cannot hold. */
const NON_XML_CHARACTER_PATTERN =
  /[^ -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const XML_ENTITIES = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;'};

function formatValue(value) {
  if (Array.isArray(value)) {
    return value.map(formatValue).join(' ');
  }
  return typeof value === 'number'
    ? String(roundToDecimals(value, DECIMAL_COUNT))
    : value.replace(NON_XML_CHARACTER_PATTERN, ' ');
}

/**
 * @param {string} tag
 * @param {Record<string, string | number | number[]>} values The attribute values, by name.
 * @param {string} [text]
 * @returns {XmlElement}
 */
export function createElement(tag, values, text = '') {
  const attributes = Object.entries(values).map(([name, value]) => [
    name,
    formatValue(value),
  ]);
  return {tag, attributes, text};
}

const escapeText = (text) =>
  text.replace(/[&<>"]/g, (character) => XML_ENTITIES[character]);

function formatAttributes(attributes) {
  return attributes
    .map(([name, value]) => `${name}="${escapeText(value)}"`)
    .join(' ');
}

function formatElement({tag, attributes, text}) {
  const ending = text ? `>${escapeText(text)}</${tag}>` : '/>';
  return `  <${tag} ${formatAttributes(attributes)}${ending}\n`;
}

/**
 * @param {import('../embedded-project').FlameContent} flame
 * @returns {string}
 */
export function formatFlame({attributes, descendants}) {
  return `<flame ${formatAttributes(attributes)}>\n${descendants.map(formatElement).join('')}</flame>\n`;
}
