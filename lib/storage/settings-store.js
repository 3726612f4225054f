import {nanoid} from 'nanoid/non-secure';
import pLimit from 'p-limit';
import * as z from 'zod';

import {colorSchema, paletteSchema} from '../project/schema';
import {parseJson, recoverJsonFile, writeJsonFile} from './json-file';

const STEP_SIZE_KEY = 'stepSize';

/** The amounts by which a stepper can change a value. */
export const STEP_SIZES = [0.001, 0.01, 0.1, 1];

/**
 * @typedef {object} Settings
 * @property {number} stepSize One of `STEP_SIZES`.
 * @property {string} lastRenderSize
 * @property {'low' | 'med' | 'high'} liveQuality
 * @property {boolean} isSnappingEnabled
 * @property {boolean} hasSeenEditorHints
 * @property {string[]} recentColors `#rrggbb`, the most recent first.
 * @property {import('../project/types').Palette[]} savedPalettes
 */

/** Drops invalid items, so that one does not invalidate the array. */
function createFilteredArraySchema(itemSchema) {
  return z
    .array(itemSchema.nullable().catch(null))
    .transform((items) => items.filter((item) => item !== null))
    .catch([]);
}

/** A missing or invalid value takes its default without affecting the others. */
const settingsSchema = z.object({
  stepSize: z.literal(STEP_SIZES).catch(0.01),
  lastRenderSize: z.string().catch('1080x1080'),
  liveQuality: z.enum(['low', 'med', 'high']).catch('high'),
  isSnappingEnabled: z.boolean().catch(true),
  hasSeenEditorHints: z.boolean().catch(false),
  recentColors: createFilteredArraySchema(colorSchema),
  savedPalettes: createFilteredArraySchema(paletteSchema),
});

const fileSchema = settingsSchema.omit({stepSize: true});

/** Matches a settings file that `fileSchema` can parse without losing a palette. */
const validFileSchema = z.object({
  savedPalettes: z.array(paletteSchema).optional(),
});

/** @type {Settings} */
export const DEFAULT_SETTINGS = settingsSchema.parse({});

/**
 * Stores `stepSize` in `keyValueStorage` and the other settings in one JSON file. A corrupt
 * file can hold the user's palettes, so a copy of it is kept before it is replaced. Changes
 * that fail to reach the file are written with the next save.
 * @param {Pick<import('../service-types').Services, 'fileSystem' | 'keyValueStorage'>} services
 * @returns {{
 *   loadSettings: () => Promise<Settings>,
 *   saveSettings: (changes: Partial<Settings>) => Promise<void>,
 * }}
 */
export function createSettingsStore({fileSystem, keyValueStorage}) {
  const directory = `${fileSystem.documentsDirectory}/settings`;
  const path = `${directory}/settings.json`;
  const runSerially = pLimit(1);
  const serializeCalls = (task) => runSerially.bind(null, task);
  let unsavedChanges = {};

  /** Resolves with `undefined` if the file is not JSON. */
  async function readFile() {
    const hasFile = await recoverJsonFile(fileSystem, path);
    return hasFile ? parseJson(await fileSystem.readText(path)) : {};
  }

  async function updateFile(changes) {
    const storedValues = await readFile();
    if (!validFileSchema.safeParse(storedValues).success) {
      await fileSystem.copyFile(path, `${directory}/damaged-${nanoid()}.json`);
    }
    const values = fileSchema.parse({...storedValues, ...changes});
    await writeJsonFile(fileSystem, path, values);
  }

  async function loadSettings() {
    const [storedValues, stepSize] = await Promise.all([
      readFile(),
      // An unreadable step size must not keep the app from starting.
      keyValueStorage.getItem(STEP_SIZE_KEY).catch(() => null),
    ]);
    return settingsSchema.parse({...storedValues, stepSize: Number(stepSize)});
  }

  async function saveSettings({stepSize, ...fileChanges}) {
    unsavedChanges = {...unsavedChanges, ...fileChanges};
    if (stepSize !== undefined) {
      await keyValueStorage.setItem(STEP_SIZE_KEY, String(stepSize));
    }
    if (Object.keys(unsavedChanges).length > 0) {
      await updateFile(unsavedChanges);
      unsavedChanges = {};
    }
  }

  return {
    loadSettings: serializeCalls(loadSettings),
    saveSettings: serializeCalls(saveSettings),
  };
}
