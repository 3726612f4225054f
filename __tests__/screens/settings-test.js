import {screen} from '@testing-library/react-native';

import SettingsScreen from '../../lib/screens/settings/SettingsScreen';
import {createSettingsStore} from '../../lib/storage/settings-store';
import {buildProject} from '../../test/builders/project';
import {renderScreen} from '../../test/drivers/render-screen';
import {pressControl} from '../../test/drivers/touch';
import {createScreenServices} from '../../test/fakes/services';

it('counts what "Export all pieces" holds', async () => {
  await renderScreen(SettingsScreen, {
    savedPalettes: [buildProject().palette],
  });

  expect(await screen.findByText(/^1 palette, in one file/)).toBeOnTheScreen();
});

it.each([
  ['invalid', /also keeps a copy of 1 piece/],
  ['readFailure', /leaves out 1 piece/],
])(
  'says what the export does with a file whose reason is %s',
  async (reason, expectedText) => {
    const services = createScreenServices();
    jest.spyOn(services.projectStore, 'listProjects').mockResolvedValue({
      entries: [{project: buildProject(), thumbnail: null}],
      corruptFiles: [{id: 'corrupt', path: '/corrupt.json', reason}],
    });

    await renderScreen(SettingsScreen, {services});

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

describe('Settings', () => {
  let services;

  beforeEach(async () => {
    services = await renderScreen(SettingsScreen);
  });

  it.each([
    ['Medium', 'radio', {liveQuality: 'med'}],
    ['Snap arrows', 'switch', {isSnappingEnabled: false}],
  ])('stores a press on %s', async (label, role, expectedSettings) => {
    await pressControl(label, role);

    expect(await createSettingsStore(services).loadSettings()).toMatchObject(
      expectedSettings,
    );
  });

  it.each([/no cloud backup/, '1.2.3', 'There is nothing to export yet.'])(
    'shows %s',
    async (text) => {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    },
  );
});
