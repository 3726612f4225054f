import pLimit from 'p-limit';
import * as z from 'zod';

import {paletteSchema} from '../project/schema';
import {detectFullDisk} from './free-space';
import {parseJson} from './json-file';
import {getVersion1SettingsPath} from './paths';
import {readVersions, recoverVersion, writeVersion} from './versioned-file';

/** Matches one palette, up to its closing brace, as `formatJson` writes it. */
const PALETTE_PATTERN =
  /\{\s*"name":\s*"(?:[^"\\]|\\.)*",\s*"stops":\s*\[[^[\]]*\]/g;

const fileSchema = z.object({
  savedPalettes: z.array(paletteSchema).default([]),
});

/**
 * @typedef {import('../project/types').Palette} Palette
 *
 * @typedef {object} PaletteStore Calls run one at a time, in call order.
 * @property {() => Promise<{palettes: Palette[], isSalvaged: boolean}>} loadPalettes `isSalvaged`
 *   means that the file was corrupt, and `palettes` are those that it and its backup still held.
 * @property {(update: (palettes: Palette[]) => Palette[]) => Promise<Palette[]>} updatePalettes
 *   Stores the result of `update` and resolves with it. A rejection leaves the list unchanged.
 *   Requires a successful `loadPalettes`.
 */

function salvagePalettes(text) {
  return (text.match(PALETTE_PATTERN) ?? []).flatMap(
    (match) => paletteSchema.safeParse(parseJson(`${match}}`)).data ?? [],
  );
}

/** Joins the palettes of the newest valid version with those of the corrupt versions after it. */
function mergeVersions([version, ...olderVersions]) {
  const {data} = fileSchema.safeParse(version ? version.value : {});
  if (data) {
    return {palettes: data.savedPalettes, corruptTexts: []};
  }
  const palettes = salvagePalettes(version.text);
  const names = new Set(palettes.map(({name}) => name));
  const older = mergeVersions(olderVersions);
  return {
    palettes: palettes.concat(
      older.palettes.filter(({name}) => !names.has(name)),
    ),
    corruptTexts: [version.text, ...older.corruptTexts],
  };
}

/**
 * Stores the saved palettes in one JSON file. The settings file of release 1.0.0 counts as its
 * oldest version and is never written, so an interrupted migration loses nothing.
 * @param {import('../service-types').FileSystem} fileSystem
 * @returns {PaletteStore}
 */
export function createPaletteStore(fileSystem) {
  const directory = `${fileSystem.documentsDirectory}/palettes`;
  const path = `${directory}/palettes.json`;
  const runSerially = pLimit(1);
  /** The result of `mergeVersions` for the files on disk. */
  let stored = null;

  /** A corrupt file can hold parts of palettes, so a copy of it outlives its replacement. */
  async function keepCorruptTexts() {
    for (const [index, text] of stored.corruptTexts.entries()) {
      await fileSystem.makeDirectory(directory);
      await fileSystem.writeText(
        `${directory}/corrupt-${Date.now()}-${index}.txt`,
        text,
      );
    }
  }

  async function updatePalettes(update) {
    const palettes = update(stored.palettes);
    await detectFullDisk(fileSystem, keepCorruptTexts);
    await writeVersion(fileSystem, path, {
      savedPalettes: palettes.map(({name, stops}) => ({name, stops})),
    });
    stored = {palettes, corruptTexts: []};
    return palettes;
  }

  async function loadPalettes() {
    const versions = await readVersions(fileSystem, path);
    const version1Files = versions.some(({value}) => value)
      ? []
      : await readVersions(fileSystem, getVersion1SettingsPath(fileSystem));
    stored = mergeVersions([...versions, ...version1Files]);
    const isSalvaged = stored.corruptTexts.length > 0;
    try {
      if (isSalvaged || version1Files.length > 0) {
        await updatePalettes((palettes) => palettes);
      }
      await recoverVersion(fileSystem, path);
    } catch {
      // A full disk must not keep the app from starting. The next launch reads the same files.
    }
    return {palettes: stored.palettes, isSalvaged};
  }

  return {
    loadPalettes: () => runSerially(loadPalettes),
    updatePalettes: (update) => runSerially(updatePalettes, update),
  };
}
