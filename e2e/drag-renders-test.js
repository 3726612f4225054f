import {openPreset} from './support/app';
import {expect, test} from './support/fixtures';
import {
  dragPointers,
  getCenter,
  MOVE_STEP_COUNT,
  tapControl,
} from './support/touch';

/** Runs in the page. Counts each component's renders through the hook that React's profiler uses. */
function installRenderCounter() {
  const PERFORMED_WORK_FLAG = 1;
  const FUNCTION_COMPONENT_TAGS = [0, 15];
  window.renderCounts = {};

  /** Counts the topmost components that rendered; their descendants are not visited. */
  function visitFiber(fiber) {
    // eslint-disable-next-line no-bitwise -- React stores its flags as a bit set.
    const hasRendered = fiber.flags & PERFORMED_WORK_FLAG;
    if (hasRendered && FUNCTION_COMPONENT_TAGS.includes(fiber.tag)) {
      window.renderCounts[fiber.type.name] =
        (window.renderCounts[fiber.type.name] ?? 0) + 1;
    } else if (fiber.child !== fiber.alternate?.child) {
      for (let {child} = fiber; child; child = child.sibling) {
        visitFiber(child);
      }
    }
  }

  const {__REACT_DEVTOOLS_GLOBAL_HOOK__: hook} = window;
  hook.onCommitFiberRoot = (_, root) => visitFiber(root.current);
}

// Without the sheet's transition, the canvas is at rest when the drag starts.
test.use({contextOptions: {reducedMotion: 'reduce'}});

test('a drag renders only the dragged frame and its readout', async ({
  page,
}) => {
  await openPreset(page, 'Elliptic Flower');
  await tapControl(page, 'Moves');
  await tapControl(page, /^Move 1,/);
  const from = await getCenter(page.getByTestId('handle-origin'));
  await page.evaluate(installRenderCounter);

  await dragPointers(page, {from, to: {x: from.x + 160, y: from.y}});

  const renderCounts = await page.evaluate(() => window.renderCounts);
  const repeatedNames = Object.keys(renderCounts).filter(
    (name) => renderCounts[name] > MOVE_STEP_COUNT / 2,
  );
  expect(repeatedNames.sort()).toEqual([
    'AffinePropertyField',
    'SelectedHandles',
  ]);
});
