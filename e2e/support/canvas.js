import {decodePng} from '../../test/render-project';

/** Resolves with the `Frame` that the visible canvas shows. */
export async function readCanvasFrame(page) {
  const canvas = page.locator('canvas').filter({visible: true});
  const dataUrl = await canvas.evaluate((element) => element.toDataURL());
  return decodePng(Buffer.from(dataUrl.split(',')[1], 'base64'));
}

/** Waits until the Editor's picture has converged and its project is saved. */
export async function waitForConvergence(page) {
  await page.getByText('Sharpening…').waitFor();
  await page.getByText('Saved', {exact: true}).waitFor({timeout: 120000});
}
