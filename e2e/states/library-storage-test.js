import {openProject, startWithDocuments} from '../support/app';
import {setDiskCapacity} from '../support/faults';
import {copyPreset} from '../support/projects';
import {test} from '../support/states';
import {getControl, tapControl} from '../support/touch';

const SPIRAL = copyPreset('Spiral');

/** In later page loads, fails each read of a path that includes "unreadable". */
function failReadsOnLoad(page) {
  return page.addInitScript(() => {
    Object.defineProperty(window, 'services', {
      configurable: true,
      set(services) {
        const {readText} = services.fileSystem;
        services.fileSystem.readText = (path) =>
          path.includes('unreadable')
            ? Promise.reject(new Error('I/O error'))
            : readText(path);
        Object.defineProperty(window, 'services', {value: services});
      },
    });
  });
}

test('a failed save on each screen that edits', async ({
  page,
  inspectState,
}) => {
  const inspectScreen = async (title) => {
    await getControl(page, title, 'heading').waitFor();
    await inspectState(
      `not-saved-${title.toLowerCase()}`,
      getControl(page, 'Retry'),
    );
  };
  await openProject(page, SPIRAL);
  await setDiskCapacity(page, 0);
  await tapControl(page, 'Symmetry');
  await tapControl(page, 'Increase Symmetry');
  await getControl(page, 'Retry').waitFor();

  await tapControl(page, 'Color');
  await tapControl(page, 'Edit palette');
  await inspectScreen('Palette');
  await tapControl(page, 'Back');
  await tapControl(page, 'Explore');
  await inspectScreen('Explore');
  await tapControl(page, 'Back');
  await tapControl(page, 'Render');
  await inspectScreen('Render');
  await tapControl(page, 'Animate', 'radio');
  await inspectScreen('Animate');
});

test('a failed read and corrupt files', async ({page, inspectState}) => {
  const palettesText = JSON.stringify({savedPalettes: [SPIRAL.palette]});
  await failReadsOnLoad(page);
  await startWithDocuments(page, {
    'palettes/palettes.json': palettesText.slice(0, -1),
    'projects/corrupt.json': '{"name": "Lich',
    'projects/spiral.json': JSON.stringify(SPIRAL),
    'projects/unreadable.json': JSON.stringify(SPIRAL),
  });
  await inspectState(
    'menu-palettes-recovered',
    page.getByText('recovered 1 palette'),
  );
  await tapControl(page, 'Not loaded');
  await inspectState(
    'menu-read-failure',
    page.getByText('still can’t be loaded'),
  );
  await tapControl(page, 'Settings');
  await getControl(page, 'Export all pieces').scrollIntoViewIfNeeded();
  await inspectState(
    'settings-unopened-pieces',
    page.getByText('leaves out 1 piece'),
  );
});
