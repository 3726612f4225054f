import {nanoid} from 'nanoid/non-secure';
import * as z from 'zod';

import {paletteSchema} from '../project/schema';
import {parseJson} from './json-file';
import {getVersion1SettingsPath, listOptionalDirectory} from './paths';
import {serializeCalls} from './serialize-calls';
import {
  deleteObsoleteBackups,
  readVersions,
  writeVersion,
} from './versioned-file';

const CORRUPT_FILE_PREFIX = 'corrupt-';

/** Matches the JSON of one palette, without its closing brace. */
const PALETTE_PATTERN =
  /\{\s*"name":\s*"(?:[^"\\]|\\.)*",\s*"stops":\s*\[[^[\]]*\]/g;

const fileSchema = z.object({
  /** The names of the corrupt files whose palettes have been added to `savedPalettes`. */
  salvagedFiles: z.array(z.string()).default([]),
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

const parseFile = (text) => fileSchema.safeParse(parseJson(text)).data;

/** Prepends the valid palettes in the corrupt `text`. Each replaces its namesake in `palettes`. */
function addSalvagedPalettes(palettes, {text}) {
  const salvagedPalettes = (text.match(PALETTE_PATTERN) ?? []).flatMap(
    (match) => paletteSchema.safeParse(parseJson(`${match}}`)).data ?? [],
  );
  const names = new Set(salvagedPalettes.map(({name}) => name));
  return salvagedPalettes.concat(palettes.filter(({name}) => !names.has(name)));
}

/**
 * Stores the saved palettes in one JSON file. While that file has no valid version, they are read
 * from the settings file of release 1.0.0. That file is never written and a corrupt file is only
 * renamed, so an interrupted migration or salvage is repeated at the next launch.
 * @param {import('../service-types').FileSystem} fileSystem
 * @returns {PaletteStore}
 */
export function createPaletteStore(fileSystem) {
  const directory = `${fileSystem.documentsDirectory}/palettes`;
  const path = `${directory}/palettes.json`;
  let content = null;

  /** Resolves with the newest valid content, if any, and renames the corrupt versions after it. */
  async function readOwnFile() {
    const {value, validPath, corruptVersions} = await readVersions(
      fileSystem,
      path,
      parseFile,
    );
    for (const version of corruptVersions) {
      const name = `${CORRUPT_FILE_PREFIX}${nanoid()}.txt`;
      await fileSystem.moveFile(version.path, `${directory}/${name}`);
    }
    if (validPath === path) {
      await deleteObsoleteBackups(fileSystem, path);
    }
    return value;
  }

  /** Resolves with the renamed corrupt files that are not among `salvagedFiles`, oldest first. */
  async function readCorruptFiles({salvagedFiles}) {
    const entries = await listOptionalDirectory(fileSystem, directory);
    return Promise.all(
      entries
        .filter(({name}) => name.startsWith(CORRUPT_FILE_PREFIX))
        .filter(({name}) => !salvagedFiles.includes(name))
        .sort((first, second) => first.modifiedAt - second.modifiedAt)
        .map(async (entry) => ({
          name: entry.name,
          text: await fileSystem.readText(entry.path),
        })),
    );
  }

  async function loadPalettes() {
    const ownValue = await readOwnFile();
    const version1File = ownValue
      ? {corruptVersions: []}
      : await readVersions(
          fileSystem,
          getVersion1SettingsPath(fileSystem),
          parseFile,
        );
    const value = ownValue ?? version1File.value ?? fileSchema.parse({});
    const corruptFiles = await readCorruptFiles(value);
    const salvageSources = [...version1File.corruptVersions, ...corruptFiles];
    content = {
      salvagedFiles: value.salvagedFiles.concat(
        corruptFiles.map(({name}) => name),
      ),
      savedPalettes: salvageSources.reduce(
        addSalvagedPalettes,
        value.savedPalettes,
      ),
    };
    const isSalvaged = salvageSources.length > 0;
    if (isSalvaged || version1File.value) {
      // A full disk must not keep the app from starting. The next launch reads the same sources.
      await writeVersion(fileSystem, path, content).catch(() => {});
    }
    return {palettes: content.savedPalettes, isSalvaged};
  }

  async function updatePalettes(update) {
    const savedPalettes = update(content.savedPalettes);
    await writeVersion(fileSystem, path, {...content, savedPalettes});
    content = {...content, savedPalettes};
    return savedPalettes;
  }

  return serializeCalls({loadPalettes, updatePalettes});
}
