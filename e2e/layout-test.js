import {openPreset} from './support/app';
import {expect, test} from './support/fixtures';
import {
  dragPointers,
  getCenter,
  getControl,
  tapControl,
  typeNumber,
  waitForTouchInput,
} from './support/touch';

const LARGE_TEXT_QUERY = '?fontScale=1.3';

async function getBottom(locator) {
  const {y, height} = await locator.boundingBox();
  return y + height;
}

test.use({contextOptions: {reducedMotion: 'reduce'}});

test('dragging a sheet fully out of view closes it', async ({page}) => {
  await openPreset(page, 'Spiral');
  await tapControl(page, 'Lens');
  const firstRow = getControl(page, 'Use the Lens', 'switch');
  // A trial tap waits until the sheet is at rest.
  await firstRow.tap({trial: true});
  const handleY = (await firstRow.boundingBox()).y - 20;

  await dragPointers(page, {from: {x: 195, y: handleY}, to: {x: 195, y: 843}});

  await expect(getControl(page, 'Lens')).toHaveAttribute(
    'aria-expanded',
    'false',
  );
});

test.describe('on a small phone', () => {
  test.use({viewport: {width: 360, height: 640}});

  test('a message does not cover the selected frame', async ({page}) => {
    await openPreset(page, 'Blank', LARGE_TEXT_QUERY);
    await tapControl(page, 'More');
    await tapControl(page, 'Zoom and position');

    await typeNumber(page, 'Up–down', '-900');

    const messageBox = await getControl(page, 'Fit the picture').boundingBox();
    await expect
      .poll(() => getBottom(page.getByTestId('handle-y')))
      .toBeLessThan(messageBox.y);
  });

  test('the amount of an opened bend is in view', async ({page}) => {
    await openPreset(page, 'Elliptic Flower', LARGE_TEXT_QUERY);
    await tapControl(page, 'Bends');

    await tapControl(page, 'Elliptic');

    await expect(getControl(page, 'Amount', 'slider')).toBeInViewport({
      ratio: 1,
    });
  });

  test('a bend search shows its first match', async ({page}) => {
    await openPreset(page, 'Blank');
    await tapControl(page, 'Bends');
    await tapControl(page, 'Split');
    await tapControl(page, 'Search bends');

    await getControl(page, 'Search bends', 'textbox').fill('l');

    await expect(getControl(page, 'Linear')).toBeInViewport();
  });

  test('the sheet stays still while a dialog has the keyboard', async ({
    page,
  }) => {
    await openPreset(page, 'Blank', '?keyboard=on');
    await tapControl(page, 'Symmetry');

    await tapControl(page, /^Type Symmetry/);

    await page.locator('.keyboard').waitFor();
    await waitForTouchInput(page);
    const {y} = await getCenter(page.getByTestId('slider-Symmetry'));
    expect(y).toBeGreaterThan(320);
  });

  test('expanded controls scroll into view', async ({page}) => {
    await openPreset(page, 'Blank');
    await tapControl(page, 'Color');
    await tapControl(page, 'Light', 'radio');

    await tapControl(page, 'Custom background');

    await expect(getControl(page, 'Hue', 'slider')).toBeInViewport({ratio: 1});
  });
});

test.describe('on a tablet', () => {
  test.use({viewport: {width: 820, height: 1180}});

  test('Animate shows every starter without scrolling', async ({page}) => {
    await openPreset(page, 'Spiral');
    await tapControl(page, 'Render');

    await tapControl(page, 'Animate', 'radio');

    await expect(page.getByRole('checkbox').last()).toBeInViewport({ratio: 1});
  });

  test('turning to landscape moves the open sheet beside the image', async ({
    page,
  }) => {
    await openPreset(page, 'Blank');
    await tapControl(page, 'Moves');

    await page.setViewportSize({width: 1180, height: 820});

    await expect(async () => {
      const {x, y} = await getCenter(getControl(page, 'Add Move'));
      expect(x).toBeGreaterThan(780);
      expect(y).toBeLessThan(160);
    }).toPass();
  });
});
