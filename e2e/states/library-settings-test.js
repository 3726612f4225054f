import {setDiskCapacity, suspendMethod} from '../support/faults';
import {pauseNoticeTimers} from '../support/notices';
import {test} from '../support/states';
import {getControl, tapControl} from '../support/touch';

test('Settings and Licenses in a fresh install', async ({
  page,
  inspectState,
}) => {
  const packageName = '@react-native-async-storage/async-storage';
  await page.goto('/');
  await tapControl(page, 'Settings');
  await inspectState(
    'settings-empty-library',
    page.getByText('nothing to export'),
  );
  await getControl(page, 'Licenses').scrollIntoViewIfNeeded();
  await inspectState('settings-about', getControl(page, 'Licenses'));
  await tapControl(page, 'Licenses');
  await inspectState('licenses-list', getControl(page, packageName));
  await tapControl(page, packageName);
  await inspectState('licenses-text', getControl(page, packageName, 'heading'));
});

test('Settings with pieces to export', async ({page, inspectState}) => {
  await page.goto('/?samples=3');
  await tapControl(page, 'Settings');
  await inspectState('settings-default', page.getByText('3 pieces, in one'));
  await pauseNoticeTimers(page);
  await suspendMethod(page, 'archiver', 'zipDirectory');
  await tapControl(page, 'Export all pieces');
  await inspectState('settings-exporting', page.getByLabel('Exporting'));
  await setDiskCapacity(page, 0);
  await tapControl(page, 'Low', 'radio');
  await inspectState(
    'settings-save-failure',
    page.getByText('couldn’t be saved'),
  );
});
