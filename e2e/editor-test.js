import {renderFrameSync} from '../lib/engine/frame-render';
import {sizes} from '../lib/theme';
import {extractDisc} from '../test/drivers/frame-metrics';
import {correlateFrames} from '../test/reference/correlation';
import {expectSavedProject, openPreset} from './support/app';
import {
  getLiveCanvas,
  readCanvasFrame,
  waitForConvergence,
} from './support/canvas';
import {expect, test} from './support/fixtures';
import {
  dragHandle,
  dragPointers,
  getCenter,
  getControl,
  openTouchSession,
  tapControl,
  typeNumber,
} from './support/touch';

const getOriginCenter = (page) => getCenter(page.getByTestId('handle-origin'));

const dragOrigin = (page) => dragHandle(page, 'handle-origin', {x: 70, y: -50});

async function waitForFullResolution(page) {
  await expect(getLiveCanvas(page)).toHaveAttribute('width', '390');
  return readCanvasFrame(page);
}

const pollSimilarity = (page, frame) =>
  expect.poll(async () => correlateFrames(frame, await readCanvasFrame(page)));

/** Runs in the page. Keeps the request that creates the live view's histogram. */
function recordFirstHistogram() {
  const {postMessage} = Worker.prototype;
  Worker.prototype.postMessage = function recordRequest(request) {
    if (request.type === 'createHistogram' && request.band.viewport) {
      window.histogramRequest ??= request;
    }
    postMessage.call(this, request);
  };
}

test('acceptance 2: a preset opens in the Editor and sharpens', async ({
  page,
}) => {
  await page.addInitScript(recordFirstHistogram);
  await openPreset(page, 'Elliptic Flower');
  const earlyFrame = await waitForFullResolution(page);

  await waitForConvergence(page);

  // The difference from a long, independent render counts both noise and blur.
  const {project, band} = await page.evaluate(() => window.histogramRequest);
  const {frame: reference} = renderFrameSync(project, {
    ...band,
    sampleCount: 60e6,
    seed: 1,
  });
  const measureError = ({pixels}) =>
    pixels.reduce(
      (sum, value, index) => sum + Math.abs(value - reference.pixels[index]),
      0,
    );
  expect(measureError(await readCanvasFrame(page))).toBeLessThan(
    0.9 * measureError(earlyFrame),
  );
});

test.describe('acceptance 3: dragging the origin of a Move', () => {
  test.beforeEach(({page}) => openPreset(page, 'Elliptic Flower'));

  test('keeps the handle under the pointer', async ({page}) => {
    const pointerPosition = await dragOrigin(page);

    await expect
      .poll(() => getOriginCenter(page))
      .toEqual({
        x: expect.closeTo(pointerPosition.x, 0),
        y: expect.closeTo(pointerPosition.y, 0),
      });
  });

  test('changes the image until Undo restores it', async ({page}) => {
    const originalFrame = await waitForFullResolution(page);
    await dragOrigin(page);
    await pollSimilarity(page, originalFrame).toBeLessThan(0.9);

    await tapControl(page, 'Undo');

    await pollSimilarity(page, originalFrame).toBeGreaterThan(0.99);
  });
});

test('two pointers rotate and scale the selected frame', async ({page}) => {
  await openPreset(page, 'Blank');

  await dragPointers(
    page,
    {from: {x: 160, y: 520}, to: {x: 200, y: 460}},
    {from: {x: 240, y: 520}, to: {x: 200, y: 580}},
  );

  await expectSavedProject(page, {
    moves: [{a: expect.closeTo(0), d: expect.closeTo(0.75)}, {}, {}],
  });
});

test('a pinch in View mode zooms the camera', async ({page}) => {
  await openPreset(page, 'Blank');
  await tapControl(page, 'View', 'radio');

  await dragPointers(
    page,
    {from: {x: 160, y: 400}, to: {x: 120, y: 400}},
    {from: {x: 240, y: 400}, to: {x: 280, y: 400}},
  );

  await expectSavedProject(page, {camera: {zoom: expect.closeTo(2 * 0.85)}});
});

test('acceptance 4: a tap opens the panel of a bend, and a second tap closes it', async ({
  page,
}) => {
  const description = page.getByText('Bends the picture around two points');
  await openPreset(page, 'Elliptic Flower');
  await tapControl(page, 'Bends');
  await tapControl(page, 'Elliptic');
  await expect(description).toBeInViewport();

  await tapControl(page, 'Elliptic');

  await expect(description).toBeHidden();
});

