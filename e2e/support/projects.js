import {PRESETS} from '../../lib/project/presets';

/** A name of the maximum length. */
export const LONG_NAME =
  'Midnight chrysanthemum over the frozen harbor, second study!';

/** Returns a copy of the preset `name` with `fields` applied. */
export function copyPreset(name, fields) {
  return {...PRESETS.find((preset) => preset.name === name), ...fields};
}
