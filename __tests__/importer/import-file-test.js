import {createLens} from '../../lib/project/create-project';
import {buildFlame, readFixtureText} from '../../test/builders/flame';
import {buildProject} from '../../test/builders/project';
import {
  buildLoci,
  buildZip,
  createArchiveServices,
  importContent,
} from '../../test/drivers/import';

const PROJECT = buildProject();
const PROJECT_JSON = JSON.stringify(PROJECT, null, 2);
const LOCI_BYTES = buildZip({
  'project.json': PROJECT_JSON,
  'thumbnail.png': 'PNG',
});

describe('a project file as people save it', () => {
  it.each([
    ['unchanged', LOCI_BYTES],
    ['without a thumbnail', buildLoci()],
    [
      're-zipped by Finder',
      buildZip({
        'Fleur d’été/': '',
        'Fleur d’été/.DS_Store': 'metadata',
        'Fleur d’été/project.json': PROJECT_JSON,
        '__MACOSX/Fleur d’été/._project.json': 'metadata',
      }),
    ],
    [
      're-zipped with backslashes',
      buildZip({'piece\\Project.JSON': PROJECT_JSON}),
    ],
    [
      'compressed a second time',
      buildZip({'piece.loci': LOCI_BYTES, '__MACOSX/._piece.loci': 'metadata'}),
    ],
    [
      'with a BOM and CRLF',
      buildZip({
        'project.json': `\ufeff${PROJECT_JSON.replace(/\n/g, '\r\n')}`,
      }),
    ],
    ['with unknown keys', buildLoci({rating: 5})],
    [
      'with unsorted stops',
      buildLoci({
        palette: {
          ...PROJECT.palette,
          stops: [...PROJECT.palette.stops].reverse(),
        },
      }),
    ],
    ['as bare JSON', PROJECT_JSON],
    ['zipped under another entry name', buildZip({'Fern.json': PROJECT_JSON})],
  ])('opens %s', async (_, content) => {
    const result = await importContent(content);

    expect(result).toEqual({
      entries: [{project: PROJECT, warnings: []}],
      palettes: [],
      skippedFileCount: 0,
      skippedPaletteCount: 0,
      skippedFlameNames: [],
      isTruncated: false,
      isLibrary: false,
    });
  });

  it.each(['#AABBCC', '#abc', 'aabbcc'])(
    'opens with the color %s',
    async (background) => {
      const {entries} = await importContent(buildLoci({background}));

      expect(entries[0].project.background).toBe('#aabbcc');
    },
  );

  it.each(['PIECE.LOCI', 'piece.zip', 'piece', ''])(
    'opens under the name %j',
    async (name) => {
      const {entries} = await importContent(LOCI_BYTES, {name});

      expect(entries[0].project).toEqual(PROJECT);
    },
  );

  it.each([
    ['no id', {id: undefined}],
    ['no timestamps', {createdAt: undefined, updatedAt: undefined}],
    ['a timestamp that is not ISO 8601', {updatedAt: '9 Jan 2027'}],
  ])('opens with %s', async (_, fields) => {
    const {entries} = await importContent(buildLoci(fields));

    expect(entries[0].project.moves).toEqual(PROJECT.moves);
  });

  it('opens when its name resembles a flame file', async () => {
    const {entries} = await importContent(
      buildLoci({name: '<flame name="a">'}),
    );

    expect(entries[0].project.name).toBe('<flame name="a">');
  });

  it('turns an unknown bend into linear, with a warning that names it', async () => {
    const moves = [{...PROJECT.moves[0], bends: [{type: 'maze', amount: 0.5}]}];

    const {entries} = await importContent(buildLoci({moves}));

    expect(entries[0].project.moves[0].bends).toEqual([
      {type: 'linear', amount: 0.5, params: {}, phase: 'sum'},
    ]);
    expect(entries[0].warnings[0].message).toContain('“maze”');
  });

  it("turns the Lens's unknown bend into linear, with a warning", async () => {
    const lens = createLens({bend: {type: 'maze', amount: 0.5}});

    const {entries} = await importContent(buildLoci({lens}));

    expect(entries[0].project.lens.bend).toEqual({
      type: 'linear',
      amount: 0.5,
      params: {},
      phase: 'sum',
    });
    expect(entries[0].warnings[0].message).toContain('Lens uses “maze”');
  });
});

describe('a file from a desktop editor', () => {
  it.each([
    ['Fern v1.2.flame', 'Fern v1.2'],
    ['', 'Untitled'],
  ])('names the unnamed flame in %j %j', async (fileName, expectedName) => {
    const {entries} = await importContent(buildFlame(), {name: fileName});

    expect(entries).toMatchObject([{project: {name: expectedName}}]);
  });

  it.each([
    ['an invalid color', 'b {\ngradient:\n index=0 color=red\n}'],
    ['no colors', 'b {\ngradient:\n smooth=no\n}'],
    ['no closing brace', 'b {\ngradient:\n index=0 color=1'],
  ])('skips and counts a gradient with %s', async (_, corruptText) => {
    const buildGradient = (name) => `${name} {\ngradient:\n index=0 color=1\n}`;
    const text = [buildGradient('a'), corruptText, buildGradient('c')].join(
      '\n',
    );

    const result = await importContent(text, {name: 'pack.ugr'});

    expect(result).toMatchObject({
      palettes: [{name: 'a'}, {name: 'c'}],
      skippedPaletteCount: 1,
    });
  });

  it.each(['CANCELLED', 'WORKER_FAILED'])(
    'reads no further file of an archive after the error %s',
    async (code) => {
      const sendRequest = jest.fn().mockRejectedValue({code});
      const services = {...createArchiveServices(), workerPool: {sendRequest}};
      const archive = buildZip({
        'a.flame': buildFlame(),
        'b.flame': buildFlame(),
      });

      await Promise.allSettled([importContent(archive, {services})]);

      expect(sendRequest).toHaveBeenCalledTimes(1);
    },
  );

  it('opens a zipped pack of flames and palettes', async () => {
    const archive = buildZip({
      'pack/fern.flame': buildFlame(),
      'pack/sunrise.map': readFixtureText('sunrise.map'),
      'pack/twilight.ggr': 'GIMP Gradient\n1\n0 0.5 1 1 0 0 1 0 0 1 1 0 0',
      'pack/readme.txt': 'Thank you for downloading.',
    });

    const result = await importContent(archive, {name: 'pack.zip'});

    expect(result).toMatchObject({
      entries: [{project: {name: 'fern'}}],
      palettes: [{name: 'sunrise'}, {name: 'twilight'}],
      skippedFileCount: 0,
    });
  });
});

describe('temporary files', () => {
  it.each([
    ['success', LOCI_BYTES],
    ['failure', buildLoci({moves: []})],
  ])('are deleted after a %s', async (_, content) => {
    const services = createArchiveServices();
    const {fileSystem} = services;

    await Promise.allSettled([importContent(content, {services})]);

    expect(
      await fileSystem.listDirectory(`${fileSystem.cachesDirectory}/output`),
    ).toEqual([]);
  });
});
