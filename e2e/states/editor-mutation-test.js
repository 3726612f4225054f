import {openProject} from '../support/app';
import {failWorkers, stallWorkers} from '../support/faults';
import {expect} from '../support/fixtures';
import {pauseNoticeTimers} from '../support/notices';
import {copyPreset} from '../support/projects';
import {test} from '../support/states';
import {getControl, tapControl, tapDisabledControl} from '../support/touch';

async function waitForImages(page) {
  await expect(
    page.getByRole('button', {name: /^Variation/, disabled: false}),
  ).toHaveCount(8);
  await getControl(page, 'Current version', 'img').locator('canvas').waitFor();
}

test('Explore', async ({page, inspectState}) => {
  await openProject(page, copyPreset('Firebird'));
  await tapControl(page, 'Explore');
  await waitForImages(page);
  await inspectState('mutation-start', getControl(page, 'Variation 8'));
  await tapControl(page, 'Variation 1');
  await waitForImages(page);
  await inspectState('mutation-chosen', getControl(page, 'Variation 8'));
  await stallWorkers(page);
  await tapControl(page, 'Wild', 'radio');
  const dismissNotice = await pauseNoticeTimers(page);
  await tapDisabledControl(page, 'Variation 8');
  await inspectState('mutation-replacing', page.getByText('still being made'));
  await dismissNotice();
  await failWorkers(page);
  await inspectState('mutation-failed', getControl(page, 'Retry Variation 8'));
  await stallWorkers(page);
  await tapControl(page, 'Back');
  await tapControl(page, 'Explore');
  await inspectState('mutation-loading', getControl(page, 'Variation 8'));
});
