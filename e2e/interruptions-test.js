import {expectSavedProject, openPreset} from './support/app';
import {expect, test} from './support/fixtures';
import {
  getCenter,
  getControl,
  openTouchSession,
  tapControl,
} from './support/touch';

test.use({contextOptions: {reducedMotion: 'reduce'}});

test('an undo that removes the dragged Move ends the drag', async ({page}) => {
  await openPreset(page, 'Blank');
  await tapControl(page, 'Moves');
  await tapControl(page, 'Add Move');
  await expectSavedProject(page, {moves: [{}, {}, {}, {}]});
  const {x, y} = await getCenter(page.getByTestId('handle-origin'));
  const dispatchTouches = await openTouchSession(page);

  await dispatchTouches('touchStart', [{x, y}]);
  await getControl(page, 'Undo').dispatchEvent('click');
  await dispatchTouches('touchMove', [{x: x + 40, y}]);
  await dispatchTouches('touchEnd', []);

  await expectSavedProject(page, {moves: [{c: 0}, {c: -0.433}, {c: 0.433}]});
});

test('the back button closes a dialog before the sheet under it', async ({
  page,
}) => {
  await openPreset(page, 'Spiral');
  await tapControl(page, 'Moves');
  await tapControl(page, /^Move 1,/);
  await tapControl(page, /^Type Weight/);
  await getControl(page, 'Weight', 'dialog').waitFor();

  await page.keyboard.press('Escape');

  await expect(getControl(page, 'Weight', 'dialog')).toBeHidden();
  await expect(getControl(page, 'Add Move')).toBeInViewport();
});

test('the back button leaves a screen that has no handler of its own', async ({
  page,
}) => {
  await openPreset(page, 'Spiral');
  await tapControl(page, 'Render');
  await getControl(page, 'Render image').waitFor();

  await page.keyboard.press('Escape');

  await expect(getControl(page, 'Save and exit')).toBeVisible();
});
