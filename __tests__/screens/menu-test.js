import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {strFromU8} from 'fflate';

import {renderThumbnail} from '../../lib/renderer/render-thumbnail';
import {createSettingsStore} from '../../lib/storage/settings-store';
import {setAppState} from '../../test/app-state';
import {buildProject} from '../../test/builders';
import {listStoredNames, readSharedFile} from '../../test/library-helpers';
import {readSavedProject, renderApp} from '../../test/render-app';
import {createTestServices} from '../../test/services';
import {enterText, pressControl, typeNumber} from '../../test/touch-driver';

jest.mock('../../lib/renderer/render-thumbnail');

const FERN = buildProject({name: 'Fern'});
const MOSS = buildProject({
  id: 'project-2',
  name: 'Moss',
  updatedAt: '2027-01-02T00:00:00.000Z',
});

beforeEach(() => {
  renderThumbnail.mockReset().mockResolvedValue(Uint8Array.of(1));
});

async function findTileNames() {
  const buttons = await screen.findAllByRole('button', {name: /^Actions for/});
  return buttons.map(({props}) =>
    props.accessibilityLabel.replace('Actions for ', ''),
  );
}

async function chooseAction(label) {
  await pressControl('Actions for Fern');
  await pressControl(label);
}

const waitForShare = ({shareSheet}) =>
  waitFor(() => expect(shareSheet.shareFile).toHaveBeenCalled());

describe('the grid', () => {
  it('is a prompt for a new piece in a fresh install', async () => {
    await renderApp();

    expect(await screen.findByText('Shape light by hand')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'New piece'})).toBeEnabled();
  });

  it('has the latest edit first', async () => {
    await renderApp({projects: [MOSS, FERN]});

    expect(await findTileNames()).toEqual(['Moss', 'Fern']);
  });

  it.each([
    ['projects', 'listDirectory'],
    ['settings', 'readText'],
  ])(
    'loads on a retry after the %s could not be read',
    async (_, methodName) => {
      const services = createTestServices();
      const spy = jest
        .spyOn(services.fileSystem, methodName)
        .mockRejectedValue(new Error('I/O error'));
      await renderApp({services, projects: [FERN]});
      await screen.findByText('Your pieces couldn’t be loaded');
      spy.mockRestore();

      await pressControl('Try again');

      expect(await findTileNames()).toEqual(['Fern']);
    },
  );

  it('renders an undecodable thumbnail again, but only once', async () => {
    await renderApp({projects: [FERN]});

    await fireEvent(await screen.findByTestId('project-thumbnail'), 'error');
    await fireEvent(await screen.findByTestId('project-thumbnail'), 'error');

    expect(renderThumbnail).toHaveBeenCalledTimes(2);
  });
});

describe('the search of a large library', () => {
  beforeEach(async () => {
    const projects = Array.from('ABCDEFGHIJK', (id) =>
      buildProject({id, name: id}),
    );
    await renderApp({
      projects: [...projects, buildProject({name: 'Fleur d’été'})],
    });
    await enterText('Search by name', 'ETE fleur');
  });

  it('matches names, ignoring case and accents', async () => {
    expect(await findTileNames()).toEqual(['Fleur d’été']);
  });

  it('shows the other projects again once it is cleared', async () => {
    await pressControl('Clear search');

    expect(await findTileNames()).toContain('A');
  });
});

