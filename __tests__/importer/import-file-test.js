import {strToU8, zipSync} from 'fflate';

import {describeImportError} from '../../lib/importer';
import {buildPalette, buildProject} from '../../test/builders';
import {buildFlame, readFixtureText} from '../../test/flame-builders';
import {
  buildZip,
  createArchiveServices,
  importContent,
} from '../../test/import-helpers';
import {createInProcessPool} from '../../test/in-process-worker';

const MEGABYTE = 1024 ** 2;
const PROJECT = buildProject({background: '#aabbcc'});
const PROJECT_JSON = JSON.stringify(PROJECT, null, 2);
const LOCI_BYTES = buildZip({
  'project.json': PROJECT_JSON,
  'thumbnail.png': 'PNG',
});

const buildLoci = (fields) =>
  buildZip({'project.json': JSON.stringify({...PROJECT, ...fields})});

/** Builds a small archive whose central directory declares an entry of `size` bytes. */
function buildLociWithDeclaredSize(size) {
  const bytes = zipSync({'project.json': strToU8(PROJECT_JSON)}, {level: 0});
  const view = new DataView(bytes.buffer);
  const directoryOffset = view.getUint32(bytes.length - 6, true);
  view.setUint32(directoryOffset + 24, size, true);
  return bytes;
}

const describeFailure = (content, options) =>
  importContent(content, options).catch(describeImportError);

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
    ['with an upper-case color', buildLoci({background: '#AABBCC'})],
    ['with a short color', buildLoci({background: '#abc'})],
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
      isLibrary: false,
    });
  });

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
    const moves = [
      {...PROJECT.moves[0], bends: [{type: 'crackle', amount: 0.5}]},
    ];

    const {entries} = await importContent(buildLoci({moves}));

    expect(entries[0].project.moves[0].bends).toEqual([
      {type: 'linear', amount: 0.5, params: {}},
    ]);
    expect(entries[0].warnings[0].message).toContain('“crackle”');
  });

  it('skips and counts a damaged project among several', async () => {
    const archive = buildZip({
      '1.project.json': '{',
      '2.project.json': PROJECT_JSON,
    });

    const result = await importContent(archive);

    expect(result).toMatchObject({
      entries: [{project: PROJECT}],
      skippedFileCount: 1,
    });
  });
});

it('keeps the valid palettes of a library archive that has an invalid one', async () => {
  const archive = buildZip({
    '1.project.json': PROJECT_JSON,
    'palettes.json': JSON.stringify([{stops: []}, PROJECT.palette]),
  });

  const result = await importContent(archive);

  expect(result).toMatchObject({
    palettes: [PROJECT.palette],
    skippedPaletteCount: 1,
    isLibrary: true,
  });
});

describe('a file from a desktop editor', () => {
  const importWithWorkers = (content, name) =>
    importContent(content, {
      name,
      services: {...createArchiveServices(), workerPool: createInProcessPool()},
    });

  it.each([
    ['Fern v1.2.flame', 'Fern v1.2'],
    ['', 'Untitled'],
  ])('names the unnamed flame in %j %j', async (fileName, expectedName) => {
    const {entries} = await importWithWorkers(buildFlame(), fileName);

    expect(entries).toMatchObject([{project: {name: expectedName}}]);
  });

  it.each([
    ['an invalid color', 'b {\ngradient:\n index=0 color=red\n}'],
    ['no colors', 'b {\ngradient:\n smooth=no\n}'],
    ['no closing brace', 'b {\ngradient:\n index=0 color=1'],
  ])('skips and counts a gradient with %s', async (_, damagedText) => {
    const buildGradient = (name) => `${name} {\ngradient:\n index=0 color=1\n}`;
    const text = [buildGradient('a'), damagedText, buildGradient('c')].join(
      '\n',
    );

    const result = await importWithWorkers(text, 'pack.ugr');

    expect(result).toMatchObject({
      palettes: [{name: 'a'}, {name: 'c'}],
      skippedPaletteCount: 1,
    });
  });

  it('reads no further file of an archive after a cancellation', async () => {
    const sendRequest = jest.fn().mockRejectedValue({code: 'CANCELLED'});
    const services = {...createArchiveServices(), workerPool: {sendRequest}};
    const archive = buildZip({
      'a.flame': buildFlame(),
      'b.flame': buildFlame(),
    });

    await Promise.allSettled([importContent(archive, {services})]);

    expect(sendRequest).toHaveBeenCalledTimes(1);
  });

  it('opens a zipped pack of flames and palettes', async () => {
    const archive = buildZip({
      'pack/fern.flame': buildFlame(),
      'pack/sunrise.map': readFixtureText('sunrise.map'),
      'pack/readme.txt': 'Thank you for downloading.',
    });

    const result = await importWithWorkers(archive, 'pack.zip');

    expect(result).toMatchObject({
      entries: [{project: {name: 'fern'}}],
      palettes: [{name: 'sunrise'}],
      skippedFileCount: 0,
    });
  });
});

