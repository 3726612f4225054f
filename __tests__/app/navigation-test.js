import {screen, waitFor} from '@testing-library/react-native';

import {buildProject} from '../../test/builders/project';
import {setAppState} from '../../test/drivers/app-state';
import {readSavedProject} from '../../test/drivers/library';
import {renderApp} from '../../test/drivers/render-app';
import {pressControl, typeNumber} from '../../test/drivers/touch';

const FERN = buildProject({name: 'Fern'});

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
      expect(services.renderer.renderThumbnail.mock.lastCall[0].symmetry).toBe(
        3,
      ),
    );
  });
});

it('saves before it returns to the Menu', async () => {
  const services = await renderApp({openProject: buildProject()});
  await pressControl('Symmetry');
  await pressControl('Increase Symmetry');

  await pressControl('Save and exit');

  await screen.findByRole('button', {name: 'New piece'});
  expect((await readSavedProject(services)).symmetry).toBe(2);
});

it('opens See how from the Menu', async () => {
  await renderApp({projects: [FERN]});
  await pressControl('Actions for Fern');

  await pressControl('See how');

  expect(await screen.findByText('One point draws it all')).toBeOnTheScreen();
});

it('returns from See how to an unchanged project', async () => {
  await renderApp({openProject: buildProject({moveCount: 2})});
  for (const label of ['See how', 'Next', 'Next', 'Next']) {
    await pressControl(label);
  }

  await pressControl('Done');

  expect(await screen.findByRole('button', {name: 'Undo'})).toBeDisabled();
});

it('shows no hints on a later visit once all were read', async () => {
  await renderApp({
    openProject: buildProject(),
    settings: {hasSeenEditorHints: false},
  });
  await pressControl('Next tip');
  await pressControl('Next tip');
  await pressControl('Got it');
  await pressControl('Save and exit');

  await pressControl('Test piece');

  await screen.findByRole('img', {name: 'Your piece'});
  expect(screen.queryByText('Drag a dot or an arrow')).toBeNull();
});

it('shows the text of a license', async () => {
  await renderApp();
  await pressControl('Settings');
  await pressControl('Licenses');

  await pressControl('Manrope');

  expect(await screen.findByText(/SIL Open Font License/)).toBeOnTheScreen();
});
