import {readFileSync} from 'node:fs';
import path from 'node:path';

import {importFlames} from '../../lib/importer/import-flames';
import {createInProcessPool} from '../fakes/in-process-worker';

const GRAYSCALE_PALETTE =
  '<palette count="2" format="RGB">000000FFFFFF</palette>';

/**
 * @param {string} fileName In test/fixtures/.
 * @returns {string}
 */
export function readFixtureText(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures', fileName), 'utf8');
}

/**
 * @param {string} [attributes] They override the weight of 1 and the half-size `coefs`.
 * @returns {string} An `<xform>` element.
 */
export function buildXform(attributes = 'linear="1"') {
  return `<xform weight="1" coefs="0.5 0 0 0.5 0.25 0" ${attributes}/>`;
}

/**
 * @param {{attributes?: string, children?: string | string[], palette?: string}} [parts]
 * @returns {string} A `<flame>` element.
 */
export function buildFlame({
  attributes = '',
  children = buildXform(),
  palette = GRAYSCALE_PALETTE,
} = {}) {
  return `<flame ${attributes}>\n${[children, palette].flat().join('\n')}\n</flame>`;
}

/**
 * @param {string} text
 * @returns {Promise<import('../../lib/importer/import-result').ImportEntry[]>} Unnamed flames are
 *   named "File name".
 */
export async function importFlameText(text) {
  const {entries} = await importFlames(text, {
    workerPool: createInProcessPool(),
    defaultName: 'File name',
  });
  return entries;
}

/**
 * @param {Parameters<typeof buildFlame>[0]} parts
 * @returns {Promise<{project: import('../../lib/project/types').Project, warningText: string}>} The
 *   imported flame, with the titles and messages of its warnings joined.
 */
export async function importBuiltFlame(parts) {
  const [{project, warnings}] = await importFlameText(buildFlame(parts));
  return {project, warningText: warnings.flatMap(Object.values).join('\n')};
}