test('acceptance 5: splitX is saved', async ({page}) => {
  await openPreset(page, 'Elliptic Flower');
  await tapControl(page, 'Bends');
  await tapControl(page, 'Split');
  await tapControl(page, 'Add Split');

  await typeNumber(page, 'Split x', '2');

  await expectSavedProject(page, {
    moves: [
      {bends: [{type: 'elliptic'}, {type: 'split', params: {splitX: 2}}]},
      {},
    ],
  });
});

test.describe('dragging the amount of an unused bend', () => {
  test.use({contextOptions: {reducedMotion: 'reduce'}});

  test.beforeEach(async ({page}) => {
    await openPreset(page, 'Blank');
    await tapControl(page, 'Bends');
    await tapControl(page, 'Swirl');
    const from = await getCenter(getControl(page, 'Amount', 'slider'));
    await dragPointers(page, {from, to: {x: 380, y: from.y}});
  });

  test('adds the bend in the same gesture', async ({page}) => {
    await expectSavedProject(page, {
      moves: [{bends: [{type: 'swirl', amount: 2}]}, {}, {}],
    });
  });

  test('is one undo step', async ({page}) => {
    await tapControl(page, 'Undo');

    await expect(getControl(page, 'Add Swirl')).toBeVisible();
  });
});

test('holding a Move shows only its part, until the pointer lifts', async ({
  page,
}) => {
  await openPreset(page, 'Blank');
  await tapControl(page, 'Moves');
  await waitForConvergence(page);
  const wholeFrame = await readCanvasFrame(page);
  const dispatchTouches = await openTouchSession(page);

  await dispatchTouches('touchStart', [
    await getCenter(getControl(page, /^Move 1,/)),
  ]);
  await pollSimilarity(page, wholeFrame).toBeLessThan(0.9);
  await dispatchTouches('touchEnd', []);

  await pollSimilarity(page, wholeFrame).toBeGreaterThan(0.99);
});

test('acceptance 6: at symmetry 6 the image equals itself turned by 60°', async ({
  page,
}) => {
  await openPreset(page, 'Elliptic Flower');
  await tapControl(page, 'Symmetry');

  await typeNumber(page, 'Symmetry', '6');

  await waitForConvergence(page);
  const frame = await readCanvasFrame(page);
  // The image is centered between the header and the toolbar.
  const header = await getControl(page, 'More').boundingBox();
  const toolbar = await getControl(page, 'Fit').boundingBox();
  const centerY =
    (header.y + (header.height + sizes.header) / 2 + toolbar.y) / 2;
  const correlateRotated = (degrees) =>
    correlateFrames(
      extractDisc(frame, {centerY}),
      extractDisc(frame, {centerY, degrees}),
      96,
    );
  expect(correlateRotated(60)).toBeGreaterThan(0.98);
  expect(correlateRotated(45)).toBeLessThan(0.9);
});

test('acceptance 7: the step survives a relaunch', async ({page}) => {
  await openPreset(page, 'Elliptic Flower');
  await tapControl(page, 'Moves');
  await tapControl(page, '0.1', 'radio');

  await page.reload();

  await tapControl(page, 'Moves');
  await expect(getControl(page, '0.1', 'radio')).toBeChecked();
});

test('acceptance 8: recoloring the stop at 0 changes the start of the gradient', async ({
  page,
}) => {
  await openPreset(page, 'Elliptic Flower');
  await tapControl(page, 'Color');
  await tapControl(page, 'Edit palette');
  await tapControl(page, 'Start stop', 'radio');
  const from = await getCenter(getControl(page, 'Lightness', 'slider'));

  await dragPointers(page, {from, to: {x: 389, y: from.y}});

  await expect(
    page.getByTestId('stop-bar').locator('stop').first(),
  ).toHaveAttribute('stop-color', '#ffffff');
});

test('a slider in a sheet follows a drag', async ({page}) => {
  await openPreset(page, 'Spiral');
  await tapControl(page, 'Symmetry');
  await tapControl(page, 'Symmetry', 'slider');
  const from = await getCenter(getControl(page, 'Symmetry', 'slider'));

  await dragPointers(page, {from, to: {x: 380, y: from.y + 12}});

  await expectSavedProject(page, {symmetry: 12});
});

test('the back button closes the open sheet before it leaves the Editor', async ({
  page,
}) => {
  await openPreset(page, 'Spiral');
  await tapControl(page, 'Moves');

  await page.keyboard.press('Escape');

  await expect(getControl(page, 'Moves')).toHaveAttribute(
    'aria-expanded',
    'false',
  );
});
