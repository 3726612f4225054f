import {PALETTES_ENTRY_NAME} from '../exporter/loci-file';
import {assertWellFormed} from '../formats/assertions';
import {isFlameText} from '../formats/flame';
import {isPaletteText} from '../formats/palette-files';
import {parseProject} from '../project/parse-project';
import {parseJson} from '../storage/json-file';
import {createNameWarnings} from './file-warnings';
import {importFlames} from './import-flames';
import {importPaletteFile, importSavedPalettes} from './import-palettes';
import {mergeResults} from './import-result';

const JSON_SYNTAX_DETAIL =
  'Its JSON is cut short or has a typo, such as an extra comma.';

/**
 * @typedef {object} ConversionOptions
 * @property {Pick<import('../workers/worker-pool').WorkerPool, 'sendRequest'>} workerPool
 * @property {string} defaultName The name of a flame or gradient that has none.
 */

async function parseText(text, {fileName, workerPool}) {
  const json = parseJson(text);
  if (fileName.toLowerCase() === PALETTES_ENTRY_NAME && Array.isArray(json)) {
    return {...importSavedPalettes(json), isLibrary: true};
  }
  if (json !== undefined) {
    return {entries: [parseProject(json)]};
  }
  const options = {workerPool, defaultName: fileName.replace(/\.\w+$/, '')};
  if (isFlameText(text)) {
    return importFlames(text, options);
  }
  assertWellFormed(
    isPaletteText(text),
    'text is not JSON, a flame file or a palette file',
    text.includes('"fileVersion"') ? JSON_SYNTAX_DETAIL : undefined,
  );
  return importPaletteFile(text, options);
}

/**
 * Reads a text file in any supported format. The content decides the format, because a file
 * from another app can lack an extension.
 * @param {string} text
 * @param {{fileName: string, workerPool: ConversionOptions['workerPool']}} options
 * @returns {Promise<import('./import-result').ImportResult>}
 */
export async function importText(text, options) {
  const result = mergeResults([await parseText(text, options)]);
  const entries = result.entries.map(({project, warnings}) => ({
    project,
    warnings: [...warnings, ...createNameWarnings([project])],
  }));
  return {...result, entries};
}
