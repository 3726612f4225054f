import {openPreset} from './support/app';
import {expect, test} from './support/fixtures';
import {
  chooseSmallSize,
  countOutputFiles,
  readPng,
  tapForDownload,
} from './support/output';
import {dragPointers, getCenter, getControl, tapControl} from './support/touch';

async function openRenderScreen(page, {presetName = 'Spiral', query} = {}) {
  await openPreset(page, presetName, query);
  await tapControl(page, 'Render');
  await tapControl(page, /^Draft/, 'radio');
}

test('acceptance 9: the share sheet offers a 1080×1080 PNG', async ({page}) => {
  await openRenderScreen(page);
  await tapControl(page, 'Square', 'radio');
  await tapControl(page, 'Render image');

  const download = await tapForDownload(page, 'Share');

  expect(download.suggestedFilename()).toBe('Spiral.png');
  const {width, height} = await readPng(download);
  expect([width, height]).toEqual([1080, 1080]);
});

test('dragging the preview down empties the top of the export', async ({
  page,
}) => {
  await openRenderScreen(page, {presetName: 'Blank'});
  await chooseSmallSize(page);
  const preview = page.getByTestId('crop-preview');
  const from = await getCenter(preview);
  const {height} = await preview.boundingBox();

  await dragPointers(page, {from, to: {x: from.x, y: from.y + height / 2}});
  await tapControl(page, 'Render image');

  const {data} = await readPng(await tapForDownload(page, 'Share'));
  const firstNonzeroIndex = data.findIndex(
    (value, index) => index % 4 < 3 && value > 0,
  );
  expect(firstNonzeroIndex).toBeGreaterThan(data.length / 2);
});

test('Cancel stops a large render and leaves no file', async ({page}) => {
  await openRenderScreen(page);
  await tapControl(page, '4K', 'radio');
  await tapControl(page, /^Best/, 'radio');
  await tapControl(page, 'Render image');

  await tapControl(page, 'Cancel');

  await expect(getControl(page, 'Render image')).toBeVisible();
  await expect.poll(() => countOutputFiles(page)).toBe(0);
});

test('the back button asks before it stops a render', async ({page}) => {
  await openRenderScreen(page);
  await tapControl(page, '4K', 'radio');
  await tapControl(page, /^Best/, 'radio');
  await tapControl(page, 'Render image');
  await getControl(page, 'Cancel').waitFor();

  await tapControl(page, 'Back');

  await expect(getControl(page, 'Stop rendering?', 'dialog')).toBeVisible();
});

test('a full disk gives "Not enough space"', async ({page}) => {
  await openRenderScreen(page, {query: '?capacity=1000000'});

  await tapControl(page, 'Render image');

  await expect(getControl(page, 'Not enough space', 'heading')).toBeVisible();
});

test('a failed worker ends the render with Retry', async ({page}) => {
  await openRenderScreen(page, {query: '?worker=failing'});

  await tapControl(page, 'Render image');

  await expect(page.getByText('The render didn’t finish')).toBeVisible();
  await expect(getControl(page, 'Retry')).toBeVisible();
});

test('a denied photo permission offers the share sheet', async ({page}) => {
  await openRenderScreen(page, {query: '?photos=denied'});
  await chooseSmallSize(page);
  await tapControl(page, 'Render image');
  await tapControl(page, 'Save to Photos');

  const download = await tapForDownload(page, 'Share instead');

  expect(download.suggestedFilename()).toBe('Spiral.png');
});

test('Wallpaper is hidden where it is unsupported', async ({page}) => {
  await openRenderScreen(page, {query: '?wallpaper=unsupported'});

  await expect(
    getControl(page, 'Make', 'radiogroup').getByRole('radio'),
  ).toHaveText(['Image', 'Time-lapse', 'Animate']);
});
