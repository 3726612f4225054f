import {screen, waitFor} from '@testing-library/react-native';
import {useEffect} from 'react';
import {useDispatch} from 'react-redux';

import {createCodedError} from '../../lib/errors';
import AnimateScreen from '../../lib/screens/animate/AnimateScreen';
import MutationScreen from '../../lib/screens/mutation/MutationScreen';
import PaletteScreen from '../../lib/screens/palette/PaletteScreen';
import RenderScreen from '../../lib/screens/render/RenderScreen';
import {flushAutosave} from '../../lib/store/autosave';
import {updateProject} from '../../lib/store/editor';
import {buildProject} from '../../test/builders/project';
import {setAppState} from '../../test/drivers/app-state';
import {readSavedProject} from '../../test/drivers/library';
import {renderScreen} from '../../test/drivers/render-screen';
import {pressControl} from '../../test/drivers/touch';

const NO_SPACE_ERROR = createCodedError('NO_SPACE', 'The disk is full');

const failToSaveEdit =
  (error) =>
  (dispatch, _, {projectStore}) => {
    jest.spyOn(projectStore, 'saveProject').mockRejectedValue(error);
    dispatch(updateProject({symmetry: 5}));
    dispatch(flushAutosave());
  };

/** Mounts `Subject` with an edit whose saves reject with `error`. */
function renderWithFailedSave(Subject, error = NO_SPACE_ERROR) {
  function EditedScreen(props) {
    const dispatch = useDispatch();
    useEffect(() => dispatch(failToSaveEdit(error)), [dispatch]);
    return <Subject {...props} />;
  }
  return renderScreen(EditedScreen, {openProject: buildProject()});
}

it.each([
  ['Palette', PaletteScreen],
  ['Animate', AnimateScreen],
  ['Render', RenderScreen],
  ['Explore', MutationScreen],
])('is shown on %s', async (_, Subject) => {
  await renderWithFailedSave(Subject);

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
});

it.each([
  ['a full disk', NO_SPACE_ERROR, 'Free up space to save'],
  ['another cause', new Error('I/O error'), 'Your changes are still here'],
])('has its own message for %s', async (_, error, expectedText) => {
  await renderWithFailedSave(PaletteScreen, error);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['Retry', () => pressControl('Retry')],
  ['a change of the app state', () => setAppState('background')],
])('ends with a save on %s', async (_, retrySave) => {
  const services = await renderWithFailedSave(PaletteScreen);
  await screen.findByText('Not saved');
  services.projectStore.saveProject.mockRestore();

  await retrySave();

  await waitFor(() => expect(screen.queryByText('Not saved')).toBeNull());
  expect(await readSavedProject(services)).toMatchObject({symmetry: 5});
});
