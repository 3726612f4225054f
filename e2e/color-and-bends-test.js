import {BEND_GROUPS} from '../lib/engine/bends';
import {BUILT_IN_PALETTES} from '../lib/project/built-in-palettes';
import {buildProject} from '../test/builders/project';
import {openProject} from './support/app';
import {expect, test} from './support/fixtures';
import {
  getCenter,
  getControl,
  openTouchSession,
  tapControl,
  waitForTouchInput,
} from './support/touch';

test("the strip opens on the project's palette", async ({page}) => {
  await openProject(page, buildProject({palette: BUILT_IN_PALETTES[30]}));

  await tapControl(page, 'Color');

  await expect(
    getControl(page, 'Palettes', 'radiogroup').getByRole('radio', {
      checked: true,
    }),
  ).toBeInViewport({ratio: 1});
});

test('the list of bends jumps to its last group and unmounts the rows before it', async ({
  page,
}) => {
  const {label, bends} = BEND_GROUPS.at(-1);
  await openProject(page, buildProject());
  await tapControl(page, 'Bends');
  await tapControl(page, /^Jump to/);

  await tapControl(page, label, 'radio');

  await expect(getControl(page, bends[0].label)).toBeInViewport({ratio: 1});
  await expect(getControl(page, `Jump to, ${label}`)).toBeVisible();
  await expect(getControl(page, BEND_GROUPS[3].bends[0].label)).toHaveCount(0);
});

test.describe('with an inner stop at the very start of the palette', () => {
  test.beforeEach(async ({page}) => {
    const stops = [0, 0.001, 1].map((pos) => ({pos, color: '#ff0000'}));
    await openProject(page, buildProject({palette: {name: '', stops}}));
    await tapControl(page, 'Color');
    await tapControl(page, 'Edit palette');
  });

  test('a long press selects that stop', async ({page}) => {
    const stop = getControl(page, 'Stop 2', 'radio');
    const dispatchTouches = await openTouchSession(page);
    await waitForTouchInput(page);

    await dispatchTouches('touchStart', [await getCenter(stop)]);

    await expect(stop).toBeChecked();
  });

  test('the edge stop can still be tapped', async ({page}) => {
    await tapControl(page, 'Stop 2', 'radio');

    await tapControl(page, 'Start stop', 'radio');

    await expect(getControl(page, 'Start stop', 'radio')).toBeChecked();
  });
});
