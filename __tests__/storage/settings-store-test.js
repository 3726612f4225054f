import {createSettingsStore} from '../../lib/storage/settings-store';
import {createFaultyFileSystem} from '../../test/fakes/faulty-file-system';
import {createTestServices} from '../../test/fakes/services';

const COLOR = '#ff8800';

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
  await services.fileSystem.writeText(`${directory}/preferences.json`, text);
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
    recentColors: [],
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
  await settingsStore.saveSettings({recentColors: [COLOR]});
  jest
    .spyOn(services.keyValueStorage, 'getItem')
    .mockRejectedValue(new Error('Corrupt database'));

  const settings = await settingsStore.loadSettings();

  expect(settings).toMatchObject({stepSize: 0.01, recentColors: [COLOR]});
});

it('restores concurrent changes after a restart', async () => {
  await Promise.all([
    settingsStore.saveSettings({recentColors: [COLOR]}),
    settingsStore.saveSettings({stepSize: 1, liveQuality: 'med'}),
  ]);

  const settings = await createSettingsStore(services).loadSettings();

  expect(settings).toMatchObject({
    recentColors: [COLOR],
    stepSize: 1,
    liveQuality: 'med',
  });
});

it('writes the changes of a failed save with the next save', async () => {
  services.fileSystem.setCapacity(0);
  await Promise.allSettled([
    settingsStore.saveSettings({recentColors: [COLOR]}),
  ]);
  services.fileSystem.setCapacity(Infinity);

  await settingsStore.saveSettings({liveQuality: 'low'});

  expect(await createSettingsStore(services).loadSettings()).toMatchObject({
    recentColors: [COLOR],
    liveQuality: 'low',
  });
});

it('keeps the valid colors of a file with invalid values', async () => {
  await writeSettingsFile(
    JSON.stringify({
      liveQuality: 'ultra',
      recentColors: ['orange?', COLOR],
    }),
  );

  const settings = await settingsStore.loadSettings();

  expect(settings).toMatchObject({
    liveQuality: 'high',
    recentColors: [COLOR],
  });
});

it.each(Array.from({length: 10}, (_, index) => index))(
  'keeps the settings if a save crashes at operation %i',
  async (operationIndex) => {
    await settingsStore.saveSettings({recentColors: [COLOR]});
    const fileSystem = createFaultyFileSystem(services.fileSystem, {
      operationIndex,
      isCrash: true,
    });

    const save = createSettingsStore({...services, fileSystem}).saveSettings({
      liveQuality: 'low',
    });

    await expect(save).rejects.toThrow('Injected fault');
    expect((await settingsStore.loadSettings()).recentColors).toEqual([COLOR]);
  },
);
