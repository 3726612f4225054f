import {detectFullDisk} from './free-space';
import {listOptionalDirectory} from './paths';

const DIRECTORY_NAME = 'thumbnails';
const FILE_NAME_PATTERN = /^(.+)\.(-?\d+)\.png$/;

/**
 * The file name holds `revision`, so a new image has a new URI and bypasses the image cache.
 * @typedef {object} Thumbnail
 * @property {string} path Valid until the app exits: iOS moves the container on an update.
 * @property {number} revision `updatedAt` of the project that it shows, in milliseconds.
 */

const getDirectory = (fileSystem) =>
  `${fileSystem.documentsDirectory}/${DIRECTORY_NAME}`;

const getRevision = (project) => Date.parse(project.updatedAt);

/**
 * @param {import('../project/types').Project} project
 * @returns {string} The path of its thumbnail, relative to the documents directory.
 */
export function getRelativeThumbnailPath(project) {
  return `${DIRECTORY_NAME}/${project.id}.${getRevision(project)}.png`;
}

/**
 * @param {import('./project-store').LibraryEntry} entry
 * @returns {boolean} False if the thumbnail is missing or shows an earlier version.
 */
export function hasCurrentThumbnail({project, thumbnail}) {
  return thumbnail?.revision === getRevision(project);
}

/**
 * @param {import('../service-types').FileSystem} fileSystem
 * @returns {Promise<Map<string, Thumbnail>>} The last written thumbnail of each project id.
 */
export async function listThumbnails(fileSystem) {
  const entries = await listOptionalDirectory(
    fileSystem,
    getDirectory(fileSystem),
  );
  entries.sort((first, second) => first.modifiedAt - second.modifiedAt);
  const thumbnails = new Map();
  for (const {name, path, size} of entries) {
    const [, projectId, revision] = name.match(FILE_NAME_PATTERN) ?? [];
    if (projectId && size > 0) {
      thumbnails.set(projectId, {path, revision: Number(revision)});
    }
  }
  return thumbnails;
}

/**
 * @param {import('../service-types').FileSystem} fileSystem
 * @param {string} projectId
 * @returns {Promise<void>}
 */
export async function deleteThumbnails(fileSystem, projectId) {
  const entries = await listOptionalDirectory(
    fileSystem,
    getDirectory(fileSystem),
  );
  await Promise.all(
    entries
      .filter(({name}) => name.startsWith(`${projectId}.`))
      .map(({path}) => fileSystem.deletePath(path)),
  );
}

/**
 * Replaces the thumbnail of `project`. An interruption can leave none, but never a partial one.
 * Calls must not overlap.
 * @param {import('../service-types').FileSystem} fileSystem
 * @param {import('../project/types').Project} project
 * @param {(path: string) => Promise<void>} writePng Creates the file at `path`.
 * @returns {Promise<Thumbnail>}
 */
export function replaceThumbnail(fileSystem, project, writePng) {
  const directory = getDirectory(fileSystem);
  const temporaryPath = `${directory}/thumbnail.tmp`;
  const path = `${fileSystem.documentsDirectory}/${getRelativeThumbnailPath(project)}`;
  return detectFullDisk(fileSystem, async () => {
    await fileSystem.makeDirectory(directory);
    await fileSystem.deletePath(temporaryPath);
    await writePng(temporaryPath);
    await deleteThumbnails(fileSystem, project.id);
    await fileSystem.moveFile(temporaryPath, path);
    return {path, revision: getRevision(project)};
  });
}
