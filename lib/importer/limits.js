const MEGABYTE = 1024 ** 2;

/**
 * Bounds on an imported file; sizes are in bytes. `fileSize` applies to each file that is not an
 * archive. `entryCount`, `unpackedSize` and `itemCount` (projects and palettes) are totals over an
 * archive and the archives inside it.
 */
export const IMPORT_LIMITS = {
  fileSize: 32 * MEGABYTE,
  entryCount: 10000,
  unpackedSize: 128 * MEGABYTE,
  itemCount: 10000,
  /** Allows a zip archive of `.loci` files. */
  archiveDepth: 2,
};

/**
 * The bounds on an archive from `packLibrary`. Every backup must restore, so only the free space
 * bounds its totals.
 */
export const LIBRARY_LIMITS = {
  ...IMPORT_LIMITS,
  fileSize: 256 * MEGABYTE,
  entryCount: Infinity,
  unpackedSize: Infinity,
  itemCount: Infinity,
};
