const MEGABYTE = 1024 ** 2;

/**
 * Bounds on an imported file; sizes are in bytes. `entryCount` and `unpackedSize` are totals
 * over an archive and the archives inside it.
 */
export const IMPORT_LIMITS = {
  fileSize: 32 * MEGABYTE,
  entryCount: 10000,
  unpackedSize: 128 * MEGABYTE,
};
