import {openProject} from '../support/app';
import {rejectMethod, setDiskCapacity, suspendMethod} from '../support/faults';
import {expect} from '../support/fixtures';
import {pauseNoticeTimers} from '../support/notices';
import {copyPreset, LONG_NAME} from '../support/projects';
import {test} from '../support/states';
import {getControl, tapControl} from '../support/touch';

async function chooseQuickOptions(page, sideText = '360') {
  await tapControl(page, 'Custom', 'radio');
  await getControl(page, 'Width', 'textbox').fill(sideText);
  await getControl(page, 'Height', 'textbox').fill(sideText);
  await tapControl(page, 'Set');
  await tapControl(page, /^Draft/, 'radio');
}

/** The progress at which a Draft image starts to write its file. */
const getPartialProgress = (page) => page.getByText(/^[5-9]\d%$/);

test('an image job and its destinations', async ({page, inspectState}) => {
  await openProject(page, copyPreset('Hoarfrost'));
  await tapControl(page, 'Render');
  await chooseQuickOptions(page);
  const resumeStart = await suspendMethod(page, 'fileSystem', 'getFreeSpace');
  const resumeWrites = await suspendMethod(page, 'fileSystem', 'appendBytes');
  const resumeEnd = await suspendMethod(page, 'fileSystem', 'getFileSize');
  await tapControl(page, 'Render image');
  await inspectState('job-starting', page.getByText('0%', {exact: true}));
  await resumeStart();
  await inspectState('job-running', getPartialProgress(page));
  await tapControl(page, 'Back');
  await inspectState('job-leave-prompt', getControl(page, 'Keep going'));
  await tapControl(page, 'Keep going');
  await resumeWrites();
  await inspectState('job-encoding', page.getByText('Finishing'));
  await resumeEnd();
  await inspectState('result-image', getControl(page, 'Share'));

  await tapControl(page, 'View full screen');
  await inspectState('result-full-screen', getControl(page, 'Close'));
  await tapControl(page, '100%', 'radio');
  await inspectState('result-actual-size', getControl(page, 'Close'));
  await tapControl(page, 'Close');
  await tapControl(page, 'Done');
  await inspectState('result-discard-prompt', getControl(page, 'Discard'));
  await tapControl(page, 'Cancel');

  const dismissNotice = await pauseNoticeTimers(page);
  // A dismissed share sheet resolves without sending the file.
  await page.evaluate(() => {
    window.services.shareSheet.shareFile = async () => {};
  });
  await tapControl(page, 'Share');
  await inspectState('result-share-dismissed', getControl(page, 'Share'));
  await expect(page.getByRole('status')).toBeHidden();

  const resumeSave = await suspendMethod(page, 'photoLibrary', 'saveFile');
  await tapControl(page, 'Save to Photos');
  await inspectState('result-saving', page.getByRole('progressbar'));
  await resumeSave();
  await inspectState('result-saved', page.getByText('Saved to Photos'));
  await dismissNotice();

  await rejectMethod(page, 'photoLibrary', 'saveFile', 'PERMISSION_DENIED');
  await tapControl(page, 'Save to Photos');
  await inspectState('result-photos-denied', getControl(page, 'Share instead'));
  await rejectMethod(page, 'photoLibrary', 'openPermissionSettings');
  await tapControl(page, 'Open Settings');
  await inspectState(
    'result-settings-failed',
    page.getByText('Settings didn’t open'),
  );

  await rejectMethod(page, 'photoLibrary', 'saveFile');
  await tapControl(page, 'Save to Photos');
  await inspectState('result-save-failed', page.getByText('couldn’t be saved'));
  await rejectMethod(page, 'shareSheet', 'shareFile');
  await tapControl(page, 'Share');
  await inspectState(
    'result-share-failed',
    page.getByText('share sheet didn’t open'),
  );
  await rejectMethod(page, 'wallpaperManager', 'openChooser');
  await tapControl(page, 'Set as wallpaper');
  await inspectState(
    'result-wallpaper-failed',
    page.getByText('chooser didn’t open'),
  );
  await dismissNotice();

  await tapControl(page, 'Back');
  await tapControl(page, 'Transparent background', 'switch');
  await tapControl(page, 'Render image');
  await inspectState('result-transparent', getControl(page, 'Share'));
});

test('an image of 25 megapixels at 100%', async ({page, inspectState}) => {
  test.slow();
  await openProject(page, copyPreset('Spiral'));
  await tapControl(page, 'Render');
  await chooseQuickOptions(page, '5000');
  await tapControl(page, 'Render image');
  await getControl(page, 'Share').waitFor({timeout: 400000});
  await tapControl(page, 'View full screen');
  await inspectState(
    'result-large-fitted',
    getControl(page, 'Spiral', 'img').first(),
  );

  const spinner = getControl(page, 'Sharpening', 'progressbar');
  const resumeReads = await suspendMethod(page, 'fileSystem', 'readBytes');
  await tapControl(page, '100%', 'radio');
  await inspectState('result-large-sharpening', spinner);
  await resumeReads();
  await spinner.waitFor({state: 'hidden'});
  await inspectState(
    'result-large-actual-size',
    page.getByTestId('zoom-content').locator('canvas'),
  );
});

test('a full disk, a wallpaper and a time-lapse, with a long name', async ({
  page,
  inspectState,
}) => {
  await openProject(page, copyPreset('Hoarfrost', {name: LONG_NAME}));
  await tapControl(page, 'Render');
  await chooseQuickOptions(page);
  const noSpaceHeading = getControl(page, 'Not enough space', 'heading');
  await setDiskCapacity(page, 1e6);
  await tapControl(page, 'Render image');
  await inspectState('job-no-space-before-start', noSpaceHeading);

  await setDiskCapacity(page, 1e9);
  const resumeWrites = await suspendMethod(page, 'fileSystem', 'appendBytes');
  await tapControl(page, 'Back');
  await tapControl(page, 'Wallpaper', 'radio');
  await tapControl(page, 'Render wallpaper');
  await getPartialProgress(page).waitFor();
  await setDiskCapacity(page, 0);
  await resumeWrites();
  await inspectState('job-no-space-part-way', noSpaceHeading);

  await setDiskCapacity(page, 1e9);
  await tapControl(page, 'Retry');
  await inspectState('result-wallpaper', getControl(page, 'Set as wallpaper'));

  await tapControl(page, 'Back');
  await tapControl(page, 'Discard');
  await tapControl(page, 'Time-lapse', 'radio');
  await tapControl(page, 'Render time-lapse');
  await inspectState('result-time-lapse', getControl(page, 'Play'));
});
