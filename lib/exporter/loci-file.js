import {formatJson} from '../storage/json-file';
import {
  runInTemporaryDirectory,
  writeOutputFile,
} from '../storage/output-files';

const LOCI_MIME_TYPE = 'application/vnd.filigree.loci+zip';
const THUMBNAIL_ENTRY_NAME = 'thumbnail.png';

/** The entry that holds a project. In a library archive it follows a number and a dot. */
const PROJECT_ENTRY_NAME = 'project.json';

/** The entry that holds the saved palettes. Only a library archive has it. */
export const PALETTES_ENTRY_NAME = 'palettes.json';

/**
 * @typedef {Pick<import('../service-types').Services, 'fileSystem' | 'archiver'>} ArchiveServices
 */

async function writeArchive({fileSystem, archiver}, name, writeEntries) {
  const path = await writeOutputFile(
    fileSystem,
    {name, extension: 'loci'},
    (archivePath) =>
      runInTemporaryDirectory(fileSystem, async (directory) => {
        await writeEntries(directory);
        await archiver.zipDirectory(directory, archivePath);
      }),
  );
  return {path, mimeType: LOCI_MIME_TYPE};
}

/**
 * Writes one project and its thumbnail as a `.loci` file.
 * @param {ArchiveServices} services
 * @param {import('../storage/project-store').LibraryEntry} entry
 * @returns {Promise<import('../service-types').OutputFile>}
 */
export function packProject(services, {project, thumbnail}) {
  const {fileSystem} = services;
  return writeArchive(services, project.name, async (directory) => {
    const thumbnailPath = thumbnail ? THUMBNAIL_ENTRY_NAME : '';
    await fileSystem.writeText(
      `${directory}/${PROJECT_ENTRY_NAME}`,
      formatJson({...project, thumbnailPath}),
    );
    if (thumbnail) {
      await fileSystem.copyFile(
        thumbnail.path,
        `${directory}/${thumbnailPath}`,
      );
    }
  });
}

/**
 * Writes every project and saved palette as one `.loci` file, without thumbnails.
 * @param {ArchiveServices} services
 * @param {object} library
 * @param {string} library.name The file name, without an extension.
 * @param {import('../project/types').Project[]} library.projects
 * @param {import('../project/types').Palette[]} library.palettes
 * @param {{path: string}[]} [library.corruptFiles] Project files that are copied unchanged.
 * @returns {Promise<import('../service-types').OutputFile>}
 */
export function packLibrary(
  services,
  {name, projects, palettes, corruptFiles = []},
) {
  const {fileSystem} = services;
  const digitCount = String(projects.length).length;
  return writeArchive(services, name, async (directory) => {
    await fileSystem.writeText(
      `${directory}/${PALETTES_ENTRY_NAME}`,
      formatJson(palettes),
    );
    for (const [index, project] of projects.entries()) {
      const number = String(index + 1).padStart(digitCount, '0');
      await fileSystem.writeText(
        `${directory}/${number}.${PROJECT_ENTRY_NAME}`,
        formatJson({...project, thumbnailPath: ''}),
      );
    }
    for (const [index, {path}] of corruptFiles.entries()) {
      await fileSystem.copyFile(
        path,
        `${directory}/unreadable-${index + 1}.${PROJECT_ENTRY_NAME}`,
      );
    }
  });
}
