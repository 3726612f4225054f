import {buildXform, importBuiltFlame} from '../builders/flame';

/**
 * @param {string} text An exported flame.
 * @returns {string} `text` without the embedded project, as another editor reads it.
 */
export function removeEmbeddedProject(text) {
  return text.replace(/ filigree_project="[^"]*"/, '');
}

/**
 * @param {string} attributes Those of the flame's only `<xform>`.
 * @param {string} [flameAttributes]
 * @returns {Promise<{move: import('../../lib/project/types').Move, warningText: string}>}
 */
export async function importXform(attributes, flameAttributes) {
  const {project, warningText} = await importBuiltFlame({
    attributes: flameAttributes,
    children: buildXform(attributes),
  });
  return {move: project.moves[0], warningText};
}
