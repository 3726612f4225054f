import {screen, waitFor} from '@testing-library/react-native';

import {createCodedError} from '../../lib/errors';
import {buildProject} from '../../test/builders/project';
import {pickFile, receiveFile} from '../../test/drivers/file-picker';
import {buildLoci, writeIncomingFile} from '../../test/drivers/import';
import {listStoredNames} from '../../test/drivers/library';
import {renderApp} from '../../test/drivers/render-app';
import {enterText, pressControl} from '../../test/drivers/touch';
import {createInProcessWorker} from '../../test/fakes/in-process-worker';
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

async function findEditorTitle(name) {
  await screen.findByRole('button', {name: 'Save and exit'});
  return screen.getByRole('heading', {name});
}

describe('a project file whose name is in use', () => {
  beforeEach(async () => {
    await renderApp({services, projects: [FERN]});
    await pickFile(services, buildLoci(FERN));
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
    const bends = Array(2).fill({type: 'maze', amount: 0.5});
    await renderApp({services});

    await pickFile(
      services,
      buildLoci({...FERN, moves: [{...FERN.moves[0], bends}]}),
    );

    expect(await screen.findAllByText(/Move 1 uses “maze”/)).toHaveLength(1);
  });

  it('stays on screen if it cannot be saved', async () => {
    await renderApp({services});
    await pickFile(services, buildLoci(FERN));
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
    file = await pickFile(services, buildLoci(FERN).slice(0, 100));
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
    await pickFile(services, buildLoci(FERN), {
      labels: ['Choose another file'],
    });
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
      await receiveFile(services, buildLoci(MOSS));

      await pressControl(buttonLabel);

      expect(await findEditorTitle(expectedName)).toBeOnTheScreen();
    },
  );

  describe('that arrives over a dialog', () => {
    beforeEach(async () => {
      await renderApp({services, projects: [FERN]});
      await pressControl('Actions for Fern');
      await pressControl('Rename');
      await enterText('Name', 'Bracken');
      await receiveFile(services, buildLoci(MOSS));
      await screen.findByText('Moss');
    });

    it('is not covered by the dialog', () =>
      waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull()));

    it('returns to the typed text', async () => {
      await pressControl('Back');

      expect(await screen.findByDisplayValue('Bracken')).toBeOnTheScreen();
    });
  });

  it('is refused if it cannot be received', async () => {
    services.fileImportSource.subscribeToFiles.mockImplementationOnce(
      ({onError}) => onError({code: 'FILE_TOO_LARGE'}),
    );

    await renderApp({services});

    expect(await screen.findByText(/too large/)).toBeOnTheScreen();
  });
});

describe('a valid file that meets a failed worker', () => {
  beforeEach(async () => {
    let hasFailed = false;
    services.createWorker = () => {
      const worker = createInProcessWorker();
      async function sendRequest(request) {
        if (request.type === 'decodeText' && !hasFailed) {
          hasFailed = true;
          throw new Error('Out of memory');
        }
        return worker.sendRequest(request);
      }
      return {...worker, sendRequest};
    };
    await renderApp({services});
    await pickFile(services, buildLoci(FERN));
  });

  it('is not called damaged', async () => {
    expect(await screen.findByText(/stopped while reading/)).toBeOnTheScreen();
  });

  it('opens on "Retry"', async () => {
    await pressControl('Retry');

    expect(await screen.findByText('Fern')).toBeOnTheScreen();
  });
});

it('names a library that did not load as the cause', async () => {
  jest
    .spyOn(services.projectStore, 'listProjects')
    .mockRejectedValue(new Error('I/O error'));
  await renderApp({services});
  await screen.findByRole('button', {name: 'Retry'});

  await receiveFile(services, buildLoci(FERN));

  expect(await screen.findByText(/saved pieces didn’t load/)).toBeOnTheScreen();
});
