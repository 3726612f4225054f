import {createBend} from '../../lib/engine/bends';
import {createLens} from '../../lib/project/create-project';
import {buildProject} from '../../test/builders/project';
import {buildVersion1Preset} from '../../test/builders/version-1-presets';
import {openProject} from '../support/app';
import {waitForImage} from '../support/canvas';
import {pauseNoticeTimers} from '../support/notices';
import {test} from '../support/states';
import {
  getCenter,
  getControl,
  openTouchSession,
  tapControl,
  tapDisabledControl,
  typeNumber,
} from '../support/touch';

const scrollToCenter = (locator) =>
  locator.evaluate((element) => element.scrollIntoView({block: 'center'}));

test('Moves', async ({page, inspectState}) => {
  await openProject(page, buildVersion1Preset('Orrery'));
  await tapControl(page, 'Moves');
  await tapControl(page, 'Hide Move 3');
  await waitForImage(page);
  await inspectState('moves-sheet', getControl(page, 'Show Move 3'));

  const dispatchTouches = await openTouchSession(page);
  await dispatchTouches('touchStart', [
    await getCenter(getControl(page, /^Move 2,/)),
  ]);
  await inspectState('moves-solo', page.getByText('Shown alone'));
  await dispatchTouches('touchCancel', []);

  await tapControl(page, /^Move 2,/);
  await inspectState('moves-expanded', getControl(page, 'Weight', 'slider'));
  await tapControl(page, /^Type Weight/);
  await inspectState('moves-typed-number', getControl(page, 'Set'));
  await page.getByRole('textbox').fill('11');
  await tapControl(page, 'Set');
  await inspectState(
    'moves-typed-number-invalid',
    page.getByText('Enter a number'),
  );
  await tapControl(page, 'Cancel');
  await tapControl(page, 'x arrow', 'radio');
  await scrollToCenter(getControl(page, 'Fine drag', 'switch'));
  await inspectState('moves-frame-commands', getControl(page, 'Flip x'));
  await tapControl(page, 'Advanced');
  await tapControl(page, 'Edit the frame after the bends', 'switch');
  await inspectState('moves-advanced', getControl(page, 'Opacity', 'slider'));
  await typeNumber(page, 'To Move 1', '0.2');
  await scrollToCenter(getControl(page, 'To Move 1', 'slider'));
  await inspectState('moves-transitions', getControl(page, 'Reset Goes to'));
  await tapControl(page, 'Add linked Move');
  await tapControl(page, /^Move 4,/);
  await scrollToCenter(getControl(page, /^Move 2,/));
  await inspectState('moves-linked', page.getByText('Goes to Move 4'));
});

test('Symmetry and Lens', async ({page, inspectState}) => {
  await openProject(page, buildVersion1Preset('Fern'));
  await tapControl(page, 'Symmetry');
  await inspectState('symmetry-off', getControl(page, 'Mirror', 'switch'));
  await typeNumber(page, 'Symmetry', '6');
  await page.getByText('every copy stays crisp').waitFor();
  await waitForImage(page);
  await inspectState('symmetry-copies', page.getByText('6-fold'));
  await tapControl(page, 'Lens');
  await inspectState('lens-off', page.getByText('like curved glass'));
  await tapControl(page, 'Use the Lens', 'switch');
  await inspectState('lens-on', page.getByText('None yet.'));
  // In landscape the sheet already has its full height.
  const {width, height} = page.viewportSize();
  if (width > height) {
    return;
  }
  await tapControl(page, 'Bends');
  await tapControl(page, 'Make the list taller');
  await inspectState(
    'sheet-expanded',
    getControl(page, 'Make the list shorter'),
  );
});

test('12 Moves on white, and a Lens with a bend', async ({
  page,
  inspectState,
}) => {
  const project = buildProject({
    moveCount: 12,
    background: '#ffffff',
    lens: createLens({bend: createBend('julia')}),
  });
  project.moves[11].bends = ['handkerchief', 'swirl', 'polar', 'split'].map(
    (type) => createBend(type),
  );
  await openProject(page, project);
  await tapControl(page, 'Lens');
  await inspectState('lens-with-bend', getControl(page, 'Lens bend'));
  await tapControl(page, 'Moves');
  await tapControl(page, /^Move 12,/);
  await pauseNoticeTimers(page);
  await tapDisabledControl(page, 'Add Move');
  await inspectState('moves-limit', page.getByText('up to 12 Moves'));
});
