import {openPreset} from './support/app';
import {expect, test} from './support/fixtures';
import {tapForDownload} from './support/output';
import {getControl, tapControl, typeNumber} from './support/touch';

/** Opens Animate with the quickest export settings: 1 s at 15 fps, 480×480. */
async function openAnimateScreen(page, query) {
  await openPreset(page, 'Elliptic Flower', query);
  await tapControl(page, 'Render');
  await tapControl(page, 'Animate', 'radio');
  await typeNumber(page, 'Length', '1');
  for (const name of ['15 fps', /^Small/, /^Draft/]) {
    await tapControl(page, name, 'radio');
  }
}

async function exportGif(page) {
  await openAnimateScreen(page);
  await tapControl(page, 'GIF', 'radio');
  await tapControl(page, 'Orbit');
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

  await tapControl(page, 'Spin');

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

test('an interrupted encoder is explained, with Retry', async ({page}) => {
  await openAnimateScreen(page, '?encoder=ENCODER_INTERRUPTED');
  await tapControl(page, 'Spin');

  await tapControl(page, 'Export clip');

  await expect(page.getByText('The video was interrupted')).toBeVisible();
  await expect(getControl(page, 'Retry')).toBeVisible();
});
