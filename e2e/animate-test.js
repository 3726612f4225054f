import {openPreset} from './support/app';
import {expect, test} from './support/fixtures';
import {countOutputFiles, tapForDownload} from './support/output';
import {getControl, tapControl, typeNumber} from './support/touch';

/** Opens Animate with the quickest export settings: 1 s at 15 fps, 480×480. */
async function openAnimateScreen(page, {query, format = 'MP4'} = {}) {
  await openPreset(page, 'Elliptic Flower', query);
  await tapControl(page, 'Render');
  await tapControl(page, 'Animate', 'radio');
  await tapControl(page, 'Clip settings');
  await typeNumber(page, 'Length', '1');
  for (const name of ['15 fps', /^Small/, 'Draft', format]) {
    await tapControl(page, name, 'radio');
  }
  await tapControl(page, 'Clip settings');
}

async function exportGif(page) {
  await openAnimateScreen(page, {format: 'GIF'});
  await tapControl(page, 'Dive in', 'checkbox');
  await tapControl(page, 'Export clip');
}

function readVideoState(page) {
  return page
    .locator('video')
    .filter({visible: true})
    .evaluate((video) => ({
      width: video.videoWidth,
      durationSec: video.duration,
      hasPlayed: video.currentTime > 0,
    }));
}

test('acceptance 10: seven changes disable the add button and export a playable MP4', async ({
  page,
}) => {
  await openAnimateScreen(page);

  for (let count = 0; count < 7; count++) {
    await tapControl(page, 'Add change');
  }
  await expect(getControl(page, 'Add change')).toBeDisabled();
  await tapControl(page, 'Export clip');
  const download = await tapForDownload(page, 'Share');

  expect(download.suggestedFilename()).toBe('Elliptic Flower.mp4');
  await expect
    .poll(() => readVideoState(page))
    .toEqual({width: 480, durationSec: 1, hasPlayed: true});
});

test('a starter plays as a preview loop', async ({page}) => {
  await openAnimateScreen(page);

  await tapControl(page, 'Turn', 'checkbox');

  await expect
    .poll(() => readVideoState(page))
    .toMatchObject({durationSec: 1, hasPlayed: true});
});

test('a GIF is shown and shared', async ({page}) => {
  await exportGif(page);

  const download = await tapForDownload(page, 'Share');

  expect(download.suggestedFilename()).toBe('Elliptic Flower.gif');
  await expect(page.getByAltText('Finished clip')).toHaveJSProperty(
    'naturalWidth',
    480,
  );
});

test('Pause stops a finished GIF', async ({page}) => {
  await exportGif(page);
  await page.getByAltText('Finished clip').waitFor({state: 'attached'});

  await tapControl(page, 'Pause');

  await expect(page.getByAltText('Finished clip')).not.toBeAttached();
});

test('a discarded GIF leaves no file', async ({page}) => {
  await exportGif(page);

  await tapControl(page, 'Done');
  await tapControl(page, 'Discard');

  await expect.poll(() => countOutputFiles(page)).toBe(0);
});

test('an interrupted encoder is explained, with Retry', async ({page}) => {
  await openAnimateScreen(page, {query: '?encoder=ENCODER_INTERRUPTED'});
  await tapControl(page, 'Turn', 'checkbox');

  await tapControl(page, 'Export clip');

  await expect(page.getByText('The video was interrupted')).toBeVisible();
  await expect(getControl(page, 'Retry')).toBeVisible();
});
