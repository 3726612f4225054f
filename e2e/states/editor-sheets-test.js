import {createBend} from '../../lib/engine/bends';
import {createLens} from '../../lib/project/create-project';
import {buildProject} from '../../test/builders/project';
import {openProject} from '../support/app';
import {pauseNoticeTimers} from '../support/notices';
import {copyPreset} from '../support/projects';
import {test} from '../support/states';
import {
  getCenter,
  getControl,
  openTouchSession,
  tapControl,
  tapDisabledControl,
} from '../support/touch';

const searchBends = (page, query) =>
  getControl(page, 'Search bends', 'textbox').fill(query);

test('Moves and Bends', async ({page, inspectState}) => {
  await openProject(page, copyPreset('Elliptic Flower'));
  await tapControl(page, 'Moves');
  await inspectState('moves-sheet', getControl(page, 'Weight', 'slider'));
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
  await getControl(page, 'Snap arrows', 'switch').scrollIntoViewIfNeeded();
  await inspectState('moves-frame-commands', getControl(page, 'Flip x'));
  await tapControl(page, 'Advanced');
  await tapControl(page, 'Edit the frame after the bends', 'switch');
  await inspectState('moves-advanced', getControl(page, 'Opacity', 'slider'));

  await tapControl(page, 'Bends');
  await inspectState('bends-list', getControl(page, 'Elliptic'));
  await tapControl(page, 'Elliptic');
  await inspectState('bends-in-use', getControl(page, 'Remove Elliptic'));
  await tapControl(page, 'Search bends');
  await searchBends(page, 'zebra');
  await inspectState('bends-search-empty', page.getByText('No bend matches'));
  await searchBends(page, 'split');
  await inspectState('bends-search', getControl(page, 'Gap'));
  await tapControl(page, 'Split');
  await inspectState('bends-unused', getControl(page, 'Add Split'));
});

test('a held Move', async ({page, inspectState}) => {
  await openProject(page, copyPreset('Elliptic Flower'));
  await tapControl(page, 'Moves');
  await tapControl(page, /^Move 2/, 'radio');
  const chipCenter = await getCenter(getControl(page, /^Move 2/, 'radio'));
  const dispatchTouches = await openTouchSession(page);
  await page.getByText('Saved', {exact: true}).waitFor();
  await dispatchTouches('touchStart', [chipCenter]);
  await inspectState('moves-solo', page.getByText('Sharpening…'));
});

test('Color, Symmetry and Lens', async ({page, inspectState}) => {
  await openProject(page, copyPreset('Elliptic Bloom'));
  await tapControl(page, 'Color');
  await inspectState('color-sheet', getControl(page, 'Palette'));
  await tapControl(page, 'Midnight', 'radio');
  await inspectState('color-background', getControl(page, 'Custom background'));
  await tapControl(page, 'Custom background');
  await inspectState(
    'color-custom-background',
    getControl(page, 'Hue', 'slider'),
  );
  await tapControl(page, 'Symmetry');
  await inspectState('symmetry-woven', getControl(page, 'Mirror', 'switch'));
  await tapControl(page, 'Copies', 'radio');
  await tapControl(page, 'Mirror', 'switch');
  await inspectState(
    'symmetry-copies',
    page.getByText('every copy stays crisp'),
  );
  await tapControl(page, 'Lens');
  await inspectState('lens-off', page.getByText('like curved glass'));
  await tapControl(page, 'Use the Lens', 'switch');
  await inspectState('lens-on', page.getByText('None yet.'));
});

test('12 Moves, 4 bends and a Lens with a bend', async ({
  page,
  inspectState,
}) => {
  const project = buildProject({
    moveCount: 12,
    lens: createLens({bend: createBend('julia')}),
  });
  project.moves[11].bends = ['linear', 'swirl', 'polar', 'split'].map((type) =>
    createBend(type),
  );
  await openProject(page, project);
  await tapControl(page, 'Lens');
  await inspectState('lens-with-bend', getControl(page, 'Lens bend'));
  await tapControl(page, 'Lens bend');
  await inspectState('bends-of-lens', page.getByText('1 of 1'));
  await tapControl(page, 'Search bends');
  await searchBends(page, 'noise');
  await tapControl(page, 'Noise');
  await pauseNoticeTimers(page);
  await tapDisabledControl(page, 'Add Noise');
  await inspectState(
    'bends-refused-by-lens',
    page.getByText('would erase the picture'),
  );
  await tapControl(page, 'Moves');
  await tapControl(page, /^Move 12/, 'radio');
  await tapDisabledControl(page, 'Add Move');
  await inspectState('moves-limit', page.getByText('up to 12 Moves'));
  await tapControl(page, 'Bends');
  await tapControl(page, 'Spherical');
  await tapDisabledControl(page, 'Add Spherical');
  await inspectState('bends-limit', page.getByText('up to 4 bends'));
});
