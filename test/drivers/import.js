import {readFileSync} from 'node:fs';

import {strToU8, zipSync} from 'fflate';

import {importFile} from '../../lib/importer';
import {createFflateArchiver} from '../../scripts/services/fflate-archiver';
import {createMemoryFileSystem} from '../../scripts/services/memory-file-system';
import {buildProject} from '../builders/project';
import {createInProcessPool} from '../fakes/in-process-worker';

const encodeContent = (content) =>
  typeof content === 'string' ? strToU8(content) : content;

/**
 * @param {Parameters<typeof createMemoryFileSystem>[0]} [options]
 * @returns {import('../../lib/exporter/loci-file').ArchiveServices} The services of an empty device.
 */
export function createArchiveServices(options) {
  const fileSystem = createMemoryFileSystem(options);
  return {fileSystem, archiver: createFflateArchiver(fileSystem)};
}

/**
 * @param {string} fileName In test/fixtures/.
 * @returns {Uint8Array}
 */
export function readFixtureBytes(fileName) {
  return new Uint8Array(readFileSync(`test/fixtures/${fileName}`));
}

/**
 * @param {Record<string, string | Uint8Array>} files The content of each entry path.
 * @returns {Uint8Array} A zip archive.
 */
export function buildZip(files) {
  const entries = Object.entries(files).map(([path, content]) => [
    path,
    encodeContent(content),
  ]);
  return zipSync(Object.fromEntries(entries), {mtime: '2027-01-01'});
}

/**
 * @param {object} [fields] They replace those of `buildProject()`, and are not validated.
 * @returns {Uint8Array} A `.loci` file without a thumbnail.
 */
export function buildLoci(fields) {
  return buildZip({
    'project.json': JSON.stringify({...buildProject(), ...fields}),
  });
}

/**
 * Writes `content` to the caches, as the file picker does.
 * @param {import('../../lib/service-types').FileSystem} fileSystem
 * @param {string | Uint8Array} content
 * @param {string} [name]
 * @returns {Promise<import('../../lib/service-types').IncomingFile>}
 */
export async function writeIncomingFile(
  fileSystem,
  content,
  name = 'piece.loci',
) {
  const path = `${fileSystem.cachesDirectory}/incoming-${name}`;
  await fileSystem.writeBytes(path, encodeContent(content));
  return {path, name};
}

/**
 * @param {string | Uint8Array} content
 * @param {{name?: string, services?: object}} [options]
 * @returns {ReturnType<typeof importFile>}
 */
export async function importContent(
  content,
  {name, services = createArchiveServices()} = {},
) {
  return importFile(
    {workerPool: createInProcessPool(), ...services},
    await writeIncomingFile(services.fileSystem, content, name),
  );
}
