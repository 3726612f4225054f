import {basename} from 'path';

import {createCodedError} from '../../lib/errors';
import {assertFreeSpace} from '../../lib/storage/free-space';
import {clearOldOutput, writeOutputFile} from '../../lib/storage/output-files';
import {createMemoryFileSystem} from '../../scripts/services/memory-file-system';

const HOUR_MS = 3600000;
const MEGABYTE = 1024 ** 2;
const PNG_FILE = {name: 'Spiral', extension: 'png'};

function writePng(fileSystem, name = PNG_FILE.name) {
  return writeOutputFile(fileSystem, {...PNG_FILE, name}, (path) =>
    fileSystem.writeBytes(path, new Uint8Array(100)),
  );
}

describe('writeOutputFile', () => {
  it.each([
    ['Elliptic Flower (2)', 'Elliptic Flower (2).png'],
    ["Winter's end, v1.2", "Winter's end, v1.2.png"],
    ['Fleur d’été 花 🌸', 'Fleur d’été 花 🌸.png'],
    ['../../projects/a', 'projects a.png'],
    ['50% <red>: "a|b"?#*\\', '50 red a b.png'],
    ['line\nbreak\u0000', 'line break.png'],
    ['a\u202eb\ud83c', 'a b.png'],
    ['.hidden', 'hidden.png'],
    ['???', 'Filigree.png'],
  ])('names the file of %j %j', async (name, expectedFileName) => {
    const path = await writePng(createMemoryFileSystem(), name);

    expect(basename(path)).toBe(expectedFileName);
  });

  it('keeps a file name within 255 bytes', async () => {
    const path = await writePng(createMemoryFileSystem(), '🌸'.repeat(200));

    expect(new TextEncoder().encode(basename(path)).length).toBeLessThanOrEqual(
      255,
    );
  });

  it('writes in the caches', async () => {
    const fileSystem = createMemoryFileSystem({platform: 'android'});

    const path = await writePng(fileSystem);

    expect(path).toMatch(/^\/data\/app\.filigree\/cache\//);
  });

  it('gives two files of one name different paths', async () => {
    const fileSystem = createMemoryFileSystem();

    const paths = await Promise.all([
      writePng(fileSystem),
      writePng(fileSystem),
    ]);

    expect(paths[0]).not.toBe(paths[1]);
  });

  it.each(['ios', 'android'])(
    'reports NO_SPACE and deletes the partial file on %s',
    async (platform) => {
      const fileSystem = createMemoryFileSystem({platform, capacity: 60});

      await expect(writePng(fileSystem)).rejects.toMatchObject({
        code: 'NO_SPACE',
      });

      expect(await fileSystem.getFreeSpace()).toBe(60);
    },
  );

  it.each([
    ['another failure', new Error('I/O error'), 100 * MEGABYTE],
    [
      'a cancellation on a full disk',
      createCodedError('CANCELLED', 'Cancelled'),
      0,
    ],
  ])('does not report %s as NO_SPACE', async (_, error, capacity) => {
    const fileSystem = createMemoryFileSystem({capacity});

    const write = writeOutputFile(fileSystem, PNG_FILE, () =>
      Promise.reject(error),
    );

    await expect(write).rejects.toBe(error);
  });
});

describe('assertFreeSpace', () => {
  const fileSystem = createMemoryFileSystem({capacity: 100 * MEGABYTE});

  it('accepts a file that fits', async () => {
    await expect(
      assertFreeSpace(fileSystem, 10 * MEGABYTE),
    ).resolves.toBeUndefined();
  });

  it('accepts a small file on a nearly full disk', async () => {
    const fullFileSystem = createMemoryFileSystem({capacity: 3 * MEGABYTE});

    await expect(
      assertFreeSpace(fullFileSystem, 1024),
    ).resolves.toBeUndefined();
  });

  it('rejects a file that would leave no margin', async () => {
    await expect(
      assertFreeSpace(fileSystem, 99 * MEGABYTE),
    ).rejects.toMatchObject({code: 'NO_SPACE'});
  });
});

describe('clearOldOutput', () => {
  it.each([
    {ageHours: 23, isKept: true},
    {ageHours: 25, isKept: false},
  ])('keeps a file of $ageHours hours: $isKept', async ({ageHours, isKept}) => {
    jest.useFakeTimers();
    const fileSystem = createMemoryFileSystem();
    const path = await writePng(fileSystem);
    jest.advanceTimersByTime(ageHours * HOUR_MS);

    await clearOldOutput(fileSystem);

    expect(await fileSystem.hasPath(path)).toBe(isKept);
  });
});
