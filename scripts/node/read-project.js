import {readFile} from 'node:fs/promises';
import {basename} from 'node:path';

import {
  describeImportError,
  importFile,
  listFileWarnings,
} from '../../lib/importer';
import {createFflateArchiver} from '../services/fflate-archiver';
import {createMemoryFileSystem} from '../services/memory-file-system';

async function importPath(workerPool, inputPath) {
  const fileSystem = createMemoryFileSystem();
  const archiver = createFflateArchiver(fileSystem);
  const file = {
    path: `${fileSystem.cachesDirectory}/input`,
    name: basename(inputPath),
  };
  await fileSystem.writeBytes(file.path, await readFile(inputPath));
  try {
    return await importFile({fileSystem, archiver, workerPool}, file);
  } catch (error) {
    const {title, detail} = describeImportError(error);
    throw new Error(detail ? `${title}\n${detail}` : title, {cause: error});
  }
}

/**
 * Reads the first project of any file that the app imports.
 * @param {import('../../lib/workers/worker-pool').WorkerPool} workerPool
 * @param {string} inputPath
 * @returns {Promise<{project: import('../../lib/project/types').Project, warnings: string[]}>}
 *   Rejects with the message that the app would show.
 */
export async function readProject(workerPool, inputPath) {
  const result = await importPath(workerPool, inputPath);
  if (result.entries.length === 0) {
    throw new Error('This file holds palettes, but no piece to render.');
  }
  const [{project, warnings}] = result.entries;
  const messages = [
    ...warnings.map(({message}) => message),
    ...listFileWarnings(result).map(
      ({title, message}) => `${title}. ${message}`,
    ),
  ];
  return {project, warnings: messages};
}
