import {createProject} from '../lib/project/create-project';
import {expectSavedProject, openProject} from './support/app';
import {expect, test} from './support/fixtures';
import {
  dragPointers,
  getCenter,
  getControl,
  tapControl,
  waitForTouchInput,
} from './support/touch';

const getHandle = (page) => page.getByTestId('sheet-handle');

/** Resolves with the center of the sheet's handle once it has stopped moving. */
async function getSettledHandleCenter(page) {
  await getHandle(page).tap({trial: true});
  return getCenter(getHandle(page));
}

async function dragSheet(page, distance) {
  const from = await getSettledHandleCenter(page);
  await dragPointers(page, {from, to: {x: from.x, y: from.y + distance}});
}

const pollHandleY = (page) =>
  expect.poll(async () => (await getSettledHandleCenter(page)).y);

test.beforeEach(({page}) =>
  openProject(page, createProject({id: 'project-1'})),
);

[
  ['part of the way', 240],
  ['fully out of view', 400],
].forEach(([description, distance]) => {
  test(`a sheet stays open after another was swiped ${description}`, async ({
    page,
  }) => {
    await tapControl(page, 'Moves');
    await dragSheet(page, distance);
    await getHandle(page).waitFor({state: 'detached'});

    await tapControl(page, 'Bends');

    await pollHandleY(page).toBeLessThan(450);
    await expect(getControl(page, 'Bends')).toHaveAttribute(
      'aria-expanded',
      'true',
    );
  });
});

test('a sheet that opens while another closes stays usable', async ({page}) => {
  await tapControl(page, 'Moves');
  await tapControl(page, 'Moves');

  await tapControl(page, 'Symmetry');
  await tapControl(page, 'Increase Symmetry');

  await expectSavedProject(page, {symmetry: 2});
});

test.describe('the Bends sheet', () => {
  test.beforeEach(({page}) => tapControl(page, 'Bends'));

  test('can be pulled taller', async ({page}) => {
    await dragSheet(page, -250);

    await pollHandleY(page).toBeLessThan(150);
  });

  test('gives its extra height back to the next sheet', async ({page}) => {
    await tapControl(page, 'Make the list taller');
    await pollHandleY(page).toBeLessThan(150);

    await tapControl(page, 'Moves');

    await pollHandleY(page).toBeGreaterThan(420);
    await expect(getControl(page, 'Add Move')).toBeInViewport();
  });
});

test('a sheet says that more lies below until its end is in view', async ({
  page,
}) => {
  await tapControl(page, 'Moves');
  await page.getByText('More below').waitFor();

  await getControl(page, 'Snap arrows', 'switch').scrollIntoViewIfNeeded();

  await expect(page.getByText('More below')).toBeHidden();
});

test.describe('on a small phone', () => {
  test.use({
    viewport: {width: 360, height: 640},
    contextOptions: {reducedMotion: 'reduce'},
  });

  test("a tap on Blank's third origin selects its Move", async ({page}) => {
    await tapControl(page, 'Moves');
    await getSettledHandleCenter(page);
    await waitForTouchInput(page);
    const {x, y} = await getCenter(page.getByTestId('origin-3'));

    await page.touchscreen.tap(x, y);

    await expect(page.getByTestId('origin-3')).toBeHidden();
    await expect(getControl(page, 'Add Move')).toBeVisible();
  });
});
