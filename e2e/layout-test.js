import {openPreset} from './support/app';
import {expect, test} from './support/fixtures';
import {getCenter, getControl, tapControl, typeNumber} from './support/touch';

test.use({contextOptions: {reducedMotion: 'reduce'}});

test.describe('on a small phone', () => {
  test.use({viewport: {width: 360, height: 640}});

  test('a message does not cover the selected frame', async ({page}) => {
    await openPreset(page, 'Blank');
    await tapControl(page, 'More');
    await tapControl(page, 'Zoom and position');

    await typeNumber(page, 'Up–down', '900');

    const {y, height} = await page
      .getByText('Every point has left the canvas.')
      .boundingBox();
    await expect
      .poll(async () => (await getCenter(page.getByTestId('handle-origin'))).y)
      .toBeGreaterThan(y + height);
  });

  test('expanded controls scroll into view', async ({page}) => {
    await openPreset(page, 'Blank');
    await tapControl(page, 'Color');

    await tapControl(page, 'Custom background');

    await expect(getControl(page, 'Hue', 'slider')).toBeInViewport({ratio: 1});
  });
});

test.describe('on a tablet', () => {
  test.use({viewport: {width: 820, height: 1180}});

  test('turning to landscape moves the open sheet beside the picture', async ({
    page,
  }) => {
    await openPreset(page, 'Blank');
    await tapControl(page, 'Moves');

    await page.setViewportSize({width: 1180, height: 820});

    await expect(async () => {
      const {x, y} = await getCenter(getControl(page, /^Move 1/, 'radio'));
      expect(x).toBeGreaterThan(780);
      expect(y).toBeLessThan(160);
    }).toPass();
  });
});
