const MEGABYTE = 1024 ** 2;

/**
 * Bounds on an imported file; sizes are in bytes. `entryCount`, `unpackedSize` and `itemCount`
 * (projects and palettes) are totals over an archive and the archives inside it.
 */
export const IMPORT_LIMITS = {
  fileSize: 32 * MEGABYTE,
  entryCount: 10000,
  unpackedSize: 128 * MEGABYTE,
  itemCount: 10000,
  /** Allows a zip archive of `.loci` files. */
  archiveDepth: 2,
};
