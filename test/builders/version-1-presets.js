import {parseProject} from '../../lib/project/parse-project';
import presetFiles from '../fixtures/version-1-presets.json';

/**
 * Builds a preset of release 1.0.0, for tests that need its exact geometry.
 * @param {string} name
 * @param {Partial<import('../../lib/project/types').Project>} [fields]
 * @returns {import('../../lib/project/types').Project}
 */
export function buildVersion1Preset(name, fields) {
  const file = presetFiles.find((preset) => preset.name === name);
  return {...parseProject(file).project, id: 'project-1', ...fields};
}
