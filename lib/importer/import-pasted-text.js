import {importText} from './import-text';

/** From the first start tag of a flame to the last end tag, unless a truncated flame follows. */
const FLAME_SPAN_PATTERN =
  /<(?:jwf-)?flame\s(?:[^]*<\/(?:jwf-)?flame\s*>(?![^]*?<(?:jwf-)?flame\s)|[^]*)/i;

/** The marks before the lines of a quoted mail. */
const QUOTE_PREFIX_PATTERN = /^(?:> ?)+/gm;
const UNQUOTED_LINE_PATTERN = /\n[^>\r\n]/;

/** An attribute value whose quotation marks a blog or a word processor has replaced. */
const TYPOGRAPHIC_VALUE_PATTERN = /=[“”„″]([^“”″"]*)[“”″]/g;

/** Removes the prose around the flames of `text`, in which a "<" would start an XML element. */
function extractFlameText(text) {
  const span = text.match(FLAME_SPAN_PATTERN)?.[0] ?? text;
  const unquotedSpan = UNQUOTED_LINE_PATTERN.test(span)
    ? span
    : span.replace(QUOTE_PREFIX_PATTERN, '');
  return unquotedSpan.includes('="')
    ? unquotedSpan
    : unquotedSpan.replace(TYPOGRAPHIC_VALUE_PATTERN, '="$1"');
}

/**
 * Reads the flames in a copied post or mail, or text in any other format that `importText` reads.
 * @param {Pick<import('./import-file').ImportServices, 'workerPool'>} services
 * @param {string} text
 * @returns {Promise<import('./import-result').ImportResult>}
 */
export function importPastedText({workerPool}, text) {
  return importText(extractFlameText(text), {
    fileName: 'Pasted',
    workerPool,
  });
}