describe('a refused file', () => {
  it.each([
    ['is empty', ''],
    ['is plain text', 'Shopping list'],
    ['is a truncated archive', LOCI_BYTES.slice(0, 200)],
    ['holds no project', buildZip({'thumbnail.png': 'PNG'})],
    ['is an empty library', buildZip({'palettes.json': '[]'})],
    [
      'holds truncated JSON',
      buildZip({'project.json': PROJECT_JSON.slice(0, 99)}),
    ],
    ['holds null', buildZip({'project.json': 'null'})],
    [
      'has its project above the root',
      buildZip({'../project.json': PROJECT_JSON}),
    ],
    [
      'has its project at an absolute path',
      buildZip({'/project.json': PROJECT_JSON}),
    ],
  ])('gets the message alone if it %s', async (_, content) => {
    expect(await describeFailure(content)).toEqual({
      title: "This file can't be opened.",
      detail: null,
    });
  });

  it.each([
    ['“moves”', {moves: []}],
    ['“symmetry”', {symmetry: 13}],
    ['“zoom”', {camera: {cx: 0, cy: 0}}],
    [
      '“weight” in Move 2',
      {moves: [PROJECT.moves[0], {...PROJECT.moves[1], weight: '1'}]},
    ],
  ])(
    'names %s as the location of an invalid value',
    async (expectedText, fields) => {
      const {detail} = await describeFailure(buildLoci(fields));

      expect(detail).toContain(expectedText);
    },
  );

  it('names a newer version as the cause', async () => {
    const {detail} = await describeFailure(buildLoci({fileVersion: 2}));

    expect(detail).toContain('newer version');
  });

  it('names a full disk as the cause', async () => {
    const services = createArchiveServices({capacity: LOCI_BYTES.length + 10});

    const {detail} = await describeFailure(LOCI_BYTES, {services});

    expect(detail).toContain('Not enough space');
  });

  it.each([
    ['32 MB', () => new Uint8Array(32 * MEGABYTE + 1)],
    ['128 MB unpacked', () => buildLociWithDeclaredSize(128 * MEGABYTE + 1)],
    [
      '10,000 entries',
      () => buildZip({...Array(10001).fill(new Uint8Array(0))}),
    ],
  ])(
    'is neither read nor extracted if it exceeds %s',
    async (_, buildContent) => {
      const services = createArchiveServices();
      const extractEntries = jest.spyOn(services.archiver, 'extractEntries');
      const readText = jest.spyOn(services.fileSystem, 'readText');

      const {detail} = await describeFailure(buildContent(), {services});

      expect(detail).toContain('too large');
      expect(extractEntries).not.toHaveBeenCalled();
      expect(readText).not.toHaveBeenCalled();
    },
  );

  it('holds more than 10,000 projects and palettes in all', async () => {
    const text = JSON.stringify(Array(5001).fill(buildPalette('#000', '#fff')));
    const archive = buildZip({
      'a/palettes.json': text,
      'b/palettes.json': text,
    });

    const {detail} = await describeFailure(archive);

    expect(detail).toContain('too many');
  });

  it('is not unpacked beyond two levels of archives', async () => {
    const archive = buildZip({
      'outer.loci': buildZip({'inner.loci': LOCI_BYTES}),
    });

    await expect(importContent(archive)).rejects.toThrow('archiveDepth');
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
