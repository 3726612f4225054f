/** Opens the files that release 1.0.0 wrote. They must open whole in every later release. */
import {FILE_VERSION} from '../../lib/project/limits';
import {selectProject} from '../../lib/store/editor';
import {selectStoredProjects} from '../../lib/store/library';
import {selectSavedPalettes} from '../../lib/store/palettes';
import {selectSettings} from '../../lib/store/settings';
import {importContent} from '../../test/drivers/import';
import {launchStore} from '../../test/drivers/library';
import {
  readVersion1Fixture,
  writeVersion1Documents,
} from '../../test/drivers/version-1';
import {createTestServices} from '../../test/fakes/services';

/** Version 2 names the bend `pre_blur` by its formula and its phase. */
const renamePreBlur = (_, value) =>
  value?.type === 'pre_blur'
    ? {...value, type: 'gaussian_blur', phase: 'pre'}
    : value;

const readDocument = (name) =>
  JSON.parse(
    Buffer.from(readVersion1Fixture(`documents/${name}.json`)),
    renamePreBlur,
  );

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
  await writeVersion1Documents(services.fileSystem);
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
  const {entries} = await importContent(readVersion1Fixture('project.loci'));

  expect(entries).toMatchObject([{project: FULL_PROJECT, warnings: []}]);
});

it('imports every project and palette of a library archive', async () => {
  expect(
    await importContent(readVersion1Fixture('library.loci')),
  ).toMatchObject({
    entries: [{project: FULL_PROJECT}, {project: PRESET_PROJECT}],
    palettes: PALETTES,
    isLibrary: true,
  });
});
