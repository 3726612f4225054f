import '../../test/fakes/native/mock-device-libraries';

import {pick} from '@react-native-documents/picker';
import {Linking} from 'react-native';

import {createFileImportSource} from '../../lib/native/file-import-source';
import {
  CACHES_DIRECTORY,
  createNativeError,
  device,
  DOCUMENTS_DIRECTORY,
  emitUrl,
  provideExternalFile,
  resetDevice,
} from '../../test/fakes/native/device';

const FILE_NAME = 'Rosé #1 (100%) 🔥.loci';
const FILE_BYTES = Uint8Array.of(1, 2, 3);

function pickUri(uri) {
  pick.mockResolvedValueOnce([{uri}]);
  return createFileImportSource().pickFile();
}

function pickProviderFile(metadata) {
  device.providerFiles.set('content://mail/1', {
    ...metadata,
    bytes: FILE_BYTES,
  });
  return pickUri('content://mail/1');
}

/** Subscribes until the first file or error. */
function waitForFile(source) {
  let unsubscribe;
  return new Promise((resolve, reject) => {
    unsubscribe = source.subscribeToFiles({onFile: resolve, onError: reject});
  }).finally(() => unsubscribe());
}

describe.each(['ios', 'android'])('fileImportSource on %s', (platform) => {
  let uri;

  beforeEach(async () => {
    await resetDevice(platform);
    uri = await provideExternalFile(FILE_NAME, FILE_BYTES);
  });

  it('returns the name and contents of the picked file', async () => {
    const {name, path} = await pickUri(uri);

    expect(name).toBe(FILE_NAME);
    expect(await device.disk.readBytes(path)).toEqual(FILE_BYTES);
  });

  it("stores the copy in the cache without the sender's file name", async () => {
    const {path} = await pickUri(uri);

    expect(path).toMatch(/^\/app\/caches\/incoming\/[\w-]+$/);
  });

  it('returns null when the picker is cancelled', async () => {
    pick.mockRejectedValueOnce(createNativeError('OPERATION_CANCELED'));

    expect(await createFileImportSource().pickFile()).toBeNull();
  });

  it('rejects with any other picker error', async () => {
    const error = createNativeError('NULL_PRESENTER');
    pick.mockRejectedValueOnce(error);

    await expect(createFileImportSource().pickFile()).rejects.toBe(error);
  });

  it('reports the file that launched the app', async () => {
    Linking.getInitialURL.mockResolvedValue(uri);

    const file = await waitForFile(createFileImportSource());

    expect(file.name).toBe(FILE_NAME);
  });

  it('reports a file that is opened while the app runs', async () => {
    const nextFile = waitForFile(createFileImportSource());

    emitUrl(uri);

    expect((await nextFile).name).toBe(FILE_NAME);
  });

  it('does not repeat the launch file to a later subscriber', async () => {
    Linking.getInitialURL.mockResolvedValue(uri);
    const source = createFileImportSource();
    await waitForFile(source);

    const nextFile = waitForFile(source);
    emitUrl(await provideExternalFile('second.flame', FILE_BYTES));

    expect((await nextFile).name).toBe('second.flame');
  });

  it('keeps the launch file when the first subscriber leaves at once', async () => {
    Linking.getInitialURL.mockResolvedValue(uri);
    const source = createFileImportSource();
    const unsubscribe = source.subscribeToFiles({
      onFile: jest.fn(),
      onError: jest.fn(),
    });

    unsubscribe();

    expect((await waitForFile(source)).name).toBe(FILE_NAME);
  });

  it('removes its Linking listener on unsubscribe', () => {
    const unsubscribe = createFileImportSource().subscribeToFiles({
      onFile: jest.fn(),
      onError: jest.fn(),
    });

    unsubscribe();

    expect(device.urlListeners.size).toBe(0);
  });

  it('reports a failure to read the launch URI to onError', async () => {
    const error = createNativeError('EUNSPECIFIED');
    Linking.getInitialURL.mockRejectedValue(error);

    await expect(waitForFile(createFileImportSource())).rejects.toBe(error);
  });

  it('reports an unreadable file to onError', async () => {
    const nextFile = waitForFile(createFileImportSource());

    emitUrl(`${uri}-missing`);

    await expect(nextFile).rejects.toHaveProperty('code');
  });
});

describe('an inbox file on iOS', () => {
  beforeEach(() => resetDevice('ios'));

  it('is removed from the inbox', async () => {
    await pickUri(await provideExternalFile(FILE_NAME, FILE_BYTES));

    expect(
      await device.disk.listDirectory(`${DOCUMENTS_DIRECTORY}/Inbox`),
    ).toEqual([]);
  });
});

describe('a provider file on Android', () => {
  beforeEach(() => resetDevice('android'));

  it('has an empty name if the provider reports no metadata', async () => {
    expect((await pickProviderFile({})).name).toBe('');
  });

  it('is refused by its declared size', async () => {
    await expect(pickProviderFile({size: 4 * 1024 ** 3})).rejects.toMatchObject(
      {code: 'FILE_TOO_LARGE'},
    );
  });

  it('is copied at any size if it can be a backup', async () => {
    const metadata = {name: 'Backup.loci', size: 4 * 1024 ** 3};

    expect((await pickProviderFile(metadata)).name).toBe('Backup.loci');
  });

  it('leaves no partial copy on a full disk', async () => {
    device.disk.setCapacity(2);

    await expect(pickProviderFile({size: 3})).rejects.toThrow();

    expect(
      await device.disk.listDirectory(`${CACHES_DIRECTORY}/incoming`),
    ).toEqual([]);
  });
});
