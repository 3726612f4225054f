import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {strFromU8} from 'fflate';

import {createCodedError} from '../../lib/errors';
import MenuScreen from '../../lib/screens/menu/MenuScreen';
import {buildProject} from '../../test/builders/project';
import {listStoredNames, readSharedFile} from '../../test/drivers/library';
import {renderScreen} from '../../test/drivers/render-screen';
import {enterText, pressControl} from '../../test/drivers/touch';
import {createFakeRenderer} from '../../test/fakes/renderer';
import {createTestServices} from '../../test/fakes/services';

const FERN = buildProject({name: 'Fern'});
const MOSS = buildProject({
  id: 'project-2',
  name: 'Moss',
  updatedAt: '2027-01-02T00:00:00.000Z',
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

/** Services whose projects are files, for the tests in which a file operation fails. */
const createFileServices = () =>
  createTestServices({renderer: createFakeRenderer()});

describe('the grid', () => {
  it('is a prompt for a new piece in a fresh install', async () => {
    await renderScreen(MenuScreen);

    expect(await screen.findByText('Shape light by hand')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'New piece'})).toBeEnabled();
  });

  it('has the latest edit first', async () => {
    await renderScreen(MenuScreen, {projects: [MOSS, FERN]});

    expect(await findTileNames()).toEqual(['Moss', 'Fern']);
  });

  it.each([
    ['projects', 'listDirectory'],
    ['settings', 'readText'],
  ])(
    'loads on a retry after the %s could not be read',
    async (_, methodName) => {
      const services = createFileServices();
      const spy = jest
        .spyOn(services.fileSystem, methodName)
        .mockRejectedValue(new Error('I/O error'));
      await renderScreen(MenuScreen, {services, projects: [FERN]});
      await screen.findByText('Your pieces couldn’t be loaded');
      spy.mockRestore();

      await pressControl('Retry');

      expect(await findTileNames()).toEqual(['Fern']);
    },
  );

  it('reads a project again instead of offering to delete it after a failed read', async () => {
    const services = createFileServices();
    const {readText} = services.fileSystem;
    const spy = jest
      .spyOn(services.fileSystem, 'readText')
      .mockImplementation((path) =>
        path.includes(FERN.id)
          ? Promise.reject(new Error('I/O error'))
          : readText(path),
      );
    await renderScreen(MenuScreen, {services, projects: [FERN]});
    await screen.findByText('Not loaded');
    spy.mockRestore();

    await pressControl('Not loaded');

    expect(await findTileNames()).toEqual(['Fern']);
  });

  it('keeps a stale thumbnail until its replacement is decoded', async () => {
    const listThumbnails = () => screen.getAllByTestId('project-thumbnail');
    await renderScreen(MenuScreen, {projects: [FERN]});
    await fireEvent(await screen.findByTestId('project-thumbnail'), 'load');
    await pressControl('Actions for Fern');
    await pressControl('Rename');
    await enterText('Name', 'Bracken');
    await pressControl('Save');
    await waitFor(() => expect(listThumbnails()).toHaveLength(2));
    const [, replacement] = listThumbnails();

    await fireEvent(replacement, 'load');

    expect(screen.getByTestId('project-thumbnail')).toBe(replacement);
  });

  it('renders an undecodable thumbnail again, but only once', async () => {
    const services = await renderScreen(MenuScreen, {projects: [FERN]});

    await fireEvent(await screen.findByTestId('project-thumbnail'), 'error');
    await fireEvent(await screen.findByTestId('project-thumbnail'), 'error');

    expect(services.renderer.renderThumbnail).toHaveBeenCalledTimes(2);
  });
});

describe('the search of a large library', () => {
  beforeEach(async () => {
    const projects = Array.from('ABCDEFGHIJK', (id) =>
      buildProject({id, name: id}),
    );
    await renderScreen(MenuScreen, {
      projects: [...projects, buildProject({name: 'Fleur d’été'})],
    });
    await enterText('Search by name', 'ETE fleur');
  });

  it('matches names, ignoring case and accents', async () => {
    expect(await findTileNames()).toEqual(['Fleur d’été']);
  });

  it('stays after a rename', async () => {
    await pressControl('Actions for Fleur d’été');
    await pressControl('Rename');

    await enterText('Name', 'Grande fleur d’été');
    await pressControl('Save');

    await screen.findByText('Grande fleur d’été');
    expect(await findTileNames()).toEqual(['Grande fleur d’été']);
  });

  it('is cleared when a project is added', async () => {
    await pressControl('Actions for Fleur d’été');

    await pressControl('Duplicate');

    expect(await screen.findByText('A')).toBeOnTheScreen();
  });

  it('shows the other projects again once it is cleared', async () => {
    await pressControl('Clear search');

    expect(await findTileNames()).toContain('A');
  });
});

describe('the actions of a project', () => {
  let services;

  beforeEach(async () => {
    services = await renderScreen(MenuScreen, {projects: [FERN]});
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
    jest
      .spyOn(services.projectStore, 'saveProject')
      .mockRejectedValue(createCodedError('NO_SPACE', 'The disk is full'));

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
  const services = await renderScreen(MenuScreen, {
    projects: [{...FERN, moves}],
  });
  await chooseAction('Export .flame');
  await screen.findByText(/nothing like “Split”/);

  await pressControl('Export');

  await waitForShare(services);
  expect(strFromU8(await readSharedFile(services))).toContain('name="Fern"');
});

describe('a corrupt file', () => {
  let services;
  let path;

  beforeEach(async () => {
    services = createFileServices();
    const directory = `${services.fileSystem.documentsDirectory}/projects`;
    path = `${directory}/damaged.json`;
    await services.fileSystem.makeDirectory(directory);
    await services.fileSystem.writeText(path, '{"name": "Lich');
    await renderScreen(MenuScreen, {services, projects: [FERN]});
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
