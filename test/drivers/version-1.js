import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/version-1');

/**
 * @param {string} name A path relative to `test/fixtures/version-1/`.
 * @returns {Uint8Array}
 */
export const readVersion1Fixture = (name) =>
  new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, name)));

const DOCUMENTS = ['projects', 'settings', 'thumbnails'].flatMap((directory) =>
  readdirSync(path.join(FIXTURE_DIRECTORY, 'documents', directory)).map(
    (name) => ({
      directory,
      name,
      bytes: readVersion1Fixture(`documents/${directory}/${name}`),
    }),
  ),
);

/**
 * Writes the documents that release 1.0.0 left: two projects, their thumbnails, and the settings
 * with two saved palettes.
 * @param {import('../../lib/service-types').FileSystem} fileSystem
 * @returns {Promise<void>}
 */
export async function writeVersion1Documents(fileSystem) {
  for (const {directory, name, bytes} of DOCUMENTS) {
    const directoryPath = `${fileSystem.documentsDirectory}/${directory}`;
    await fileSystem.makeDirectory(directoryPath);
    await fileSystem.writeBytes(`${directoryPath}/${name}`, bytes);
  }
}

/**
 * Corrupts a JSON document.
 * @param {import('../../lib/service-types').FileSystem} fileSystem
 * @param {string} relativePath Relative to the documents directory.
 * @returns {Promise<string>} The remaining text.
 */
export async function removeLastBrace(fileSystem, relativePath) {
  const filePath = `${fileSystem.documentsDirectory}/${relativePath}`;
  const text = (await fileSystem.readText(filePath)).replace(/}\s*$/, '');
  await fileSystem.writeText(filePath, text);
  return text;
}
