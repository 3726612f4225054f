import {readFile} from 'node:fs/promises';

import {AxeBuilder} from '@axe-core/playwright';
import {test as testAllowingErrors} from '@playwright/test';

import {openPreset} from './support/app';
import {importFile, receiveSharedFile} from './support/files';
import {expect, test} from './support/fixtures';
import {chooseSmallSize} from './support/output';
import {
  getControl,
  tapControl,
  typeNumber,
  waitForTouchInput,
} from './support/touch';

// Colors are measured, so nothing may be fading in.
test.use({contextOptions: {reducedMotion: 'reduce'}});

/** Waits for the control that identifies a state, then expects no serious or critical violation. */
async function expectAccessible(page, name, role) {
  await getControl(page, name, role).waitFor();
  await waitForTouchInput(page);
  const {violations} = await new AxeBuilder({page}).analyze();
  const findings = violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
  expect.soft(findings, `the state that shows ${name}`).toEqual([]);
}

test('the empty Menu and the preset picker', async ({page}) => {
  await page.goto('/');
  await expectAccessible(page, 'Import a project file');
  await tapControl(page, 'New piece');
  await expectAccessible(page, 'Blank');
});

test('the Menu with pieces, its action sheet and a confirmation', async ({
  page,
}) => {
  await page.goto('/?samples=12');
  await expectAccessible(page, 'Search by name', 'textbox');
  await tapControl(page, 'Actions for Spiral');
  await expectAccessible(page, 'Duplicate');
  await tapControl(page, 'Delete');
  await expectAccessible(page, 'Delete “Spiral”?', 'dialog');
});

test('Settings and Licenses', async ({page}) => {
  await page.goto('/');
  await tapControl(page, 'Settings');
  await expectAccessible(page, 'Export all pieces');
  await tapControl(page, 'Licenses');
  await expectAccessible(page, 'Licenses', 'heading');
  await tapControl(page, 'Fraunces');
  await expectAccessible(page, 'Fraunces', 'heading');
});

test('Import of one piece, of a pack and of a corrupt file', async ({page}) => {
  await page.goto('/?samples=1');
  await tapControl(page, /^Actions for/);
  await importFile(page, await receiveSharedFile(page, 'Share project file'));
  await expectAccessible(page, 'Save as a new piece');
  await tapControl(page, 'Back');
  await importFile(
    page,
    await readFile('test/fixtures/apophysis-pack.flame'),
    'pack.flame',
  );
  await expectAccessible(page, 'Select all');
  await tapControl(page, 'Preview Lantern');
  await expectAccessible(page, 'Lantern', 'heading');
  await page.keyboard.press('Escape');
  await tapControl(page, 'Back');
  await importFile(page, [1, 2, 3]);
  await expectAccessible(page, "This file can't be opened.", 'heading');
});

test('the Editor and its sheets', async ({page}) => {
  await openPreset(page, 'Elliptic Flower');
  await expectAccessible(page, 'Next tip');
  await tapControl(page, 'Moves');
  await tapControl(page, 'Advanced');
  await expectAccessible(page, 'Opacity', 'slider');
  await tapControl(page, 'Bends');
  await tapControl(page, 'Elliptic');
  await expectAccessible(page, 'Amount', 'slider');
  await tapControl(page, 'Search bends');
  await expectAccessible(page, 'Close search');
  await tapControl(page, 'Color');
  await tapControl(page, 'Custom background');
  await expectAccessible(page, 'Hue', 'slider');
  await tapControl(page, 'Symmetry');
  await expectAccessible(page, 'Mirror', 'switch');
  await tapControl(page, 'Lens');
  await tapControl(page, 'Use the Lens', 'switch');
  await expectAccessible(page, 'Lens bend');
});

test('the camera sheet, an empty canvas and an input dialog with an error', async ({
  page,
}) => {
  await openPreset(page, 'Elliptic Flower');
  await tapControl(page, 'More');
  await expectAccessible(page, 'Save a copy');
  await tapControl(page, 'Zoom and position');
  await typeNumber(page, 'Left–right', '900');
  await expectAccessible(page, 'Fit the picture');
  await typeNumber(page, 'Zoom', '900');
  await expectAccessible(page, 'Zoom', 'dialog');
});

test('the Palette and its library', async ({page}) => {
  await openPreset(page, 'Elliptic Flower');
  await tapControl(page, 'Color');
  await tapControl(page, 'Palette');
  await tapControl(page, 'Add stop');
  await expectAccessible(page, 'Position', 'slider');
  await tapControl(page, 'Library');
  await expectAccessible(page, 'Save this palette');
});

test('See how and Explore', async ({page}) => {
  await openPreset(page, 'Elliptic Flower');
  await tapControl(page, 'See how');
  await expectAccessible(page, 'Play');
  await tapControl(page, 'Close');
  await tapControl(page, 'Explore');
  await expectAccessible(page, 'Variation 8');
});

test('Render, its custom size dialog and Animate', async ({page}) => {
  await openPreset(page, 'Spiral');
  await tapControl(page, 'Render');
  await expectAccessible(page, 'Render image');
  await tapControl(page, 'Custom', 'radio');
  await expectAccessible(page, 'Width', 'textbox');
  await tapControl(page, 'Cancel');
  await tapControl(page, 'Animate', 'radio');
  await expectAccessible(page, 'Spin');
  await tapControl(page, 'Add change');
  await expectAccessible(page, 'Start', 'slider');
  await tapControl(page, /^What changes/);
  await expectAccessible(page, 'What changes', 'dialog');
});

test('a running render, its result and the photo permission prompt', async ({
  page,
}) => {
  await openPreset(page, 'Spiral', '?photos=denied');
  await tapControl(page, 'Render');
  await tapControl(page, '4K', 'radio');
  await tapControl(page, /^Best/, 'radio');
  await tapControl(page, 'Render image');
  await expectAccessible(page, 'Cancel');
  await tapControl(page, 'Cancel');
  await chooseSmallSize(page);
  await tapControl(page, 'Render image');
  await expectAccessible(page, 'Share');
  await tapControl(page, 'Save to Photos');
  await expectAccessible(page, 'Share instead');
});

test('a failed live picture and a failed render', async ({page}) => {
  await openPreset(page, 'Spiral', '?worker=failing');
  await expectAccessible(page, 'Retry');
  await tapControl(page, 'Render');
  await tapControl(page, 'Render image');
  await expectAccessible(page, 'The render didn’t finish', 'heading');
});

testAllowingErrors('the screen after an unexpected error', async ({page}) => {
  await page.goto('/');
  await getControl(page, 'Settings').waitFor();
  // React throws when Settings renders an object as text.
  await page.evaluate(() => {
    window.services.deviceCapabilities.appVersion = {};
  });
  await tapControl(page, 'Settings');
  await expectAccessible(page, 'Back to my pieces');
});
