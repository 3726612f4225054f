import {fromByteArray, toByteArray} from 'base64-js';
import CRC32 from 'crc-32';
import {deflateSync, inflateSync, strFromU8, strToU8} from 'fflate';

import {parseProject} from '../../project/parse-project';

/** @typedef {Pick<import('./import/read-elements').FlameElement, 'attributes' | 'descendants'>} FlameContent */

/** Its value is a checksum of the flame, a space, and the project's deflated JSON in base64. */
const PROJECT_ATTRIBUTE = 'filigree_project';

/** Several times the size of the largest project. It also bounds the inflated size. */
const MAX_ATTRIBUTE_LENGTH = 32 * 1024;

/** Covers everything that affects the image, but no white space, which pasting can change. */
function computeChecksum({attributes, descendants}) {
  const values = [
    attributes.filter(([name]) => !['name', PROJECT_ATTRIBUTE].includes(name)),
    descendants.map((element) => [
      element.tag,
      element.attributes,
      element.text,
    ]),
  ];
  return String(CRC32.str(String(values).replace(/\s/g, '')) >>> 0);
}

/**
 * Adds `project` to its own flame, because the flame's other attributes cannot hold every field.
 * @param {FlameContent} flame
 * @param {import('../../project/types').Project} project
 * @returns {FlameContent}
 */
export function embedProject(flame, project) {
  const {id, name, createdAt, updatedAt, thumbnailPath, ...fields} = project;
  const data = fromByteArray(deflateSync(strToU8(JSON.stringify(fields))));
  const attribute = [PROJECT_ATTRIBUTE, `${computeChecksum(flame)} ${data}`];
  return {...flame, attributes: [...flame.attributes, attribute]};
}

/**
 * @param {FlameContent} flame
 * @param {string} name A valid project name.
 * @returns {ReturnType<typeof parseProject> | null} `null` unless `flame` is unedited and holds a
 *   project that this release can read. Its other attributes then describe the image.
 */
export function readEmbeddedProject(flame, name) {
  const text = new Map(flame.attributes).get(PROJECT_ATTRIBUTE);
  if (!text || text.length > MAX_ATTRIBUTE_LENGTH) {
    return null;
  }
  const [checksum, ...lines] = text.split(/\s+/);
  if (checksum !== computeChecksum(flame)) {
    return null;
  }
  try {
    const json = strFromU8(inflateSync(toByteArray(lines.join(''))));
    return parseProject({...JSON.parse(json), name});
  } catch {
    return null;
  }
}
