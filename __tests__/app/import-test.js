import {act, screen, waitFor} from '@testing-library/react-native';

import {createCodedError} from '../../lib/errors';
import {
  buildFlame,
  buildXform,
  readFixtureText,
} from '../../test/builders/flame';
import {buildProject} from '../../test/builders/project';
import {buildLoci, writeIncomingFile} from '../../test/drivers/import';
import {
  listStoredNames,
  listStoredPalettes,
  listStoredProjects,
  readSharedFile,
} from '../../test/drivers/library';
import {renderApp} from '../../test/drivers/render-app';
import {pressControl} from '../../test/drivers/touch';
import {createScreenServices} from '../../test/fakes/services';

const ERROR_TITLE = "This file can't be opened.";
const FERN = buildProject({name: 'Fern'});
const MOSS = buildProject({
  id: 'project-2',
  name: 'Moss',
  updatedAt: '2027-01-02T00:00:00.000Z',
});

let services;

beforeEach(() => {
  services = createScreenServices();
});

async function pickFile(content, {name, buttonLabel = 'Import'} = {}) {
  const file = await writeIncomingFile(services.fileSystem, content, name);
  services.fileImportSource.pickFile.mockResolvedValueOnce(file);
  await pressControl(buttonLabel);
  return file;
}

async function findEditorTitle(name) {
  await screen.findByRole('button', {name: 'Save and exit'});
  return screen.getByRole('heading', {name});
}

describe('a project file whose name is in use', () => {
  beforeEach(async () => {
    await renderApp({services, projects: [FERN]});
    await pickFile(buildLoci(FERN));
  });

  it('is given a unique name', async () => {
    expect(await screen.findByText('Fern (2)')).toBeOnTheScreen();
  });

  it('is previewed before it is stored', async () => {
    await waitFor(() => expect(services.drawFrame).toHaveBeenCalled());

    expect(await listStoredNames(services)).toEqual(['Fern']);
  });

  it('is saved as a new project', async () => {
    await pressControl('Save as a new piece');

    await findEditorTitle('Fern (2)');
    expect(await listStoredNames(services)).toEqual(['Fern', 'Fern (2)']);
  });

  it('opens in the Editor once it is saved', async () => {
    await pressControl('Save as a new piece');

    expect(await findEditorTitle('Fern (2)')).toBeOnTheScreen();
  });
});

