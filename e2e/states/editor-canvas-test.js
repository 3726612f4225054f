import {createSimilarity} from '../../lib/math/affine';
import {createMove} from '../../lib/project/create-project';
import {buildProject} from '../../test/builders/project';
import {buildVersion1Preset} from '../../test/builders/version-1-presets';
import {openProject} from '../support/app';
import {failWorkers, setDiskCapacity} from '../support/faults';
import {pauseNoticeTimers} from '../support/notices';
import {LONG_NAME} from '../support/projects';
import {test} from '../support/states';
import {
  dragHandle,
  getCenter,
  getControl,
  openTouchSession,
  tapControl,
  tapDisabledControl,
  typeNumber,
} from '../support/touch';

test('the hints, Shape mode and View mode', async ({page, inspectState}) => {
  await openProject(page, buildVersion1Preset('Snowflake'), {
    hasSeenEditorHints: false,
  });
  await inspectState('editor-hint-frames', getControl(page, 'Next tip'));
  await tapControl(page, 'Next tip');
  await inspectState('editor-hint-diamond', page.getByText('Pull the diamond'));
  await tapControl(page, 'Next tip');
  await inspectState('editor-hint-view', getControl(page, 'Got it'));
  await tapControl(page, 'Got it');
  await inspectState('editor-shape-mode', page.getByTestId('handle-corner'));

  const dispatchTouches = await openTouchSession(page);
  const {x, y} = await getCenter(page.getByTestId('handle-corner'));
  await dispatchTouches('touchStart', [{x, y}]);
  await dispatchTouches('touchMove', [{x, y: y - 20}]);
  await inspectState(
    'editor-bend-drag',
    page.getByText('Elliptic', {exact: true}),
  );
  await dispatchTouches('touchCancel', []);

  await tapControl(page, 'View', 'radio');
  await inspectState('editor-view-mode', getControl(page, 'View', 'radio'));
  await pauseNoticeTimers(page);
  await tapDisabledControl(page, 'Redo');
  await inspectState(
    'editor-nothing-to-redo',
    page.getByText('Nothing to redo.'),
  );
});

test('full-bleed art, with and without the controls', async ({
  page,
  inspectState,
}) => {
  const camera = {cx: 0, cy: 0, zoom: 2.4, rotation: 0};
  await openProject(page, buildVersion1Preset('Rose Window', {camera}));
  await inspectState('editor-full-bleed', page.getByTestId('handle-corner'));
  await tapControl(page, 'View', 'radio');
  await tapControl(page, 'Your piece', 'img');
  await getControl(page, 'Fit').waitFor({state: 'hidden'});
  await inspectState(
    'editor-image-alone',
    getControl(page, 'Your piece', 'img'),
  );
});

test('a sensitive Move', async ({page, inspectState}) => {
  await openProject(page, buildVersion1Preset('Marigold'));
  await inspectState(
    'editor-sensitive',
    getControl(page, 'Fine drag', 'switch'),
  );
  await dragHandle(page, 'handle-x', {x: 40, y: 0});
  await inspectState(
    'editor-diverged',
    getControl(page, 'Undo the last change'),
  );
  await tapControl(page, 'Undo the last change');
  await tapControl(page, 'Fine drag', 'switch');
  await inspectState(
    'editor-fine-drag',
    getControl(page, 'Fine drag', 'switch'),
  );
  await tapControl(page, 'Moves');
  await tapControl(page, 'Hide Move 1');
  await tapControl(page, 'Hide Move 2');
  await inspectState('editor-all-hidden', getControl(page, 'Show every Move'));
});

test('white art with a long name, and the overflow menu', async ({
  page,
  inspectState,
}) => {
  await openProject(
    page,
    buildVersion1Preset('Coronet', {name: LONG_NAME, background: '#ffffff'}),
  );
  await inspectState('editor-white-art', page.getByTestId('origin-L'));
  await tapControl(page, 'More');
  await inspectState('editor-menu', getControl(page, 'Save a copy'));
  await tapControl(page, 'Rename');
  await inspectState('editor-rename', getControl(page, 'Name', 'textbox'));
  await getControl(page, 'Name', 'textbox').fill(`${LONG_NAME}!`);
  await tapControl(page, 'Save');
  await inspectState(
    'editor-rename-invalid',
    page.getByText('Use 60 characters'),
  );
  await tapControl(page, 'Cancel');

  await tapControl(page, 'View', 'radio');
  await tapControl(page, 'More');
  await tapControl(page, 'Zoom and position');
  await tapControl(page, 'Increase Zoom');
  await inspectState('editor-camera', getControl(page, 'Zoom', 'slider'));
  await tapControl(page, 'More');
  await pauseNoticeTimers(page);
  await tapControl(page, 'Revert to when opened');
  await inspectState('editor-reverted', page.getByText('Reverted.'));
  await tapControl(page, 'More');
  await tapControl(page, 'Save a copy');
  await inspectState('editor-copy-saved', page.getByText('Saved as'));
});

test('a collapsed and an empty canvas', async ({page, inspectState}) => {
  const moves = [createMove(createSimilarity({scale: 0.5}))];
  await openProject(page, buildProject({moves}));
  await inspectState('editor-collapsed', page.getByText('a dot'));
  await tapControl(page, 'Moves');
  await tapControl(page, /^Move 1,/);
  await tapControl(page, 'Increase Weight');
  await inspectState(
    'editor-collapsed-over-sheet',
    getControl(page, 'Undo the last change'),
  );
  await typeNumber(page, 'Left–right', '9');
  await inspectState(
    'editor-empty-over-sheet',
    page.getByText('Nothing is in view'),
  );
  await tapControl(page, 'Size', 'radio');
  await typeNumber(page, 'Size', '900');
  await tapControl(page, 'Moves');
  await pauseNoticeTimers(page);
  await tapControl(page, 'Fit');
  await inspectState('editor-nothing-to-fit', page.getByText('nothing to fit'));
});

test('a failed image and a failed save', async ({page, inspectState}) => {
  await openProject(page, buildProject());
  await tapControl(page, 'Symmetry');
  await failWorkers(page);
  await tapControl(page, 'Increase Symmetry');
  await inspectState('editor-picture-failed', page.getByText('stopped'));
  await setDiskCapacity(page, 0);
  await tapControl(page, 'Increase Symmetry');
  await inspectState(
    'editor-save-failed',
    page.getByText('Free up').filter({visible: true}),
  );
  await tapControl(page, 'Save and exit');
  await inspectState('editor-leave-unsaved', getControl(page, 'Stay'));
  await tapControl(page, 'Stay');
  await tapControl(page, 'Symmetry');
  await pauseNoticeTimers(page);
  await tapControl(page, 'Fit');
  await inspectState('editor-fit-failed', page.getByText('Fit didn’t work.'));
  await tapControl(page, 'More');
  await tapControl(page, 'Save a copy');
  await inspectState(
    'editor-copy-failed',
    page.getByText('The piece couldn’t be saved.'),
  );
});
