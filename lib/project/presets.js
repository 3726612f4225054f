import {createProject} from './create-project';
import presetFields from './presets.json';

/**
 * The built-in projects, in the order of the preset picker.
 * @type {import('./types').Project[]}
 */
export const PRESETS = presetFields.map((fields) => createProject(fields));
