import {selectNotice} from '../../lib/store/notice-slice';
import {
  addPalettes,
  deletePalette,
  savePalette,
  selectSavedPalettes,
  updatePalette,
} from '../../lib/store/palettes';
import {updateSettings} from '../../lib/store/settings';
import {buildPalette} from '../../test/builders/project';
import {launchStore, listStoredPalettes} from '../../test/drivers/library';
import {
  removeLastBrace,
  writeVersion1Documents,
} from '../../test/drivers/version-1';
import {listFiles} from '../../test/fakes/power-loss';
import {createTestServices} from '../../test/fakes/services';

const EMBER = {...buildPalette('#000000', '#ff8800'), name: 'Ember'};
const OTHER_EMBER = {...buildPalette('#000000', '#ffffff'), name: 'Ember'};
const VERSION_1_NAMES = ['Ash', 'Été (2)'];

let services;
let store;

const getNames = () =>
  selectSavedPalettes(store.getState()).map(({name}) => name);

async function restartApp() {
  store = await launchStore(services);
}

async function readDocumentTexts() {
  const files = await listFiles(services.fileSystem);
  return Promise.all(files.map(({path}) => services.fileSystem.readText(path)));
}

beforeEach(() => {
  services = createTestServices();
});

describe('with one saved palette', () => {
  beforeEach(async () => {
    await restartApp();
    await store.dispatch(savePalette(EMBER));
  });

  it('saves another palette of the same name under a numbered name', async () => {
    const palette = await store.dispatch(savePalette(OTHER_EMBER));

    expect(palette).toEqual({...OTHER_EMBER, name: 'Ember (2)'});
    expect(await listStoredPalettes(services)).toEqual([palette, EMBER]);
  });

  it('replaces its stops', async () => {
    await store.dispatch(updatePalette(OTHER_EMBER));

    expect(await listStoredPalettes(services)).toEqual([OTHER_EMBER]);
  });

  it('applies concurrent changes in order', async () => {
    await Promise.all([
      store.dispatch(savePalette(OTHER_EMBER)),
      store.dispatch(deletePalette('Ember')),
    ]);

    await restartApp();

    expect(getNames()).toEqual(['Ember (2)']);
  });

  it('resolves an import with only the palettes that it added', async () => {
    const palettes = await store.dispatch(addPalettes([EMBER, OTHER_EMBER]));

    expect(palettes).toEqual([{...OTHER_EMBER, name: 'Ember (2)'}]);
  });

  it.each(['Ember', 'x'.repeat(60)])(
    'skips an import of %s that is saved under a numbered name',
    async (name) => {
      const palettes = [EMBER, OTHER_EMBER].map((palette) => ({
        ...palette,
        name,
      }));
      await store.dispatch(addPalettes(palettes));

      expect(await store.dispatch(addPalettes(palettes))).toEqual([]);
    },
  );

  it.each([
    ['savePalette', savePalette(OTHER_EMBER)],
    ['addPalettes', addPalettes([OTHER_EMBER])],
    ['updatePalette', updatePalette(OTHER_EMBER)],
    ['deletePalette', deletePalette('Ember')],
  ])('reports a full disk in %s and changes nothing', async (_, thunk) => {
    services.fileSystem.setCapacity(0);

    const result = await store.dispatch(thunk);

    expect(result).toBeFalsy();
    expect(selectNotice(store.getState())).toContain('Not enough space');
    expect(selectSavedPalettes(store.getState())).toEqual([EMBER]);
  });

  it('stores one palette when a failed save is repeated', async () => {
    services.fileSystem.setCapacity(0);
    await store.dispatch(savePalette(OTHER_EMBER));
    services.fileSystem.setCapacity(Infinity);

    await store.dispatch(savePalette(OTHER_EMBER));

    expect(await listStoredPalettes(services)).toHaveLength(2);
  });

  it('writes no palette when a setting changes', async () => {
    const writeText = jest.spyOn(services.fileSystem, 'writeText');

    await store.dispatch(updateSettings({liveQuality: 'low'}));

    expect(writeText.mock.calls).toEqual([
      [expect.any(String), expect.not.stringContaining('Ember')],
    ]);
  });
});

describe('the palettes of release 1.0.0', () => {
  beforeEach(() => writeVersion1Documents(services.fileSystem));

  it('no longer depend on its settings file after one launch', async () => {
    await restartApp();
    await services.fileSystem.deletePath(
      `${services.fileSystem.documentsDirectory}/settings`,
    );

    await restartApp();

    expect(getNames()).toEqual(VERSION_1_NAMES);
  });

  it('are listed on a full disk', async () => {
    services.fileSystem.setCapacity(0);

    await restartApp();

    expect(getNames()).toEqual(VERSION_1_NAMES);
  });

  it('are recovered up to a truncation of its settings file', async () => {
    const {fileSystem} = services;
    const path = `${fileSystem.documentsDirectory}/settings/settings.json`;
    const text = await fileSystem.readText(path);
    await fileSystem.writeText(path, text.slice(0, text.indexOf('#ffe066')));

    await restartApp();

    expect(getNames()).toEqual(['Ash']);
  });

  it('stay deleted', async () => {
    await restartApp();
    await Promise.all(
      VERSION_1_NAMES.map((name) => store.dispatch(deletePalette(name))),
    );

    await restartApp();

    expect(getNames()).toEqual([]);
  });
});

describe.each([
  {relativePath: 'settings/settings.json', isMigrated: false},
  {relativePath: 'palettes/palettes.json', isMigrated: true},
])('a corrupt $relativePath', ({relativePath, isMigrated}) => {
  let corruptText;

  beforeEach(async () => {
    await writeVersion1Documents(services.fileSystem);
    if (isMigrated) {
      await restartApp();
    }
    corruptText = await removeLastBrace(services.fileSystem, relativePath);
  });

  it('loses no palette, and is reported', async () => {
    await restartApp();

    expect(getNames()).toEqual(VERSION_1_NAMES);
    expect(selectNotice(store.getState())).toContain('recovered 2 palettes');
  });

  it('is reported only once', async () => {
    await restartApp();

    await restartApp();

    expect(getNames()).toEqual(VERSION_1_NAMES);
    expect(selectNotice(store.getState())).toBeNull();
  });

  it('is kept after later changes', async () => {
    await restartApp();

    await store.dispatch(savePalette(EMBER));
    await store.dispatch(updateSettings({liveQuality: 'low'}));

    expect(await readDocumentTexts()).toContain(corruptText);
  });
});
