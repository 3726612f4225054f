import {buildProject} from '../../test/builders/project';
import {buildVersion1Preset} from '../../test/builders/version-1-presets';
import {openProject} from '../support/app';
import {waitForImage} from '../support/canvas';
import {failWorkerRequests, failWorkers, stallWorkers} from '../support/faults';
import {test} from '../support/states';
import {getControl, tapControl} from '../support/touch';

const getHeading = (page, name) => getControl(page, name, 'heading');

test('each kind of step', async ({page, inspectState}) => {
  await openProject(
    page,
    buildVersion1Preset('Coronet', {symmetry: 2, isMirrored: true}),
  );
  await tapControl(page, 'See how');
  await inspectState('trace-introduction', getHeading(page, /^One point/));
  await tapControl(page, 'Next');
  await tapControl(page, 'Next');
  await inspectState('trace-move', getHeading(page, /^Move 2/));
  await tapControl(page, 'Next');
  await inspectState('trace-symmetry', getHeading(page, /^Symmetry/));
  await tapControl(page, 'Next');
  await inspectState('trace-lens', getHeading(page, /^The Lens/));
  await tapControl(page, 'Play');
  await tapControl(page, 'Next');
  await inspectState('trace-accumulation', getControl(page, 'Done'));
});

test('a step that zooms out', async ({page, inspectState}) => {
  await openProject(page, buildVersion1Preset('Mosaic'));
  await tapControl(page, 'See how');
  await tapControl(page, 'Next');
  await tapControl(page, 'Next');
  await page.getByLabel('Tracing the piece').waitFor({state: 'hidden'});
  await waitForImage(page);
  await inspectState('trace-zoomed-out', getHeading(page, /^Move 2/));
});

test('12 Moves on white, loading and a failure', async ({
  page,
  inspectState,
}) => {
  await openProject(page, buildProject({moveCount: 12, background: '#ffffff'}));
  await tapControl(page, 'See how');
  await tapControl(page, 'Next');
  await inspectState('trace-white-art', page.getByText('2 of 14'));
  await tapControl(page, 'Close');
  await stallWorkers(page);
  await tapControl(page, 'See how');
  await inspectState('trace-loading', page.getByLabel('Tracing the piece'));
  await failWorkers(page);
  await inspectState('trace-failed', getControl(page, 'Retry').last());
});

test('a failed image', async ({page, inspectState}) => {
  await openProject(page, buildVersion1Preset('Coronet'));
  await failWorkerRequests(page, 'createHistogram');
  await tapControl(page, 'See how');
  await getControl(page, 'Close').waitFor();
  await inspectState('trace-picture-failed', getControl(page, 'Retry').last());
});
