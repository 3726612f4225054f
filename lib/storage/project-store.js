import pLimit from 'p-limit';

import {ERROR_CODES} from '../errors';
import {parseProject} from '../project/parse-project';
import {parseJson} from './json-file';
import {
  deleteThumbnails,
  getRelativeThumbnailPath,
  listThumbnails,
  replaceThumbnail,
} from './thumbnail-files';
import {
  deleteVersions,
  listVersionedFiles,
  recoverVersion,
  writeVersion,
} from './versioned-file';

/** Number of files read concurrently. The first batch fills a tablet's screen. */
const READ_BATCH_SIZE = 24;

/**
 * @typedef {import('../project/types').Project} Project
 * @typedef {import('./thumbnail-files').Thumbnail} Thumbnail
 * @typedef {{project: Project, thumbnail: Thumbnail | null}} LibraryEntry
 * @typedef {{id: string, path: string, isNewerVersion: boolean}} CorruptFile
 * @typedef {{entries: LibraryEntry[], corruptFiles: CorruptFile[]}} Listing
 */

/**
 * Calls run one at a time, in call order. Writes reject with `NO_SPACE` if the disk is full.
 * @typedef {object} ProjectStore
 * @property {(options?: {onFirstBatch?: (listing: Listing) => void}) => Promise<Listing>}
 *   listProjects In a large library, `onFirstBatch` gets the most recently saved projects early.
 * @property {(project: Project) => Promise<Project>} saveProject Resolves with the project as
 *   stored. Rejects an invalid project, which could not be read back.
 * @property {(id: string) => Promise<void>} deleteProject Also deletes a corrupt file.
 * @property {(project: Project, pngBytes: Uint8Array) => Promise<Thumbnail>} saveThumbnail
 * @property {(project: Project, source: Thumbnail) => Promise<Thumbnail>} copyThumbnail
 * @property {(id: string | null) => Promise<void>} setOpenProjectId
 * @property {() => Promise<Project | null>} loadOpenProject The last saved version of the project
 *   that was open when the app last ran; `null` if there is none or it is unreadable.
 */

/**
 * @param {import('../service-types').FileSystem} fileSystem
 * @returns {ProjectStore}
 */
export function createProjectStore(fileSystem) {
  const directory = `${fileSystem.documentsDirectory}/projects`;
  const openProjectIdPath = `${directory}/open-project-id.txt`;
  const getProjectPath = (id) => `${directory}/${id}.json`;
  const runSerially = pLimit(1);
  const serializeCalls = (task) => runSerially.bind(null, task);

  /** Returns `null` if the project's first save was interrupted. The file name gives the id. */
  async function readProject(id, {needsRecovery}) {
    const path = getProjectPath(id);
    const version = needsRecovery
      ? await recoverVersion(fileSystem, path)
      : {value: parseJson(await fileSystem.readText(path))};
    return version && {...parseProject(version.value).project, id};
  }

  async function listProjects({onFirstBatch} = {}) {
    const [files, thumbnails] = await Promise.all([
      listVersionedFiles(fileSystem, directory),
      listThumbnails(fileSystem),
    ]);
    const entries = [];
    const corruptFiles = [];

    async function readEntry({stem: id, needsRecovery}) {
      try {
        const project = await readProject(id, {needsRecovery});
        if (project) {
          entries.push({project, thumbnail: thumbnails.get(id) ?? null});
        }
      } catch (error) {
        const isNewerVersion = error.code === ERROR_CODES.UNSUPPORTED_VERSION;
        corruptFiles.push({id, path: getProjectPath(id), isNewerVersion});
      }
    }

    for (let start = 0; start < files.length; start += READ_BATCH_SIZE) {
      if (start === READ_BATCH_SIZE) {
        onFirstBatch?.({
          entries: [...entries],
          corruptFiles: [...corruptFiles],
        });
      }
      await Promise.all(
        files.slice(start, start + READ_BATCH_SIZE).map(readEntry),
      );
    }
    return {entries, corruptFiles};
  }

  async function saveProject(fields) {
    const {project} = parseProject({
      ...fields,
      thumbnailPath: getRelativeThumbnailPath(fields),
    });
    await writeVersion(fileSystem, getProjectPath(project.id), project);
    return project;
  }

  async function deleteProject(id) {
    await deleteThumbnails(fileSystem, id);
    await deleteVersions(fileSystem, getProjectPath(id));
  }

  /** Rejects if `project` was deleted, so that no orphaned thumbnail remains. */
  async function writeThumbnail(project, writePng) {
    if (!(await fileSystem.hasPath(getProjectPath(project.id)))) {
      throw new Error(`No stored project has the id ${project.id}`);
    }
    return replaceThumbnail(fileSystem, project, writePng);
  }

  const saveThumbnail = (project, pngBytes) =>
    writeThumbnail(project, (path) => fileSystem.writeBytes(path, pngBytes));

  const copyThumbnail = (project, source) =>
    writeThumbnail(project, (path) => fileSystem.copyFile(source.path, path));

  function setOpenProjectId(id) {
    return id === null
      ? fileSystem.deletePath(openProjectIdPath)
      : fileSystem.writeText(openProjectIdPath, id);
  }

  async function loadOpenProject() {
    try {
      const id = await fileSystem.readText(openProjectIdPath);
      return await readProject(id, {needsRecovery: true});
    } catch {
      // No project was open, or its file is corrupt, which `listProjects` reports.
      return null;
    }
  }

  return {
    listProjects: serializeCalls(listProjects),
    saveProject: serializeCalls(saveProject),
    deleteProject: serializeCalls(deleteProject),
    saveThumbnail: serializeCalls(saveThumbnail),
    copyThumbnail: serializeCalls(copyThumbnail),
    setOpenProjectId: serializeCalls(setOpenProjectId),
    loadOpenProject: serializeCalls(loadOpenProject),
  };
}
