import {readFile} from 'node:fs/promises';

import {expectSavedProject, openPreset, readSavedProjects} from './support/app';
import {importFile} from './support/files';
import {expect, test} from './support/fixtures';
import {
  getCenter,
  getControl,
  tapControl,
  waitForTouchInput,
} from './support/touch';

test.use({contextOptions: {reducedMotion: 'reduce'}});

test.beforeEach(({page}) => page.clock.install());

/** Taps twice at the center of the button `name`, with the clock paused between the taps. */
async function doubleTapControl(page, name) {
  const control = getControl(page, name);
  await control.tap({trial: true});
  await waitForTouchInput(page);
  const {x, y} = await getCenter(control);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60000);
  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
  await waitForTouchInput(page);
}

test('a double tap on Render does not start a render', async ({page}) => {
  await openPreset(page, 'Spiral');

  await doubleTapControl(page, 'Render');

  await expect(getControl(page, 'Render image')).toBeVisible();
});

test('a double tap on Duplicate opens no project under the sheet', async ({
  page,
}) => {
  await page.goto('/?samples=6');
  await getControl(page, /^Actions for/)
    .first()
    .tap();

  await doubleTapControl(page, 'Duplicate');

  await expect.poll(() => readSavedProjects(page)).toHaveLength(7);
  await expect(getControl(page, 'New piece')).toBeVisible();
});

test('a double tap on "Select this piece" stays in the pack', async ({
  page,
}) => {
  await page.goto('/');
  await importFile(page, await readFile('test/fixtures/apophysis-pack.flame'));
  await tapControl(page, 'Preview Lantern');

  await doubleTapControl(page, 'Select this piece');

  await expect(getControl(page, 'Save 1 piece')).toBeVisible();
  expect(await readSavedProjects(page)).toEqual([]);
});

test('a double tap on a stepper takes two steps', async ({page}) => {
  await openPreset(page, 'Blank');
  await tapControl(page, 'Symmetry');

  await doubleTapControl(page, 'Increase Symmetry');

  await expectSavedProject(page, {symmetry: 3});
});
