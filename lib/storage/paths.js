/**
 * @param {string} path Separated by `/`.
 * @returns {string} The last segment of `path`.
 */
export function getBaseName(path) {
  return path.slice(path.lastIndexOf('/') + 1);
}

/**
 * @param {string} path An absolute path.
 * @returns {string} `path` without its last segment.
 */
export function getParentDirectory(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

/**
 * @param {import('../service-types').FileSystem} fileSystem
 * @param {string} directory
 * @returns {Promise<import('../service-types').DirectoryEntry[]>} Empty if `directory` is missing.
 */
export async function listOptionalDirectory(fileSystem, directory) {
  const hasDirectory = await fileSystem.hasPath(directory);
  return hasDirectory ? fileSystem.listDirectory(directory) : [];
}

/**
 * @param {import('../service-types').FileSystem} fileSystem
 * @returns {string} The directory of each `IncomingFile`. It is deleted at launch.
 */
export function getIncomingDirectory(fileSystem) {
  return `${fileSystem.cachesDirectory}/incoming`;
}

/**
 * @param {import('../service-types').FileSystem} fileSystem
 * @returns {string} The file in which release 1.0.0 stored the settings and the saved palettes.
 */
export function getVersion1SettingsPath(fileSystem) {
  return `${fileSystem.documentsDirectory}/settings/settings.json`;
}
