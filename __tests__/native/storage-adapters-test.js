import '../../test/fakes/native/mock-device-libraries';

import {mkdir, unlink} from '@dr.pogodin/react-native-fs';
import {strToU8, unzipSync, zipSync} from 'fflate';

import {archiver} from '../../lib/native/archiver';
import {fileSystem} from '../../lib/native/file-system';
import {
  CACHES_DIRECTORY,
  createNativeError,
  device,
  resetDevice,
} from '../../test/fakes/native/device';

const FILE_PATH = `${CACHES_DIRECTORY}/file`;
const DIRECTORY = `${CACHES_DIRECTORY}/directory`;

beforeEach(() => resetDevice('ios'));

describe('fileSystem', () => {
  it('writes text as UTF-8', async () => {
    await fileSystem.writeText(FILE_PATH, 'é');

    expect(await device.disk.readBytes(FILE_PATH)).toEqual(
      Uint8Array.of(0xc3, 0xa9),
    );
  });

  it('reads text as UTF-8', async () => {
    await device.disk.writeBytes(FILE_PATH, Uint8Array.of(0xc3, 0xa9));

    expect(await fileSystem.readText(FILE_PATH)).toBe('é');
  });

  it('joins binary chunks whose lengths need base64 padding', async () => {
    const bytes = Uint8Array.of(0, 255, 128, 10, 13, 200, 7);

    await fileSystem.writeBytes(FILE_PATH, bytes.subarray(0, 1));
    await fileSystem.appendBytes(FILE_PATH, bytes.subarray(1, 3));
    await fileSystem.appendBytes(FILE_PATH, bytes.subarray(3));

    expect(await device.disk.readBytes(FILE_PATH)).toEqual(bytes);
  });

  describe('with a large file', () => {
    // Each repetition has 7 bytes and 3 code units, so slices end inside its characters.
    const text = '€🔥'.repeat(100000);
    const bytes = strToU8(text);
    const isEqualToBytes = (other) => Buffer.compare(other, bytes) === 0;
    const getMaxLength = (arrays) =>
      Math.max(...arrays.map(({length}) => length));

    it.each([
      ['writeText', text],
      ['writeBytes', bytes],
      ['appendBytes', bytes],
    ])(
      '%s writes it whole, at most 64 kB at a time',
      async (method, content) => {
        const spies = ['writeBytes', 'appendBytes'].map((name) =>
          jest.spyOn(device.disk, name),
        );

        await fileSystem[method](FILE_PATH, content);

        const slices = spies.flatMap(({mock}) =>
          mock.calls.map(([, slice]) => slice),
        );
        expect(isEqualToBytes(await device.disk.readBytes(FILE_PATH))).toBe(
          true,
        );
        expect(getMaxLength(slices)).toBeLessThanOrEqual(65536);
      },
    );

    it('reads its text whole, at most 64 kB at a time', async () => {
      await device.disk.writeBytes(FILE_PATH, bytes);
      const {mock} = jest.spyOn(device.disk, 'readBytes');

      expect(await fileSystem.readText(FILE_PATH)).toBe(text);
      expect(
        getMaxLength(mock.calls.map(([, range]) => range)),
      ).toBeLessThanOrEqual(65536);
    });

    it('reads its bytes whole', async () => {
      await device.disk.writeBytes(FILE_PATH, bytes);

      expect(isEqualToBytes(await fileSystem.readBytes(FILE_PATH))).toBe(true);
    });
  });

  it.each([
    [{position: 1, length: 2}, [1, 2]],
    [{position: 3, length: 10}, [3]],
    [{position: 4}, []],
  ])('reads the range %j', async (range, expectedBytes) => {
    await device.disk.writeBytes(FILE_PATH, Uint8Array.of(0, 1, 2, 3));

    expect([...(await fileSystem.readBytes(FILE_PATH, range))]).toEqual(
      expectedBytes,
    );
  });

  it('excludes a new directory from backup', async () => {
    await fileSystem.makeDirectory(DIRECTORY);

    expect(mkdir).toHaveBeenCalledWith(DIRECTORY, {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('lists entries with paths under the requested directory', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(5000);
    await device.disk.writeText(FILE_PATH, 'abc');

    const entries = await fileSystem.listDirectory(CACHES_DIRECTORY);

    expect(entries).toEqual([
      {
        name: 'file',
        path: FILE_PATH,
        size: 3,
        modifiedAt: 5000,
        isDirectory: false,
      },
    ]);
  });

  it('accepts the deletion of a missing path', async () => {
    await expect(fileSystem.deletePath(FILE_PATH)).resolves.toBeUndefined();
  });

  it('rejects a deletion that left the path in place', async () => {
    await device.disk.writeText(FILE_PATH, 'abc');
    unlink.mockRejectedValueOnce(createNativeError('EPERM'));

    await expect(fileSystem.deletePath(FILE_PATH)).rejects.toMatchObject({
      code: 'EPERM',
    });
  });

  it('reports the free space in bytes', async () => {
    device.disk.setCapacity(10);
    await device.disk.writeText(FILE_PATH, 'abc');

    expect(await fileSystem.getFreeSpace()).toBe(7);
  });

  it('percent-encodes a file URI', () => {
    expect(fileSystem.getFileUri('/a b/é #1 100%?🔥.png')).toBe(
      'file:///a%20b/%C3%A9%20%231%20100%25%3F%F0%9F%94%A5.png',
    );
  });
});

describe('archiver', () => {
  const writeArchive = () =>
    device.disk.writeBytes(
      FILE_PATH,
      zipSync({'a.json': strToU8('{}'), 'b.txt': strToU8('text')}),
    );

  it('replaces an existing archive', async () => {
    await writeArchive();
    await device.disk.makeDirectory(DIRECTORY);
    await device.disk.writeText(`${DIRECTORY}/project.json`, '{}');

    await archiver.zipDirectory(DIRECTORY, FILE_PATH);

    const files = unzipSync(await device.disk.readBytes(FILE_PATH));
    expect(Object.keys(files)).toEqual(['project.json']);
  });

  it('lists entries with their unpacked sizes', async () => {
    await writeArchive();

    expect(await archiver.listEntries(FILE_PATH)).toMatchObject([
      {path: 'a.json', size: 2, isDirectory: false},
      {path: 'b.txt', size: 4, isDirectory: false},
    ]);
  });

  it.each([
    ['ios', 'ERR_FILE_NOT_FOUND'],
    ['android', 'ERR_CORRUPT_ARCHIVE'],
  ])(
    'rejects a listing of a text file on %s with %s',
    async (platform, code) => {
      await resetDevice(platform);
      await device.disk.writeText(FILE_PATH, 'plain text');

      await expect(archiver.listEntries(FILE_PATH)).rejects.toMatchObject({
        code,
      });
    },
  );

  it.each([[['b.txt']], [[]]])(
    'extracts exactly the entries %j',
    async (entryPaths) => {
      await writeArchive();
      await device.disk.makeDirectory(DIRECTORY);

      await archiver.extractEntries(FILE_PATH, DIRECTORY, entryPaths);

      const entries = await device.disk.listDirectory(DIRECTORY);
      expect(entries.map(({name}) => name)).toEqual(entryPaths);
    },
  );
});
