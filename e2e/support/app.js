import {waitForImage} from './canvas';
import {expect} from './fixtures';
import {getControl, tapControl} from './touch';

/** Starts the preview with the query string `query`, and opens a new project in the Editor. */
export async function openPreset(page, presetName, query = '') {
  await page.goto(`/${query}`);
  await tapControl(page, 'New piece');
  await tapControl(page, presetName);
  await getControl(page, 'Render').waitFor();
}

/** Starts the preview with the files `textsByPath`, each a `directory/name` in its documents. */
export async function startWithDocuments(page, textsByPath) {
  await page.goto('/');
  await getControl(page, 'New piece').waitFor();
  await page.evaluate(async (entries) => {
    const {fileSystem} = window.services;
    const root = fileSystem.documentsDirectory;
    for (const [path, text] of entries) {
      await fileSystem.makeDirectory(`${root}/${path.split('/')[0]}`);
      await fileSystem.writeText(`${root}/${path}`, text);
    }
  }, Object.entries(textsByPath));
  await page.reload();
}

/** Starts the preview in the Editor, on the stored `project` and with the stored `settings`. */
export async function openProject(page, project, settings) {
  await startWithDocuments(page, {
    [`projects/${project.id}.json`]: JSON.stringify(project),
    'projects/open-project-id.txt': project.id,
    'settings/preferences.json': JSON.stringify({
      hasSeenEditorHints: true,
      ...settings,
    }),
  });
  await waitForImage(page);
}

/** Resolves with the contents of the stored project files. */
export function readSavedProjects(page) {
  return page.evaluate(async () => {
    const {fileSystem} = window.services;
    const directory = `${fileSystem.documentsDirectory}/projects`;
    const entries = (await fileSystem.hasPath(directory))
      ? await fileSystem.listDirectory(directory)
      : [];
    const texts = await Promise.all(
      entries
        .filter(({name}) => name.endsWith('.json'))
        .map(({path}) => fileSystem.readText(path)),
    );
    return texts.map((text) => JSON.parse(text));
  });
}

/** Waits until the only stored project matches `expected`. */
export function expectSavedProject(page, expected) {
  return expect.poll(() => readSavedProjects(page)).toMatchObject([expected]);
}
