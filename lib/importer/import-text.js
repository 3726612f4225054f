import * as z from 'zod';

import {createCodedError, ERROR_CODES} from '../errors';
import {isFlameText} from '../formats/flame';
import {isPaletteText, parsePaletteFile} from '../formats/palette-files';
import {truncateName} from '../project/names';
import {parseProject} from '../project/parse-project';
import {paletteSchema} from '../project/schema';
import {parseJson} from '../storage/json-file';
import {PALETTES_ENTRY_NAME} from '../storage/loci-file';
import {importFlames} from './import-flames';

const getDefaultName = (fileName) =>
  truncateName(fileName.replace(/\.\w+$/, '')) || 'Untitled';

/**
 * Reads a text file in any supported format. The content decides the format, because a file
 * from another app can lack an extension.
 * @param {string} text
 * @param {{fileName: string, workerPool: object}} options
 * @returns {Promise<Partial<import('./import-file').ImportResult>>}
 */
export async function importText(text, {fileName, workerPool}) {
  const json = parseJson(text);
  if (fileName === PALETTES_ENTRY_NAME) {
    return {palettes: z.array(paletteSchema).parse(json), isLibrary: true};
  }
  if (json !== undefined) {
    return {entries: [parseProject(json)]};
  }
  const defaultName = getDefaultName(fileName);
  if (isFlameText(text)) {
    return {entries: await importFlames(text, {workerPool, defaultName})};
  }
  if (isPaletteText(text)) {
    return {palettes: await parsePaletteFile(text, {defaultName})};
  }
  throw createCodedError(
    ERROR_CODES.MALFORMED_FILE,
    'text is not JSON, a flame file or a palette file',
  );
}
