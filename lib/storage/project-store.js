import {ERROR_CODES} from '../errors';
import {parseProject} from '../project/parse-project';
import {parseJson} from './json-file';
import {serializeCalls} from './serialize-calls';
import {
  createThumbnailFiles,
  getRelativeThumbnailPath,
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
 * @typedef {{entries: LibraryEntry[], corruptFiles: CorruptFile[]}} Listing
 */

/**
 * A project file that did not open.
 * @typedef {object} CorruptFile
 * @property {string} id
 * @property {string} path
 * @property {'invalid' | 'newerVersion' | 'readFailure'} reason After `readFailure`, nothing is
 *   known about the content.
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

/** The file name gives `id`, so that no content chooses a path. */
function parseStoredProject(id, data) {
  try {
    return {project: {...parseProject(data).project, id}};
  } catch ({code}) {
    const isNewer = code === ERROR_CODES.UNSUPPORTED_VERSION;
    return {reason: isNewer ? 'newerVersion' : 'invalid'};
  }
}

/**
 * @param {import('../service-types').FileSystem} fileSystem
 * @returns {ProjectStore}
 */
export function createProjectStore(fileSystem) {
  const directory = `${fileSystem.documentsDirectory}/projects`;
  const openProjectIdPath = `${directory}/open-project-id.txt`;
  const getProjectPath = (id) => `${directory}/${id}.json`;
  const thumbnailFiles = createThumbnailFiles(fileSystem);

  /** Resolves with `null` if the project's first save was interrupted. */
  function readFile(id, {needsRecovery}) {
    const path = getProjectPath(id);
    const readVersion = async () =>
      needsRecovery
        ? recoverVersion(fileSystem, path)
        : {value: parseJson(await fileSystem.readText(path))};
    // A read can fail transiently, for example when the process has no free file descriptor.
    return readVersion().catch(readVersion);
  }

  /** Resolves with the `project`, the `reason` of its `CorruptFile`, or neither if it has no file. */
  const readProject = (id, options) =>
    readFile(id, options).then(
      (version) => (version ? parseStoredProject(id, version.value) : {}),
      () => ({reason: 'readFailure'}),
    );

  async function listProjects({onFirstBatch} = {}) {
    const [files, thumbnails] = await Promise.all([
      listVersionedFiles(fileSystem, directory),
      thumbnailFiles.listThumbnails(),
    ]);
    const entries = [];
    const corruptFiles = [];

    async function readEntry({stem: id, needsRecovery}) {
      const {project, reason} = await readProject(id, {needsRecovery});
      if (project) {
        entries.push({project, thumbnail: thumbnails.get(id) ?? null});
      } else if (reason) {
        corruptFiles.push({id, path: getProjectPath(id), reason});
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
    await thumbnailFiles.deleteThumbnail(id);
    await deleteVersions(fileSystem, getProjectPath(id));
  }

  /** Rejects if `project` was deleted, so that no orphaned thumbnail remains. */
  async function writeThumbnail(project, writePng) {
    if (!(await fileSystem.hasPath(getProjectPath(project.id)))) {
      throw new Error(`No stored project has the id ${project.id}`);
    }
    return thumbnailFiles.replaceThumbnail(project, writePng);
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
    // The file is missing unless a project was open.
    const id = await fileSystem.readText(openProjectIdPath).catch(() => null);
    const result = id && (await readProject(id, {needsRecovery: true}));
    return result?.project ?? null;
  }

  return serializeCalls({
    listProjects,
    saveProject,
    deleteProject,
    saveThumbnail,
    copyThumbnail,
    setOpenProjectId,
    loadOpenProject,
  });
}
