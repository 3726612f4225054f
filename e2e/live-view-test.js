import {openPreset} from './support/app';
import {waitForImage} from './support/canvas';
import {expect, test} from './support/fixtures';
import {dragPointers, getControl, tapControl} from './support/touch';

const getRetainedCanvas = (page) =>
  page.getByTestId('retained-image').locator('canvas');

/** Runs in the page. Keeps every later frame from arriving. */
function dropWorkerRequests() {
  Worker.prototype.postMessage = () => {};
}

test.describe('without a new frame', () => {
  test.beforeEach(async ({page}) => {
    await openPreset(page, 'Elliptic Flower');
    await waitForImage(page);
    await page.evaluate(dropWorkerRequests);
  });

  test('the image follows a pinch', async ({page}) => {
    await tapControl(page, 'View', 'radio');

    await dragPointers(
      page,
      {from: {x: 150, y: 300}, to: {x: 120, y: 330}},
      {from: {x: 250, y: 300}, to: {x: 320, y: 330}},
    );

    // The point (200, 300) moves to (220, 330), at twice the scale.
    await expect
      .poll(() => getRetainedCanvas(page).boundingBox())
      .toEqual({
        x: expect.closeTo(-180, 0),
        y: expect.closeTo(-270, 0),
        width: expect.closeTo(780, 0),
        height: expect.closeTo(1688, 0),
      });
  });

  test('the image makes room for a sheet', async ({page}) => {
    await tapControl(page, 'Symmetry');

    await expect
      .poll(async () => (await getRetainedCanvas(page).boundingBox())?.y)
      .toBeLessThan(-30);
  });
});

test('closed sheets leave no nodes behind', async ({page}) => {
  const session = await page.context().newCDPSession(page);
  async function countNodesAfterOpenings(openingCount) {
    for (let index = 0; index < openingCount; index++) {
      await tapControl(page, 'Symmetry');
      await expect(getControl(page, 'Mirror', 'switch')).toBeVisible();
      await page.keyboard.press('Escape');
      await expect(getControl(page, 'Mirror', 'switch')).toHaveCount(0);
    }
    await session.send('HeapProfiler.collectGarbage');
    return (await session.send('Memory.getDOMCounters')).nodes;
  }
  await openPreset(page, 'Blank');
  const initialNodeCount = await countNodesAfterOpenings(3);

  const nodeCount = await countNodesAfterOpenings(10);

  expect(nodeCount).toBeLessThan(1.25 * initialNodeCount);
});
