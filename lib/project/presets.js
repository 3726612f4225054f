import {createProject} from './create-project';
import presetFields from './presets.json';

/**
 * The built-in projects, in the order of the preset picker.
 * @type {import('./types').Project[]}
 */
export const PRESETS = presetFields.map((fields) => createProject(fields));

/**
 * The presets by style, in display order.
 * @type {{title: string, presets: import('./types').Project[]}[]}
 */
export const PRESET_GROUPS = [
  {title: 'Start here', presets: PRESETS.slice(0, 8)},
  {title: 'Ornaments', presets: PRESETS.slice(8, 20)},
  {title: 'Smoke and silk', presets: PRESETS.slice(20)},
];
