import {listOptionalDirectory} from '../../lib/storage/paths';

/**
 * @param {Pick<import('../../lib/service-types').Services, 'fileSystem'>} services
 * @returns {Promise<number>} The complete and partial output files in the caches.
 */
export async function countOutputFiles({fileSystem}) {
  const outputRoot = `${fileSystem.cachesDirectory}/output`;
  return (await listOptionalDirectory(fileSystem, outputRoot)).length;
}
