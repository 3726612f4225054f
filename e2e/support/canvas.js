import {decodePng} from '../../test/drivers/render-project';
import {expect} from './fixtures';

/** Finds the canvas that shows the visible live view's latest frame. */
export const getLiveCanvas = (page) =>
  page.getByTestId('current-image').locator('canvas').filter({visible: true});

/** Resolves with the `Frame` that the visible canvas shows. */
export async function readCanvasFrame(page) {
  const canvas = getLiveCanvas(page);
  const dataUrl = await canvas.evaluate((element) => element.toDataURL());
  return decodePng(Buffer.from(dataUrl.split(',')[1], 'base64'));
}

/** Waits until the Editor's image has converged and its project is saved. */
export async function waitForConvergence(page) {
  await page.getByText('Sharpening…').waitFor();
  await page.getByText('Saved', {exact: true}).waitFor({timeout: 120000});
}

/** Waits until the visible image is past its low-resolution drafts. */
export function waitForImage(page) {
  const canvas = getLiveCanvas(page);
  const getResolution = (element) => element.width / element.clientWidth;
  return expect.poll(() => canvas.evaluate(getResolution)).toBeGreaterThan(0.6);
}
