import './app-environment';

import {render} from '@testing-library/react-native';

import App from '../App';
import {createProjectStore} from '../lib/storage/project-store';
import {createSettingsStore} from '../lib/storage/settings-store';
import {createTestServices} from './services';

/**
 * Stores `projects` and `settings`, then starts the app.
 * @param {object} [options]
 * @param {import('../lib/service-types').Services} [options.services]
 * @param {import('../lib/project/types').Project[]} [options.projects]
 * @param {import('../lib/project/types').Project} [options.openProject] The app starts in the
 *   Editor with this project, as it does after a crash.
 * @param {Partial<import('../lib/storage/settings-store').Settings>} [options.settings]
 * @returns {Promise<ReturnType<typeof createTestServices>>}
 */
export async function renderApp({
  services = createTestServices(),
  openProject,
  projects = openProject ? [openProject] : [],
  settings,
} = {}) {
  const projectStore = createProjectStore(services.fileSystem);
  await Promise.all(projects.map(projectStore.saveProject));
  if (openProject) {
    await projectStore.setOpenProjectId(openProject.id);
  }
  await createSettingsStore(services).saveSettings({
    liveQuality: 'low',
    hasSeenEditorHints: true,
    ...settings,
  });
  await render(<App services={services} />);
  return services;
}

/**
 * @param {import('../lib/service-types').Services} services
 * @param {string} [id]
 * @returns {Promise<import('../lib/project/types').Project>} The contents of the project's file.
 */
export async function readSavedProject({fileSystem}, id = 'project-1') {
  return JSON.parse(
    await fileSystem.readText(
      `${fileSystem.documentsDirectory}/projects/${id}.json`,
    ),
  );
}
