const WRITE_METHODS = ['writeText', 'writeBytes'];
const FAULTABLE_METHODS = [
  ...WRITE_METHODS,
  'makeDirectory',
  'listDirectory',
  'hasPath',
  'getModifiedAt',
  'readText',
  'readBytes',
  'moveFile',
  'copyFile',
  'deletePath',
];

/**
 * Wraps `fileSystem` so that one operation fails. A failing write leaves half of its content.
 * @param {import('../../lib/service-types').FileSystem} fileSystem
 * @param {object} fault
 * @param {number} fault.operationIndex Zero-based index of the operation that fails.
 * @param {boolean} fault.isCrash Whether every later operation fails too, as after a process exit.
 * @returns {import('../../lib/service-types').FileSystem & {getOperationCount: () => number}}
 */
export function createFaultyFileSystem(fileSystem, {operationIndex, isCrash}) {
  let operationCount = 0;

  async function runOperation(method, path, argument) {
    const index = operationCount++;
    if (index === operationIndex && WRITE_METHODS.includes(method)) {
      await fileSystem[method](path, argument.slice(0, argument.length / 2));
    }
    if (index === operationIndex || (isCrash && index > operationIndex)) {
      throw new Error(`Injected fault in ${method} of ${path}`);
    }
    return fileSystem[method](path, argument);
  }

  const faultableMethods = FAULTABLE_METHODS.map((method) => [
    method,
    (path, argument) => runOperation(method, path, argument),
  ]);
  return {
    ...fileSystem,
    ...Object.fromEntries(faultableMethods),
    getOperationCount: () => operationCount,
  };
}
