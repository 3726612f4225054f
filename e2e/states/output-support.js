import {startWithDocuments} from '../support/app';
import {tapControl} from '../support/touch';

/** Starts the preview with `project` open, and goes to its Render screen. */
export async function openRenderScreen(page, project) {
  await startWithDocuments(page, {
    [`projects/${project.id}.json`]: JSON.stringify(project),
    'projects/open-project-id.txt': project.id,
  });
  await tapControl(page, 'Render');
}
