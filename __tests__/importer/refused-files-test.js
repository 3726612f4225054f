import {strToU8, zipSync} from 'fflate';

import {describeImportError} from '../../lib/importer';
import {handleRequest} from '../../lib/workers/handle-request';
import {buildFlame, buildXform} from '../../test/builders/flame';
import {buildPalette, buildProject} from '../../test/builders/project';
import {
  buildLoci,
  buildZip,
  createArchiveServices,
  importContent,
} from '../../test/drivers/import';

const MEGABYTE = 1024 ** 2;
const PROJECT = buildProject();
const PROJECT_JSON = JSON.stringify(PROJECT);
const LOCI_BYTES = buildLoci();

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

describe('a refused file', () => {
  it.each([
    ['is plain text', 'Shopping list'],
    ['is a truncated archive', LOCI_BYTES.slice(0, 200)],
    ['holds no project', buildZip({'thumbnail.png': 'PNG'})],
    ['is an empty library', buildZip({'palettes.json': '[]'})],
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
      isRetryable: false,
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

  it.each([
    ['is truncated', PROJECT_JSON.slice(0, 99)],
    ['has a trailing comma', PROJECT_JSON.replace(/}$/, ',}')],
  ])('names the JSON as the cause if that %s', async (_, text) => {
    const {detail} = await describeFailure(buildZip({'project.json': text}));

    expect(detail).toContain('JSON');
  });

  it.each([
    ['an empty file', '', 'empty'],
    ['a truncated flame', buildFlame().slice(0, 60), 'ends early'],
    [
      'an invalid flame',
      buildFlame({
        attributes: 'name="Fern"',
        children: buildXform('swirl="NaN"'),
      }),
      '“Fern”',
    ],
    ['an invalid color', '0 0 0\n0 0 256', 'colors'],
  ])('names %s as the cause', async (_, text, expectedText) => {
    const {detail} = await describeFailure(text);

    expect(detail).toContain(expectedText);
  });

  it('is decoded no further than its start if it is a photo', async () => {
    const photo = new Uint8Array(5 * MEGABYTE).fill(0x9c);
    photo.set([0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10]);
    const sendRequest = jest.fn(async (request) => handleRequest(request));
    const services = {...createArchiveServices(), workerPool: {sendRequest}};

    const {detail} = await describeFailure(photo, {
      name: 'IMG_1.JPG',
      services,
    });

    expect(detail).toContain('picture');
    expect(sendRequest.mock.calls.map(([{bytes}]) => bytes.length)).toEqual([
      16 * 1024,
    ]);
  });

  it('is not called damaged if the device fails to read it', async () => {
    const services = createArchiveServices();
    jest
      .spyOn(services.fileSystem, 'readBytes')
      .mockRejectedValue(new Error('EIO'));

    expect(await describeFailure(LOCI_BYTES, {services})).toMatchObject({
      detail: expect.stringContaining('device couldn’t read'),
      isRetryable: true,
    });
  });

  it('names a newer version as the cause', async () => {
    const {detail} = await describeFailure(buildLoci({fileVersion: 3}));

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
      () => zipSync({...Array(10001).fill(new Uint8Array(0))}, {level: 0}),
    ],
  ])(
    'is neither decoded nor extracted if it exceeds %s',
    async (_, buildContent) => {
      const services = createArchiveServices();
      const extractEntries = jest.spyOn(services.archiver, 'extractEntries');
      const sendRequest = jest.fn();

      const {detail} = await describeFailure(buildContent(), {
        services: {...services, workerPool: {sendRequest}},
      });

      expect(detail).toContain('too large');
      expect(extractEntries).not.toHaveBeenCalled();
      expect(sendRequest).not.toHaveBeenCalled();
    },
  );

  it('names the limit if it holds more than 10,000 projects and palettes', async () => {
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