describe('the actions of a project', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({projects: [FERN]});
  });

  it('opens See how', async () => {
    await chooseAction('See how');

    expect(await screen.findByText('One point draws it all')).toBeOnTheScreen();
  });

  it('duplicates it', async () => {
    await chooseAction('Duplicate');

    await screen.findByText('Fern (2)');
    expect(await listStoredNames(services)).toEqual(['Fern', 'Fern (2)']);
  });

  it('renames it', async () => {
    await chooseAction('Rename');

    await enterText('Name', '  Bracken ');
    await pressControl('Save');

    await screen.findByText('Bracken');
    expect(await listStoredNames(services)).toEqual(['Bracken']);
  });

  it('keeps a typed name that cannot be stored', async () => {
    await chooseAction('Rename');
    services.fileSystem.setCapacity(0);

    await enterText('Name', 'Bracken');
    await pressControl('Save');

    await screen.findByText(/couldn’t be renamed/);
    expect(await screen.findByDisplayValue('Bracken')).toBeOnTheScreen();
  });

  it.each([
    ['Delete', []],
    ['Cancel', ['Fern']],
  ])(
    'asks before deleting, and "%s" leaves %j',
    async (answer, expectedNames) => {
      await chooseAction('Delete');
      await screen.findByText('Delete “Fern”?');

      await pressControl(answer);

      expect(await listStoredNames(services)).toEqual(expectedNames);
    },
  );

  it('shares it as a .loci file from the caches', async () => {
    await chooseAction('Share project file');

    await waitForShare(services);
    expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
      path: expect.stringMatching(/\/Caches\/.+\/Fern\.loci$/),
      mimeType: 'application/vnd.filigree.loci+zip',
    });
  });
});

it('warns before it exports a bend that flame files lack', async () => {
  const moves = [{...FERN.moves[0], bends: [{type: 'split', amount: 1}]}];
  const services = await renderApp({projects: [{...FERN, moves}]});
  await chooseAction('Export .flame');
  await screen.findByText(/nothing like “Split”/);

  await pressControl('Export');

  await waitForShare(services);
  expect(strFromU8(await readSharedFile(services))).toContain('name="Fern"');
});

describe('an edit of a project opened from the grid', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({projects: [FERN]});
    await screen.findByTestId('project-thumbnail');
    await pressControl('Fern');
    await pressControl('Symmetry');
    // The autosave's timer then never fires.
    jest.useFakeTimers();
    await typeNumber('Symmetry', '3');
    jest.useRealTimers();
  });

  afterEach(() => setAppState('active'));

  it('is saved when the app goes to the background', async () => {
    await setAppState('background');

    expect(await readSavedProject(services)).toMatchObject({symmetry: 3});
  });

  it('is in the thumbnail after the Editor closes', async () => {
    await pressControl('Save and exit');

    await waitFor(() =>
      expect(renderThumbnail.mock.lastCall[1].symmetry).toBe(3),
    );
  });
});

describe('a damaged file', () => {
  let services;
  let path;

  beforeEach(async () => {
    services = createTestServices();
    const directory = `${services.fileSystem.documentsDirectory}/projects`;
    path = `${directory}/damaged.json`;
    await services.fileSystem.makeDirectory(directory);
    await services.fileSystem.writeText(path, '{"name": "Lich');
    await renderApp({services, projects: [FERN]});
  });

  it('does not hide the other projects', async () => {
    expect(await findTileNames()).toEqual(['Fern']);
  });

  it('can be shared unchanged', async () => {
    await pressControl('Damaged piece');

    await pressControl('Share file');

    await waitForShare(services);
    expect(strFromU8(await readSharedFile(services))).toBe('{"name": "Lich');
  });

  it('is deleted after a confirmation', async () => {
    await pressControl('Damaged piece');
    await pressControl('Delete');
    await screen.findByText('Delete this piece?');

    await pressControl('Delete');

    expect(await services.fileSystem.hasPath(path)).toBe(false);
  });
});

it('counts what "Export all pieces" holds', async () => {
  await renderApp({settings: {savedPalettes: [FERN.palette]}});

  await pressControl('Settings');

  expect(await screen.findByText(/^1 palette, in one file/)).toBeOnTheScreen();
});

describe('Settings', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await pressControl('Settings');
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

  it('shows the text of a license', async () => {
    await pressControl('Licenses');

    await pressControl('Manrope');

    expect(await screen.findByText(/SIL Open Font License/)).toBeOnTheScreen();
  });
});
