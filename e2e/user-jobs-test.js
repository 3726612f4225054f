import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';

import presets from '../test/fixtures/version-1-presets.json';
import {expectSavedProject, openPreset} from './support/app';
import {importFile, receiveSharedFile} from './support/files';
import {expect, test} from './support/fixtures';
import {readPng, tapForDownload} from './support/output';
import {dragHandle, getControl, tapControl, typeNumber} from './support/touch';

/** Resets the selected frame, then types each of `valuesByLabel` under Nudge. */
async function typeAffineValues(page, valuesByLabel) {
  await tapControl(page, 'Reset');
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await tapControl(page, label, 'radio');
    await typeNumber(page, label, value);
  }
}

async function addBend(page, label, query = label) {
  await tapControl(page, 'Search bends');
  await getControl(page, 'Search bends', 'textbox').fill(query);
  await tapControl(page, label);
  await tapControl(page, `Add ${label}`);
  await tapControl(page, 'Close search');
}

async function choosePalette(page, name) {
  await tapControl(page, 'Color');
  await tapControl(page, 'Edit palette');
  await tapControl(page, 'Library');
  await tapControl(page, name, 'radio');
  await tapControl(page, 'Back');
}

test('a newcomer turns a preset into a wallpaper', async ({page}) => {
  await openPreset(page, 'Elliptic Flower');
  await dragHandle(page, 'handle-x', {x: 20, y: -10});
  await choosePalette(page, 'Glacier');
  await tapControl(page, 'Render');
  await tapControl(page, 'Wallpaper', 'radio');
  await tapControl(page, 'Render wallpaper');

  const download = await tapForDownload(page, 'Set as wallpaper');

  const {width, height} = await readPng(download);
  expect({width, height}).toEqual(page.viewportSize());
});

test('an experienced maker builds elliptic splits from Blank and exports it in 4K', async ({
  page,
}) => {
  await openPreset(page, 'Blank');

  await test.step('type the frames', async () => {
    await tapControl(page, 'Moves');
    await tapControl(page, 'Delete Move');
    await tapControl(page, /^Move 1,/);
    await typeAffineValues(page, {Size: '1.045', 'Left–right': '-0,02'});
    await tapControl(page, /^Move 2,/);
    await typeNumber(page, 'Weight', '1.3');
    await typeAffineValues(page, {Rotation: '90', Size: '1.296'});
  });

  await test.step('add the bends and the Lens', async () => {
    await tapControl(page, 'Bends');
    await addBend(page, 'Gap', 'splits');
    await typeNumber(page, 'Gap x', '0.832');
    await tapControl(page, 'Move 1', 'radio');
    await addBend(page, 'Elliptic');
    await tapControl(page, 'Lens');
    await tapControl(page, 'Use the Lens', 'switch');
    await tapControl(page, 'Lens bend');
    await addBend(page, 'Julia');
    await tapControl(page, 'Fit');

    await expectSavedProject(page, {
      moves: [
        {a: expect.closeTo(1.045, 6), c: -0.02, bends: [{type: 'elliptic'}]},
        {
          a: expect.closeTo(0, 6),
          d: expect.closeTo(1.296, 6),
          weight: 1.3,
          bends: [{type: 'splits', params: {x: 0.832}}],
        },
      ],
      lens: {enabled: true, bend: {type: 'julia'}},
    });
  });

  await test.step('export', async () => {
    await tapControl(page, 'Render');
    await tapControl(page, '4K', 'radio');
    await tapControl(page, /^Draft/, 'radio');
    await tapControl(page, 'Render image');

    const {width, height} = await readPng(await tapForDownload(page, 'Share'));

    expect([width, height]).toEqual([3840, 2160]);
  });
});

test('a remixer changes a received piece and shares it as their own', async ({
  page,
}) => {
  const received = {
    ...presets.find(({name}) => name === 'Spiral'),
    fileVersion: 1,
  };
  await page.goto('/');
  await importFile(
    page,
    zipSync({'project.json': strToU8(JSON.stringify(received))}),
  );
  await tapControl(page, 'See how');
  await tapControl(page, 'Next');
  await tapControl(page, 'Close');
  await tapControl(page, 'Save as a new piece');
  await dragHandle(page, 'handle-origin', {x: 30, y: 0});
  await choosePalette(page, 'Ember');
  await tapControl(page, 'More');
  await tapControl(page, 'Rename');
  await getControl(page, 'Name', 'textbox').fill('Ember Spiral');
  await tapControl(page, 'Save');
  await tapControl(page, 'Save and exit');
  await tapControl(page, 'Actions for Ember Spiral');

  const files = unzipSync(await receiveSharedFile(page, 'Share project file'));

  const remix = JSON.parse(strFromU8(files['project.json']));
  expect(remix).toMatchObject({name: 'Ember Spiral', palette: {name: 'Ember'}});
  expect(remix.moves[0].c).toBeGreaterThan(received.moves[0].c);
  expect(remix.id).not.toBe(received.id);
});
