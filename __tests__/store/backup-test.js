import {strFromU8, unzipSync} from 'fflate';

import {getProjectKey} from '../../lib/project/content-keys';
import {addProjects} from '../../lib/store/library';
import {shareLibrary} from '../../lib/store/sharing';
import {buildProject} from '../../test/builders/project';
import {importContent} from '../../test/drivers/import';
import {
  launchStore,
  listStoredProjects,
  readSharedFile,
} from '../../test/drivers/library';
import {writeVersion1Documents} from '../../test/drivers/version-1';
import {createTestServices} from '../../test/fakes/services';

let services;

beforeEach(() => {
  services = createTestServices();
});

async function exportLibrary() {
  const store = await launchStore(services);
  await store.dispatch(shareLibrary());
  return readSharedFile(services);
}

describe('a restore', () => {
  it.each([
    {usedNames: [], names: ['Rose', 'Rose'], expectedNames: ['Rose', 'Rose']},
    {
      usedNames: ['Rose'],
      names: ['Rose', 'Rose (2)'],
      expectedNames: ['Rose (3)', 'Rose (2)'],
    },
  ])(
    'of $names beside $usedNames stores $expectedNames',
    async ({usedNames, names, expectedNames}) => {
      const buildNamedProject = (name) => buildProject({name});
      const store = await launchStore(
        services,
        usedNames.map(buildNamedProject),
      );

      const projects = await store.dispatch(
        addProjects(names.map(buildNamedProject), {isRestore: true}),
      );

      expect(projects.map(({name}) => name)).toEqual(expectedNames);
    },
  );

  it('keeps the key of each project that it renames', async () => {
    await writeVersion1Documents(services.fileSystem);
    const {entries} = await importContent(await exportLibrary());
    const templates = entries.map(({project}) => project);
    const store = await launchStore(services);

    await store.dispatch(addProjects(templates, {isRestore: true}));

    const keys = (await listStoredProjects(services)).map(getProjectKey);
    expect(keys.sort()).toEqual(
      [...templates, ...templates].map(getProjectKey).sort(),
    );
  });
});

describe('the export of a library with a corrupt and a newer file', () => {
  const texts = ['{"name": "Lich', '{"fileVersion": 99}'];

  beforeEach(async () => {
    const {fileSystem} = services;
    await launchStore(services, [buildProject({name: 'Fern'})]);
    for (const [index, text] of texts.entries()) {
      await fileSystem.writeText(
        `${fileSystem.documentsDirectory}/projects/${index}.json`,
        text,
      );
    }
  });

  it('holds both files unchanged', async () => {
    const files = Object.values(unzipSync(await exportLibrary()));

    expect(files.map((bytes) => strFromU8(bytes))).toEqual(
      expect.arrayContaining(texts),
    );
  });

  it('restores the other projects and counts both files as skipped', async () => {
    expect(await importContent(await exportLibrary())).toMatchObject({
      entries: [{project: {name: 'Fern'}}],
      skippedFileCount: 2,
    });
  });
});
