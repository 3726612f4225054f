import {createSettingsStore} from '../../lib/storage/settings-store';
import {createFaultyFileSystem} from '../../test/fakes/faulty-file-system';
import {createTestServices} from '../../test/fakes/services';

const PALETTE = {
  name: 'Ember',
  stops: [
    {pos: 0, color: '#000000'},
    {pos: 1, color: '#ff8800'},
  ],
};

let services;
let settingsStore;
let directory;

beforeEach(() => {
  services = createTestServices();
  settingsStore = createSettingsStore(services);
  directory = `${services.fileSystem.documentsDirectory}/settings`;
});

async function writeSettingsFile(text) {
  await services.fileSystem.makeDirectory(directory);
  await services.fileSystem.writeText(`${directory}/settings.json`, text);
}

async function readDirectoryTexts() {
  const entries = await services.fileSystem.listDirectory(directory);
  return Promise.all(
    entries.map(({path}) => services.fileSystem.readText(path)),
  );
}

it('gives the defaults in a fresh install', async () => {
  expect(await settingsStore.loadSettings()).toMatchObject({
    stepSize: 0.01,
    liveQuality: 'high',
    savedPalettes: [],
  });
});

it.each([
  ...[0.001, 0.01, 0.1, 1].map((stepSize) => ({stepSize})),
  ...['low', 'med', 'high'].map((liveQuality) => ({liveQuality})),
  {lastRenderSize: '3840x2160'},
])('restores %j after a restart', async (changes) => {
  await settingsStore.saveSettings(changes);

  const settings = await createSettingsStore(services).loadSettings();

  expect(settings).toMatchObject(changes);
});

it('replaces an unsupported step size with the default', async () => {
  await services.keyValueStorage.setItem('stepSize', '0.5');

  const {stepSize} = await settingsStore.loadSettings();

  expect(stepSize).toBe(0.01);
});

it('keeps the step size in key-value storage only', async () => {
  await settingsStore.saveSettings({stepSize: 0.1, liveQuality: 'low'});

  expect(await services.keyValueStorage.getItem('stepSize')).toBe('0.1');
  expect((await readDirectoryTexts()).join()).not.toContain('stepSize');
});

it('loads the other settings if the key-value storage is unreadable', async () => {
  await settingsStore.saveSettings({savedPalettes: [PALETTE]});
  jest
    .spyOn(services.keyValueStorage, 'getItem')
    .mockRejectedValue(new Error('Corrupt database'));

  const settings = await settingsStore.loadSettings();

  expect(settings).toMatchObject({stepSize: 0.01, savedPalettes: [PALETTE]});
});

it('restores concurrent changes after a restart', async () => {
  await Promise.all([
    settingsStore.saveSettings({savedPalettes: [PALETTE]}),
    settingsStore.saveSettings({stepSize: 1, liveQuality: 'med'}),
  ]);

  const settings = await createSettingsStore(services).loadSettings();

  expect(settings).toMatchObject({
    savedPalettes: [PALETTE],
    stepSize: 1,
    liveQuality: 'med',
  });
});

it('writes the changes of a failed save with the next save', async () => {
  services.fileSystem.setCapacity(0);
  await Promise.allSettled([
    settingsStore.saveSettings({savedPalettes: [PALETTE]}),
  ]);
  services.fileSystem.setCapacity(Infinity);

  await settingsStore.saveSettings({liveQuality: 'low'});

  expect(await createSettingsStore(services).loadSettings()).toMatchObject({
    savedPalettes: [PALETTE],
    liveQuality: 'low',
  });
});

it('keeps the valid palettes of a file with invalid values', async () => {
  await writeSettingsFile(
    JSON.stringify({
      liveQuality: 'ultra',
      savedPalettes: [{stops: []}, PALETTE],
    }),
  );

  const settings = await settingsStore.loadSettings();

  expect(settings).toMatchObject({
    liveQuality: 'high',
    savedPalettes: [PALETTE],
  });
});

it.each([
  ['is truncated', '{"savedPalettes": [{"name": "Ember", '],
  ['has an invalid palette', '{"savedPalettes": [{"name": "Ember"}]}'],
])('keeps a copy when it replaces a file that %s', async (_, text) => {
  await writeSettingsFile(text);

  await settingsStore.saveSettings({liveQuality: 'low'});
  await settingsStore.saveSettings({liveQuality: 'med'});

  expect(await readDirectoryTexts()).toContain(text);
});

it.each(Array.from({length: 10}, (_, index) => index))(
  'keeps the palettes if a save crashes at operation %i',
  async (operationIndex) => {
    await settingsStore.saveSettings({savedPalettes: [PALETTE]});
    const fileSystem = createFaultyFileSystem(services.fileSystem, {
      operationIndex,
      isCrash: true,
    });

    const save = createSettingsStore({...services, fileSystem}).saveSettings({
      liveQuality: 'low',
    });

    await expect(save).rejects.toThrow('Injected fault');
    expect((await settingsStore.loadSettings()).savedPalettes).toEqual([
      PALETTE,
    ]);
  },
);
