import {spawnSync} from 'node:child_process';
import {existsSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {PNG} from 'pngjs';

/**
 * Renders one flame with `flam3-render`, which must be on `PATH`. With one thread the result is
 * deterministic.
 * @param {string} xml One flame. Its `size` and `quality` attributes set the amount of work.
 * @param {Record<string, string | number>} [settings] Environment variables of `flam3-render`,
 *   such as `nthreads`, `qs` (quality scale) and `ss` (size scale).
 * @returns {Buffer} The PNG file.
 * @throws {Error} If `flam3-render` is missing or writes no image.
 */
export function runFlam3(xml, settings) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'filigree-flam3-'));
  const outputPath = path.join(outputDirectory, 'flame.png');
  try {
    const {error, status, stderr} = spawnSync('flam3-render', {
      input: xml,
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        seed: 1,
        isaac_seed: 'filigree',
        nthreads: 1,
        verbose: 0,
        ...settings,
        out: outputPath,
      },
    });
    if (error) {
      throw new Error(
        `cannot run flam3-render (Debian package flam3-utils): ${error.message}`,
      );
    }
    if (status !== 0 || !existsSync(outputPath)) {
      throw new Error(
        `flam3-render wrote no image (exit status ${status}): ${stderr}`,
      );
    }
    return readFileSync(outputPath);
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
}

/**
 * @param {string} xml
 * @param {Record<string, string | number>} [settings]
 * @returns {import('../../lib/service-types').Frame} The decoded result of `runFlam3`.
 */
export function renderWithFlam3(xml, settings) {
  const {width, height, data} = PNG.sync.read(runFlam3(xml, settings));
  return {width, height, pixels: new Uint8ClampedArray(data)};
}
