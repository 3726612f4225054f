import fc from 'fast-check';
import {strFromU8, unzipSync} from 'fflate';

import {packLibrary, packProject} from '../../lib/exporter/loci-file';
import {describeImportError} from '../../lib/importer';
import {projectSchema} from '../../lib/project/schema';
import {createProjectStore} from '../../lib/storage/project-store';
import {projectArbitrary} from '../../test/builders/arbitraries';
import {buildProject} from '../../test/builders/project';
import {
  buildZip,
  createArchiveServices,
  importContent,
} from '../../test/drivers/import';

const SEED = 20270109;
const PNG_BYTES = Uint8Array.of(137, 80, 78, 71);

/** Stores `project` on an empty device, reads it back and resolves with its `.loci` bytes. */
async function storeAndPack(project) {
  const services = createArchiveServices();
  const projectStore = createProjectStore(services.fileSystem);
  await projectStore.saveProject(project);
  await projectStore.saveThumbnail(project, PNG_BYTES);
  const {entries} = await projectStore.listProjects();
  const {path} = await packProject(services, entries[0]);
  return services.fileSystem.readBytes(path);
}

/** Serializes `project` with the value at `valueIndex`, in traversal order, replaced. */
function replaceJsonValue(project, valueIndex, replacement) {
  let index = 0;
  return JSON.stringify(project, (_, value) =>
    index++ === valueIndex ? replacement : value,
  );
}

const isValidResult = ({entries}) =>
  projectSchema.safeParse(entries[0].project).success;

describe('a .loci file', () => {
  it('holds project.json and thumbnail.png', async () => {
    const files = unzipSync(await storeAndPack(buildProject()));

    expect(files).toEqual({
      'project.json': expect.anything(),
      'thumbnail.png': PNG_BYTES,
    });
  });

  it('has fileVersion 2 and every field of the data model', async () => {
    const fields = {
      symmetry: 6,
      camera: {cx: 1, cy: 2, zoom: 3},
      background: '#102030',
      gamma: 2,
      brightness: 4,
    };

    const files = unzipSync(await storeAndPack(buildProject(fields)));

    expect(JSON.parse(strFromU8(files['project.json']))).toMatchObject({
      ...fields,
      fileVersion: 2,
      id: 'project-1',
      name: 'Test piece',
      createdAt: '2027-01-01T00:00:00.000Z',
      updatedAt: '2027-01-01T00:00:00.000Z',
      moves: expect.any(Array),
      lens: null,
      palette: {name: expect.any(String), stops: expect.any(Array)},
      thumbnailPath: 'thumbnail.png',
    });
  });

  it('holds no path of the device', async () => {
    const files = unzipSync(await storeAndPack(buildProject()));

    expect(strFromU8(files['project.json'])).not.toContain('/');
  });

  it('carries any valid project unchanged', () =>
    fc.assert(
      fc.asyncProperty(projectArbitrary, async (project) => {
        const {entries} = await importContent(await storeAndPack(project));

        expect(entries).toEqual([
          {project: {...project, thumbnailPath: 'thumbnail.png'}, warnings: []},
        ]);
      }),
      {seed: SEED},
    ));
});

describe('a library archive', () => {
  it('carries every project, in order, and every palette', async () => {
    const services = createArchiveServices();
    const projects = Array.from({length: 12}, (_, index) =>
      buildProject({name: `Piece ${index}`}),
    );
    const palettes = [projects[0].palette];
    const {path} = await packLibrary(services, {
      name: 'Library',
      projects,
      palettes,
    });

    const result = await importContent(
      await services.fileSystem.readBytes(path),
    );

    expect(result).toEqual({
      entries: projects.map((project) => ({project, warnings: []})),
      palettes,
      skippedFileCount: 0,
      skippedPaletteCount: 0,
      skippedFlameNames: [],
      isTruncated: false,
      isLibrary: true,
    });
  });
});

describe('a mutated file', () => {
  it('is refused or unchanged when bytes of the archive change', async () => {
    const project = buildProject();
    const archive = buildZip({'project.json': JSON.stringify(project)});
    const mutationArbitrary = fc.tuple(fc.nat(archive.length - 1), fc.nat(255));
    const property = fc.asyncProperty(
      fc.array(mutationArbitrary, {minLength: 1, maxLength: 3}),
      async (mutations) => {
        const mutatedArchive = Object.assign(
          archive.slice(),
          Object.fromEntries(mutations),
        );

        const result = await importContent(mutatedArchive).catch(() => null);

        expect([undefined, [{project, warnings: []}]]).toContainEqual(
          result?.entries,
        );
      },
    );

    await fc.assert(property, {seed: SEED, numRuns: 500});
  });

  it('is refused or valid when bytes of the archive change', () => {
    const archive = buildZip({
      'project.json': JSON.stringify(buildProject()),
      'thumbnail.png': PNG_BYTES,
    });
    const mutationArbitrary = fc.tuple(fc.nat(archive.length - 1), fc.nat(255));

    return fc.assert(
      fc.asyncProperty(
        fc.array(mutationArbitrary, {minLength: 1, maxLength: 3}),
        (mutations) => {
          const mutatedArchive = Object.assign(
            archive.slice(),
            Object.fromEntries(mutations),
          );

          return importContent(mutatedArchive).then(
            isValidResult,
            (error) =>
              describeImportError(error).title === "This file can't be opened.",
          );
        },
      ),
      {seed: SEED, numRuns: 500},
    );
  });

  it('is refused by validation or valid when a JSON value changes', () =>
    fc.assert(
      fc.asyncProperty(
        projectArbitrary,
        fc.integer({min: 1, max: 300}),
        fc.option(fc.jsonValue({maxDepth: 1}), {nil: undefined}),
        (project, valueIndex, replacement) =>
          importContent(
            replaceJsonValue(project, valueIndex, replacement),
          ).then(isValidResult, ({code}) =>
            ['MALFORMED_FILE', 'UNSUPPORTED_VERSION'].includes(code),
          ),
      ),
      {seed: SEED, numRuns: 300},
    ));
});
