import {assertWellFormed} from '../formats/assertions';
import {splitPaletteFile} from '../formats/palette-files';
import {paletteSchema} from '../project/schema';
import {requestConvertGradient} from '../workers/requests';

/** Requests sent at once: enough to keep the workers busy without delaying other jobs. */
const REQUEST_BATCH_SIZE = 16;

/** @typedef {Pick<import('./import-result').ImportResult, 'palettes' | 'skippedPaletteCount'>} PaletteResult */

/**
 * Opens a .ugr, .gradient, .ggr or .map file. The workers convert the gradients.
 * @param {string} text `isPaletteText(text)` must be true.
 * @param {import('./import-text').ConversionOptions} options
 * @returns {Promise<PaletteResult>}
 * @throws An error with the code `MALFORMED_FILE` if no gradient opens, or `FILE_TOO_LARGE`.
 */
export async function importPaletteFile(text, {workerPool, defaultName}) {
  const requestConversion = (source) =>
    requestConvertGradient(workerPool, {source, defaultName});

  const sources = splitPaletteFile(text);
  const replies = [];
  for (let start = 0; start < sources.length; start += REQUEST_BATCH_SIZE) {
    const batch = sources.slice(start, start + REQUEST_BATCH_SIZE);
    replies.push(...(await Promise.all(batch.map(requestConversion))));
  }
  const palettes = replies.flatMap(({palette}) => palette ?? []);
  assertWellFormed(
    palettes.length > 0,
    replies[0].errorMessage,
    'Its colors are cut short, or have a value that is not allowed.',
  );
  return {palettes, skippedPaletteCount: sources.length - palettes.length};
}

/**
 * @param {unknown[]} items The saved palettes of a library archive.
 * @returns {PaletteResult}
 */
export function importSavedPalettes(items) {
  const palettes = items.flatMap(
    (item) => paletteSchema.safeParse(item).data ?? [],
  );
  return {palettes, skippedPaletteCount: items.length - palettes.length};
}
