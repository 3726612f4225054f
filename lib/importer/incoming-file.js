import {nanoid} from 'nanoid/non-secure';

import {detectFullDisk} from '../storage/free-space';
import {discardPath} from '../storage/output-files';
import {getIncomingDirectory} from '../storage/paths';

/**
 * Creates the private copy of a received file. If `writeFile` rejects, the partial copy is deleted
 * and a full disk becomes `NO_SPACE`.
 * @param {import('../service-types').FileSystem} fileSystem
 * @param {(path: string) => Promise<string>} writeFile Resolves with the sender's file name.
 * @returns {Promise<import('../service-types').IncomingFile>}
 */
export async function createIncomingFile(fileSystem, writeFile) {
  const directory = getIncomingDirectory(fileSystem);
  const path = `${directory}/${nanoid()}`;
  try {
    return await detectFullDisk(fileSystem, async () => {
      await fileSystem.makeDirectory(directory);
      return {path, name: await writeFile(path)};
    });
  } catch (error) {
    await discardPath(fileSystem, path);
    throw error;
  }
}
