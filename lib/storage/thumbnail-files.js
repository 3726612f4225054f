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
 * Calls must not overlap.
 * @typedef {object} ThumbnailFiles
 * @property {() => Promise<Map<string, Thumbnail>>} listThumbnails Resolves with the thumbnail of
 *   each project id.
 * @property {(projectId: string) => Promise<void>} deleteThumbnail
 * @property {(project: import('../project/types').Project, writePng: (path: string) =>
 *   Promise<void>) => Promise<Thumbnail>} replaceThumbnail `writePng` creates the file at `path`. An
 *   interruption can leave no thumbnail, but never two or a partial one.
 */

/**
 * @param {import('../service-types').FileSystem} fileSystem
 * @returns {ThumbnailFiles}
 */
export function createThumbnailFiles(fileSystem) {
  const directory = `${fileSystem.documentsDirectory}/${DIRECTORY_NAME}`;
  const temporaryPath = `${directory}/thumbnail.tmp`;
  /** The file of each project id, so that a save does not list `directory`. */
  let pathsById = null;

  async function listThumbnails() {
    const entries = await listOptionalDirectory(fileSystem, directory);
    const thumbnails = new Map();
    pathsById = new Map();
    for (const {name, path, size} of entries) {
      const [, projectId, revision] = name.match(FILE_NAME_PATTERN) ?? [];
      if (projectId) {
        pathsById.set(projectId, path);
      }
      if (projectId && size > 0) {
        thumbnails.set(projectId, {path, revision: Number(revision)});
      }
    }
    return thumbnails;
  }

  async function deleteThumbnail(projectId) {
    if (!pathsById) {
      await listThumbnails();
    }
    if (pathsById.has(projectId)) {
      await fileSystem.deletePath(pathsById.get(projectId));
      pathsById.delete(projectId);
    }
  }

  function replaceThumbnail(project, writePng) {
    const path = `${fileSystem.documentsDirectory}/${getRelativeThumbnailPath(project)}`;
    return detectFullDisk(fileSystem, async () => {
      await fileSystem.makeDirectory(directory);
      await fileSystem.deletePath(temporaryPath);
      await writePng(temporaryPath);
      await deleteThumbnail(project.id);
      await fileSystem.moveFile(temporaryPath, path);
      pathsById.set(project.id, path);
      return {path, revision: getRevision(project)};
    });
  }

  return {listThumbnails, deleteThumbnail, replaceThumbnail};
}