describe('a project file', () => {
  it('shows one warning for a repeated unknown bend', async () => {
    const bends = Array(2).fill({type: 'crackle', amount: 0.5});
    await renderApp({services});

    await pickFile(buildLoci({...FERN, moves: [{...FERN.moves[0], bends}]}));

    expect(await screen.findAllByText(/Move 1 uses “crackle”/)).toHaveLength(1);
  });

  it('stays on screen if it cannot be saved', async () => {
    await renderApp({services});
    await pickFile(buildLoci(FERN));
    jest
      .spyOn(services.projectStore, 'saveProject')
      .mockRejectedValue(createCodedError('NO_SPACE', 'The disk is full'));

    await pressControl('Save as a new piece');

    expect(await screen.findByText(/Not enough space/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Save as a new piece'}),
    ).toBeEnabled();
  });
});

describe('a malformed file', () => {
  let file;

  beforeEach(async () => {
    await renderApp({services});
    file = await pickFile(buildLoci(FERN).slice(0, 100));
    await screen.findByText(ERROR_TITLE);
  });

  it('is followed by the kinds of file that open', () => {
    expect(screen.getByText(/opens \.loci, \.flame/)).toBeOnTheScreen();
  });

  it('creates no project', async () => {
    expect(await listStoredNames(services)).toEqual([]);
  });

  it('has its temporary copy deleted', async () => {
    expect(await services.fileSystem.hasPath(file.path)).toBe(false);
  });

  it('is replaced on the stack by another file', async () => {
    await pickFile(buildLoci(FERN), {buttonLabel: 'Choose another file'});
    await screen.findByText('Fern');

    await pressControl('Back');

    expect(await screen.findByText('Shape light by hand')).toBeOnTheScreen();
  });
});

describe('a file from another app', () => {
  it('is previewed at a cold start', async () => {
    const file = await writeIncomingFile(services.fileSystem, buildLoci(MOSS));
    services.fileImportSource.subscribeToFiles.mockImplementationOnce(
      ({onFile}) => onFile(file),
    );

    await renderApp({services, projects: [MOSS]});

    expect(await screen.findByText('Moss (2)')).toBeOnTheScreen();
  });

  it.each([
    ['Back', 'Fern'],
    ['Save as a new piece', 'Moss'],
  ])(
    'arrives while editing, and "%s" leads to %s',
    async (buttonLabel, expectedName) => {
      await renderApp({services, openProject: FERN});
      await findEditorTitle('Fern');
      const [{onFile}] =
        services.fileImportSource.subscribeToFiles.mock.lastCall;
      await act(async () =>
        onFile(await writeIncomingFile(services.fileSystem, buildLoci(MOSS))),
      );

      await pressControl(buttonLabel);

      expect(await findEditorTitle(expectedName)).toBeOnTheScreen();
    },
  );

  it('is refused if it cannot be received', async () => {
    services.fileImportSource.subscribeToFiles.mockImplementationOnce(
      ({onError}) => onError({code: 'FILE_TOO_LARGE'}),
    );

    await renderApp({services});

    expect(await screen.findByText(/too large/)).toBeOnTheScreen();
  });
});

describe('a flame pack', () => {
  const flames = [
    buildFlame({attributes: 'name="First"'}),
    buildFlame({
      attributes: 'name="Second"',
      children: buildXform('crackle="1"'),
    }),
  ];

  beforeEach(async () => {
    await renderApp({services});
    await pickFile(flames.join('\n'), {name: 'pack.flame'});
  });

  it('saves only the chosen flames', async () => {
    await pressControl('Second', 'checkbox');

    await pressControl('Save 1 piece');

    await screen.findByText('Saved 1 piece');
    expect(await listStoredNames(services)).toEqual(['Second']);
  });

  it('shows the warnings of a flame in its preview', async () => {
    await pressControl('Preview Second');

    expect(await screen.findByText(/crackle/)).toBeOnTheScreen();
  });

  it('saves no flame twice when a failed save is retried', async () => {
    const {saveProject} = services.projectStore;
    jest
      .spyOn(services.projectStore, 'saveProject')
      .mockImplementationOnce(saveProject)
      .mockRejectedValueOnce(new Error('I/O error'));
    await pressControl('Select all');
    await pressControl('Save 2 pieces');

    await pressControl('Save 1 piece');

    await screen.findByText('Saved 1 piece');
    expect(await listStoredNames(services)).toEqual(['First', 'Second']);
  });
});

it('adds a palette file to the saved palettes', async () => {
  await renderApp({services});
  await pickFile(readFixtureText('sunrise.map'), {name: 'Sunrise.map'});

  await pressControl('Save 1 palette');

  await screen.findByText('Saved 1 palette');
  expect(await listStoredPalettes(services)).toMatchObject([{name: 'Sunrise'}]);
});

describe('the archive from "Export all pieces"', () => {
  let archive;

  beforeEach(async () => {
    const exportingServices = await renderApp({
      projects: [FERN, MOSS],
      savedPalettes: [FERN.palette],
    });
    await pressControl('Settings');
    await pressControl('Export all pieces');
    archive = await waitFor(() => readSharedFile(exportingServices));
    await screen.unmount();
  });

  it('restores the projects with their dates in an empty install', async () => {
    await renderApp({services});
    await pickFile(archive);

    await pressControl('Save 2 pieces and 1 palette');

    await screen.findByRole('button', {name: 'Actions for Moss'});
    expect(await listStoredProjects(services)).toMatchObject([
      {name: 'Fern', updatedAt: FERN.updatedAt},
      {name: 'Moss', updatedAt: MOSS.updatedAt},
    ]);
  });

  it('leaves a project that is already stored unselected', async () => {
    await renderApp({services, projects: [FERN]});

    await pickFile(archive);

    expect(await screen.findByRole('checkbox', {name: 'Moss'})).toBeChecked();
    expect(screen.getByRole('checkbox', {name: 'Fern'})).not.toBeChecked();
  });
});
