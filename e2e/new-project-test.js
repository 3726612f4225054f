import {expectSavedProject, readSavedProjects} from './support/app';
import {expect, test} from './support/fixtures';
import {readPng, tapForDownload} from './support/output';
import {dragPointers, getControl, tapControl} from './support/touch';

const VIEWPORTS = [
  {width: 360, height: 640},
  {width: 390, height: 844},
  {width: 820, height: 1180},
  {width: 1180, height: 820},
];

const getFeedImage = (page) => getControl(page, /^Preview of/, 'img');

const swipeHorizontally = (page, startX, endX) =>
  dragPointers(page, {from: {x: startX, y: 400}, to: {x: endX, y: 400}});

for (const labels of [['Elliptic Flower'], ['Surprise me', 'Keep and edit']]) {
  test(`a first launch reaches a wallpaper through ${labels[0]} in at most eight taps`, async ({
    page,
  }) => {
    await page.addInitScript(() => {
      window.tapCount = 0;
      window.addEventListener('touchend', () => window.tapCount++, true);
    });
    await page.goto('/');

    for (const label of ['New piece', ...labels, 'Render']) {
      await tapControl(page, label);
    }
    await tapControl(page, 'Wallpaper', 'radio');
    await tapControl(page, 'Render wallpaper');
    const download = await tapForDownload(page, 'Set as wallpaper');

    expect(await readPng(download)).toMatchObject(page.viewportSize());
    const tapCount = await page.evaluate(() => window.tapCount);
    expect(tapCount).toBeGreaterThan(0);
    expect(tapCount).toBeLessThanOrEqual(8);
  });
}

test('Surprise me follows swipes and taps, and stores only the kept project', async ({
  page,
}) => {
  const image = getFeedImage(page);
  await page.goto('/');
  await tapControl(page, 'New piece');
  await tapControl(page, 'Surprise me');
  const firstLabel = await image.getAttribute('aria-label');

  await swipeHorizontally(page, 300, 100);
  await expect(image).not.toHaveAccessibleName(firstLabel);
  await expect(image).toBeInViewport({ratio: 1});
  await swipeHorizontally(page, 100, 300);
  await expect(image).toHaveAccessibleName(firstLabel);
  await image.tap();
  await expect(image).not.toHaveAccessibleName(firstLabel);
  expect(await readSavedProjects(page)).toEqual([]);

  const name = (await image.getAttribute('aria-label')).replace(
    'Preview of ',
    '',
  );
  await tapControl(page, 'Keep and edit');
  await tapControl(page, 'Save and exit');

  await expectSavedProject(page, {name});
  await expect(getControl(page, name)).toBeVisible();
});

test('the first three presets are in view at every size', async ({page}) => {
  await page.goto('/?fontScale=1.3');
  await tapControl(page, 'New piece');

  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const name of ['Elliptic Flower', 'Elliptic Bloom', 'Spiral']) {
      await expect(getControl(page, name)).toBeInViewport({ratio: 0.99});
    }
  }
});
