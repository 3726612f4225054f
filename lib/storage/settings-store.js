import * as z from 'zod';

import {colorSchema} from '../project/schema';
import {getVersion1SettingsPath} from './paths';
import {serializeCalls} from './serialize-calls';
import {readVersions, recoverVersion, writeVersion} from './versioned-file';

const STEP_SIZE_KEY = 'stepSize';

/** The amounts by which a stepper can change a value. */
export const STEP_SIZES = [0.001, 0.01, 0.1, 1];

/**
 * @typedef {object} Settings
 * @property {number} stepSize One of `STEP_SIZES`.
 * @property {string} lastRenderSize
 * @property {string | null} customRenderSize The last custom `WIDTHxHEIGHT` of a render.
 * @property {'low' | 'med' | 'high'} liveQuality
 * @property {boolean} isSnappingEnabled
 * @property {boolean} hasSeenEditorHints
 * @property {string[]} recentColors `#rrggbb`, the most recent first.
 * @property {string[]} recentBendTypes The most recent first.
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
  customRenderSize: z.string().nullable().catch(null),
  liveQuality: z.enum(['low', 'med', 'high']).catch('high'),
  isSnappingEnabled: z.boolean().catch(true),
  hasSeenEditorHints: z.boolean().catch(false),
  recentColors: createFilteredArraySchema(colorSchema),
  recentBendTypes: createFilteredArraySchema(z.string()),
});

const fileSchema = settingsSchema.omit({stepSize: true});

/** @type {Settings} */
export const DEFAULT_SETTINGS = settingsSchema.parse({});

/**
 * Stores `stepSize` in `keyValueStorage` and the other settings in one JSON file. Changes that
 * fail to be stored are written with the next save.
 * @param {Pick<import('../service-types').Services, 'fileSystem' | 'keyValueStorage'>} services
 * @returns {{
 *   loadSettings: () => Promise<Settings>,
 *   saveSettings: (changes: Partial<Settings>) => Promise<void>,
 * }}
 */
export function createSettingsStore({fileSystem, keyValueStorage}) {
  const path = `${fileSystem.documentsDirectory}/settings/preferences.json`;
  let unsavedChanges = {};

  /** Falls back on the file of release 1.0.0. Resolves with `undefined` if neither is valid. */
  const readFile = async () =>
    (await recoverVersion(fileSystem, path))?.value ??
    (await readVersions(fileSystem, getVersion1SettingsPath(fileSystem))).value;

  async function loadSettings() {
    const [storedValues, stepSize] = await Promise.all([
      readFile(),
      // An unreadable step size must not keep the app from starting.
      keyValueStorage.getItem(STEP_SIZE_KEY).catch(() => null),
    ]);
    return settingsSchema.parse({...storedValues, stepSize: Number(stepSize)});
  }

  async function saveSettings(changes) {
    unsavedChanges = {...unsavedChanges, ...changes};
    const {stepSize, ...fileChanges} = unsavedChanges;
    if (Object.keys(fileChanges).length > 0) {
      const values = fileSchema.parse({...(await readFile()), ...fileChanges});
      await writeVersion(fileSystem, path, values);
    }
    if (stepSize !== undefined) {
      await keyValueStorage.setItem(STEP_SIZE_KEY, String(stepSize));
    }
    unsavedChanges = {};
  }

  return serializeCalls({loadSettings, saveSettings});
}
