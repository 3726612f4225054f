import {expect} from './fixtures';
import {waitForTouchInput} from './touch';

/** Runs in the page. A canvas is hidden until its first frame. */
function countPendingTiles() {
  const canvases = document.querySelectorAll(
    ':is(button, [role=radio]) canvas[hidden]',
  );
  return Array.from(canvases).filter((canvas) => {
    const {x, y, width, height} = canvas.parentElement.getBoundingClientRect();
    const topElement = document.elementFromPoint(x + width / 2, y + height / 2);
    return canvas.closest('button, [role=radio]').contains(topElement);
  }).length;
}

/** Waits until every tile that is in view inside a control shows an image. */
export async function waitForTiles(page) {
  await waitForTouchInput(page);
  await expect.poll(() => page.evaluate(countPendingTiles)).toBe(0);
}
