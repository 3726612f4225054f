/** Opens the files that release 1.0.0 wrote. They must open whole in every later release. */
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {FILE_VERSION} from '../../lib/project/limits';
import {selectProject} from '../../lib/store/editor';
import {selectStoredProjects} from '../../lib/store/library';
import {selectSavedPalettes} from '../../lib/store/palettes';
import {selectSettings} from '../../lib/store/settings';
import {importContent} from '../../test/drivers/import';
import {launchStore} from '../../test/drivers/library';
import {createTestServices} from '../../test/fakes/services';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../test/fixtures/version-1');

const readFixture = (name) =>
  new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, name)));

/** Version 2 names the bend `pre_blur` by its formula and its phase. */
const renamePreBlur = (_, value) =>
  value?.type === 'pre_blur'
    ? {...value, type: 'gaussian_blur', phase: 'pre'}
    : value;

const readDocument = (name) =>
  JSON.parse(Buffer.from(readFixture(`documents/${name}.json`)), renamePreBlur);

/** Every field of the stored JSON. `thumbnailPath` differs in an archive, and is never read. */
function readExpectedProject(id) {
  const {thumbnailPath, ...fields} = readDocument(`projects/${id}`);
  return {...fields, fileVersion: FILE_VERSION};
}

/** Has a clip, a Lens and post affines. */
const FULL_PROJECT = readExpectedProject('mj1a2b3c4d5e6f7g8h');
const PRESET_PROJECT = readExpectedProject('mj9z8y7x6w5v4u3t2s');
const {savedPalettes: PALETTES, ...SETTINGS} =
  readDocument('settings/settings');

async function launchWithDocuments() {
  const services = createTestServices();
  const {fileSystem} = services;
  for (const name of ['projects', 'settings', 'thumbnails']) {
    const directory = `${fileSystem.documentsDirectory}/${name}`;
    await fileSystem.makeDirectory(directory);
    for (const fileName of readdirSync(
      path.join(FIXTURE_DIRECTORY, 'documents', name),
    )) {
      await fileSystem.writeBytes(
        `${directory}/${fileName}`,
        readFixture(`documents/${name}/${fileName}`),
      );
    }
  }
  return (await launchStore(services)).getState();
}

describe('the documents directory', () => {
  it('has every field of its projects', async () => {
    const state = await launchWithDocuments();

    expect(selectStoredProjects(state)).toMatchObject([
      PRESET_PROJECT,
      FULL_PROJECT,
    ]);
  });

  it('reopens the project that was being edited', async () => {
    expect(selectProject(await launchWithDocuments()).id).toBe(FULL_PROJECT.id);
  });

  it('gives the clip the id of its project', async () => {
    const {clip} = selectProject(await launchWithDocuments());

    expect(clip.projectId).toBe(FULL_PROJECT.id);
  });

  it('has its settings', async () => {
    expect(selectSettings(await launchWithDocuments())).toMatchObject(SETTINGS);
  });

  it('has its saved palettes', async () => {
    expect(selectSavedPalettes(await launchWithDocuments())).toMatchObject(
      PALETTES,
    );
  });
});

it('imports every field of a .loci file, without a warning', async () => {
  const {entries} = await importContent(readFixture('project.loci'));

  expect(entries).toMatchObject([{project: FULL_PROJECT, warnings: []}]);
});

it('imports every project and palette of a library archive', async () => {
  expect(await importContent(readFixture('library.loci'))).toMatchObject({
    entries: [{project: FULL_PROJECT}, {project: PRESET_PROJECT}],
    palettes: PALETTES,
    isLibrary: true,
  });
});
