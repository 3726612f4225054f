import {openPreset} from '../support/app';
import {test} from '../support/states';
import {getControl, tapControl, typeNumber} from '../support/touch';

test('the Editor and its sheets', async ({page, inspectState}) => {
  await openPreset(page, 'Elliptic Flower');
  await inspectState('next-tip', getControl(page, 'Next tip'));
  await tapControl(page, 'Moves');
  await tapControl(page, 'Advanced');
  await inspectState('opacity', getControl(page, 'Opacity', 'slider'));
  await tapControl(page, 'Bends');
  await tapControl(page, 'Elliptic');
  await inspectState('amount', getControl(page, 'Amount', 'slider'));
  await tapControl(page, 'Search bends');
  await inspectState('close-search', getControl(page, 'Close search'));
  await tapControl(page, 'Close search');
  await tapControl(page, 'Color');
  await tapControl(page, 'Custom background');
  await inspectState('hue', getControl(page, 'Hue', 'slider'));
  await tapControl(page, 'Symmetry');
  await inspectState('mirror', getControl(page, 'Mirror', 'switch'));
  await tapControl(page, 'Lens');
  await tapControl(page, 'Use the Lens', 'switch');
  await inspectState('lens-bend', getControl(page, 'Lens bend'));
});

test('the camera sheet, an empty canvas and an input dialog with an error', async ({
  page,
  inspectState,
}) => {
  await openPreset(page, 'Elliptic Flower');
  await tapControl(page, 'More');
  await inspectState('save-a-copy', getControl(page, 'Save a copy'));
  await tapControl(page, 'Zoom and position');
  await typeNumber(page, 'Left–right', '900');
  await inspectState('fit-the-picture', getControl(page, 'Fit the picture'));
  await typeNumber(page, 'Zoom', '900');
  await inspectState('zoom', getControl(page, 'Zoom', 'dialog'));
});

test('the Palette and its library', async ({page, inspectState}) => {
  await openPreset(page, 'Elliptic Flower');
  await tapControl(page, 'Color');
  await tapControl(page, 'Palette');
  await tapControl(page, 'Add stop');
  await inspectState('position', getControl(page, 'Position', 'slider'));
  await tapControl(page, 'Library');
  await inspectState(
    'save-this-palette',
    getControl(page, 'Save this palette'),
  );
});

test('See how and Explore', async ({page, inspectState}) => {
  await openPreset(page, 'Elliptic Flower');
  await tapControl(page, 'See how');
  await inspectState('play', getControl(page, 'Play'));
  await tapControl(page, 'Close');
  await tapControl(page, 'Explore');
  await inspectState('variation-8', getControl(page, 'Variation 8'));
});
