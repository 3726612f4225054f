import {isDeepStrictEqual} from 'node:util';

import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';

import {extractDisc, getMeanBrightness} from '../test/drivers/frame-metrics';
import {decodePng} from '../test/drivers/render-project';
import {correlateFrames} from '../test/reference/correlation';
import {expectSavedProject, openPreset, readSavedProjects} from './support/app';
import {readCanvasFrame} from './support/canvas';
import {importFile, receiveSharedFile} from './support/files';
import {expect, test} from './support/fixtures';
import {getControl, tapControl, typeNumber} from './support/touch';

/** Ends the app, erases all of its storage and starts it again. */
async function reinstallApp(page) {
  const {origin} = new URL(page.url());
  await page.goto('about:blank');
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'all',
  });
  await page.goto('/');
}

async function openEditedPreset(page) {
  await openPreset(page, 'Elliptic Flower');
  await tapControl(page, 'Symmetry');
  await typeNumber(page, 'Symmetry', '3');
}

/** Leaves the Editor, and resolves with the entries of the shared project file. */
async function exitAndShareProject(page) {
  await tapControl(page, 'Save and exit');
  await tapControl(page, 'Actions for Elliptic Flower');
  return unzipSync(await receiveSharedFile(page, 'Share project file'));
}

const readProject = (files) => JSON.parse(strFromU8(files['project.json']));

const readThumbnail = (files) => decodePng(files['thumbnail.png']);

/** Returns the lowest of the correlations of red, green and blue between two `frames`. */
function correlateColors(...frames) {
  const correlations = [0, 1, 2].map((channelIndex) => {
    const [first, second] = frames.map((frame) => ({
      ...frame,
      pixels: frame.pixels.map((value, index) =>
        index % 4 === channelIndex ? value : 0,
      ),
    }));
    return correlateFrames(first, second);
  });
  return Math.min(...correlations);
}

/**
 * Waits until the canvas shows the image in `frame`. A live render has another size and other
 * samples, so it correlates by 0.995 instead of 1. With 5% more zoom it correlates by 0.81.
 */
function expectCanvasImage(page, frame) {
  const expectedDisc = extractDisc(frame);
  return expect(async () => {
    const disc = extractDisc(await readCanvasFrame(page));
    expect(correlateColors(disc, expectedDisc)).toBeGreaterThan(0.98);
    expect(
      getMeanBrightness(disc) / getMeanBrightness(expectedDisc),
    ).toBeCloseTo(1, 1);
  }).toPass({timeout: 60000});
}

test('acceptance 1: a fresh install in airplane mode shows "New piece" and no error', async ({
  page,
  context,
  baseURL,
}) => {
  // The preview's own files stand for the installed app, so they bypass the offline network.
  await context.route(`${baseURL}/**`, async (route) =>
    route.fulfill({response: await route.fetch()}),
  );
  await context.routeWebSocket(/_next/, () => {});
  await context.setOffline(true);

  await page.goto('/');

  await expect(
    getControl(page, 'Shape light by hand', 'heading'),
  ).toBeVisible();
  await expect(getControl(page, 'New piece')).toBeEnabled();
  await expect(page.getByRole('status')).toHaveCount(0);
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
  // The scripts of the workers can still be loading.
  await context.unrouteAll({behavior: 'wait'});
});

test('acceptance 11: a shared project has the same preview and thumbnail in a second, empty install', async ({
  page,
}) => {
  await openEditedPreset(page);
  const sentFiles = await exitAndShareProject(page);
  const sentThumbnail = readThumbnail(sentFiles);
  await reinstallApp(page);

  // Without the sender's thumbnail, the pixels can only come from the project's data.
  await importFile(page, zipSync({...sentFiles, 'thumbnail.png': strToU8('')}));
  await getControl(page, 'Preview of Elliptic Flower', 'img').waitFor();
  await expectCanvasImage(page, sentThumbnail);
  await tapControl(page, 'Save as a new piece');
  const receivedFiles = await exitAndShareProject(page);

  expect(readProject(receivedFiles).id).not.toBe(readProject(sentFiles).id);
  expect(readProject(receivedFiles).symmetry).toBe(3);
  // A failing `toEqual` would print every pixel.
  expect(isDeepStrictEqual(readThumbnail(receivedFiles), sentThumbnail)).toBe(
    true,
  );
});

test('acceptance 12: a corrupt file is refused and creates no project', async ({
  page,
}) => {
  const archive = zipSync({'project.json': strToU8('{"fileVersion": 1}')});
  await page.goto('/');

  await importFile(page, archive.slice(0, 60));

  await expect(
    getControl(page, "This file can't be opened.", 'heading'),
  ).toBeVisible();
  expect(await readSavedProjects(page)).toEqual([]);
});

test('a crash reopens the piece at its last autosave', async ({page}) => {
  await openEditedPreset(page);
  await expectSavedProject(page, {symmetry: 3});

  await page.reload();

  await tapControl(page, 'Symmetry');
  await expect(getControl(page, 'Type Symmetry, 3')).toBeVisible();
});

test('the archive of all pieces restores them in an empty install', async ({
  page,
}) => {
  await page.goto('/?samples=3');
  await tapControl(page, 'Settings');
  const archive = await receiveSharedFile(page, 'Export all pieces');
  await reinstallApp(page);

  await importFile(page, archive);
  await tapControl(page, 'Save 3 pieces');

  await expect(getControl(page, /^(Elliptic|Spiral)/)).toHaveText([
    /^Elliptic Flower/,
    /^Elliptic Bloom/,
    /^Spiral/,
  ]);
});

test('a large library mounts only the tiles near the viewport', async ({
  page,
}) => {
  await page.goto('/?samples=200');
  await getControl(page, 'Search by name', 'textbox').fill('spiral 6');
  await getControl(page, 'Spiral 6').waitFor();

  await getControl(page, 'Search by name', 'textbox').fill('');

  await expect(getControl(page, 'Elliptic Flower')).toBeVisible();
  expect(await getControl(page, /^Actions for/).count()).toBeLessThan(50);
});
