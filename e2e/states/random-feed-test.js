import {failWorkers, stallWorkers} from '../support/faults';
import {copyPreset} from '../support/projects';
import {test} from '../support/states';
import {getControl, tapControl} from '../support/touch';

/** Replaces every project that a worker returns from now on with `project`. */
function replaceRandomProjects(page, project) {
  return page.evaluate((replacement) => {
    const {get} = Object.getOwnPropertyDescriptor(
      MessageEvent.prototype,
      'data',
    );
    Object.defineProperty(MessageEvent.prototype, 'data', {
      get() {
        const reply = get.call(this);
        return reply?.moves ? replacement : reply;
      },
    });
  }, project);
}

async function openPresetPicker(page) {
  await page.goto('/');
  await tapControl(page, 'New piece');
}

test('Surprise me on dark, bright and white art', async ({
  page,
  inspectState,
}) => {
  const projectsByState = {
    'feed-dark': copyPreset('Firebird'),
    'feed-bright': copyPreset('Elliptic Bloom', {
      brightness: 3,
      camera: {cx: 0, cy: 0, zoom: 2, rotation: 0},
    }),
    'feed-white': copyPreset('Sumi', {
      name: 'Shimmering Kaleidoscope',
      background: '#ffffff',
    }),
  };
  await openPresetPicker(page);
  for (const [stateName, project] of Object.entries(projectsByState)) {
    await replaceRandomProjects(page, project);
    await tapControl(page, 'Surprise me');
    await inspectState(stateName, getControl(page, project.name, 'heading'));
    await tapControl(page, 'Back');
  }
});

test('Surprise me with slow and failing workers', async ({
  page,
  inspectState,
}) => {
  await openPresetPicker(page);
  await tapControl(page, 'Surprise me');
  await getControl(page, /^Preview of/, 'img').waitFor();
  await stallWorkers(page);
  while (!(await page.getByLabel('Working').isVisible())) {
    await tapControl(page, 'Another');
  }
  await inspectState('feed-next-pending', page.getByLabel('Working'));
  await tapControl(page, 'Back');
  await tapControl(page, 'Surprise me');
  await inspectState(
    'feed-loading',
    getControl(page, 'Making something new', 'heading'),
  );
  await failWorkers(page);
  await inspectState('feed-failure', getControl(page, 'Retry'));
});
