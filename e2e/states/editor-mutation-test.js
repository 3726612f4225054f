import {expect} from '../support/fixtures';
import {test} from '../support/states';
import {getControl, tapControl} from '../support/touch';
import {
  copyPreset,
  failWorkers,
  openProject,
  stallWorkers,
  tapDisabledControl,
} from './editor-setup';

const waitForCandidates = (page) =>
  expect(
    page.getByRole('button', {name: /^Variation/, disabled: false}),
  ).toHaveCount(8);

test('Explore', async ({page, inspectState}) => {
  await openProject(page, copyPreset('Marigold'));
  await tapControl(page, 'Explore');
  await waitForCandidates(page);
  await inspectState('mutation-start', getControl(page, 'Variation 8'));
  await tapControl(page, 'Variation 1');
  await waitForCandidates(page);
  await inspectState('mutation-chosen', getControl(page, 'Variation 8'));
  await stallWorkers(page);
  await tapControl(page, 'Wild', 'radio');
  await inspectState('mutation-replacing', getControl(page, 'Variation 8'));
  await failWorkers(page);
  await inspectState('mutation-failed', getControl(page, 'Retry Variation 8'));
  await stallWorkers(page);
  await tapControl(page, 'New variations');
  await tapDisabledControl(page, 'Variation 8');
  await inspectState('mutation-loading', page.getByText('still being made'));
});
