import {expectSavedProject, openPreset} from './support/app';
import {expect, test} from './support/fixtures';
import {
  getCenter,
  getControl,
  openTouchSession,
  tapControl,
  waitForTouchInput,
} from './support/touch';

test.use({contextOptions: {reducedMotion: 'reduce'}});

test('a double tap on Render does not start a render', async ({page}) => {
  await page.clock.install();
  await openPreset(page, 'Spiral');
  await waitForTouchInput(page);
  const {x, y} = await getCenter(getControl(page, 'Render'));
  // With the clock paused, no time passes between the two taps.
  await page.clock.pauseAt(Date.now() + 60000);

  await page.touchscreen.tap(x, y);
  await getControl(page, 'Render image').waitFor();
  await page.touchscreen.tap(x, y);

  await page.clock.resume();
  await waitForTouchInput(page);
  await expect(getControl(page, 'Render image')).toBeVisible();
});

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
  await tapControl(page, /^Type Weight/);
  await getControl(page, 'Weight', 'dialog').waitFor();

  await page.keyboard.press('Escape');

  await expect(getControl(page, 'Weight', 'dialog')).toBeHidden();
  await expect(getControl(page, 'Add Move')).toBeInViewport();
});
