import {strToU8, zipSync} from 'fflate';

import {buildProject} from '../../test/builders/project';
import {
  buildZip,
  createArchiveServices,
  importContent,
  readFixtureBytes,
} from '../../test/drivers/import';

const PROJECT = buildProject();
const PROJECT_JSON = JSON.stringify(PROJECT, null, 2);

describe('a library archive', () => {
  it('skips and counts a project that is not JSON', async () => {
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

  it('skips and counts the projects that fail their checksum', async () => {
    const entries = ['Ash', 'Birch', 'Cedar', 'Elm', 'Fir'].map(
      (name, index) => [
        `${index}.project.json`,
        strToU8(JSON.stringify({...PROJECT, name})),
      ],
    );
    const archive = Buffer.from(
      zipSync(Object.fromEntries(entries), {level: 0}),
    );
    archive.write('Larch', archive.indexOf('Birch'));
    archive.write('Oak', archive.indexOf('Fir'));

    const result = await importContent(archive);

    expect(result.entries.map(({project}) => project.name)).toEqual([
      'Ash',
      'Cedar',
      'Elm',
    ]);
    expect(result.skippedFileCount).toBe(2);
  });

  it('skips and counts an invalid palette', async () => {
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

  it('is still one if its palettes are corrupt', async () => {
    const archive = buildZip({
      '1.project.json': PROJECT_JSON,
      'palettes.json': '[{',
    });

    expect(await importContent(archive)).toMatchObject({
      isLibrary: true,
      skippedFileCount: 1,
    });
  });

  it('opens with more than 10,000 projects and palettes', async () => {
    const {entries, palettes} = await importContent(
      readFixtureBytes('export-all-10001-items.loci'),
    );

    expect([entries.length, palettes.length]).toEqual([1, 10000]);
  });

  it('opens with more than 32 MB of palettes', async () => {
    const text = JSON.stringify([PROJECT.palette]).padEnd(33 * 1024 ** 2);

    const {palettes} = await importContent(buildZip({'palettes.json': text}));

    expect(palettes).toEqual([PROJECT.palette]);
  });

  describe('of 2 GB unpacked', () => {
    const archive = buildZip({
      '1.project.json': PROJECT_JSON,
      'palettes.json': '[]',
    });

    function createServices(capacity) {
      const services = createArchiveServices({capacity});
      const {listEntries} = services.archiver;
      services.archiver.listEntries = async (path) =>
        (await listEntries(path)).map((entry) => ({...entry, size: 1024 ** 3}));
      jest.spyOn(services.archiver, 'extractEntries');
      return services;
    }

    it('opens', async () => {
      const services = createServices(3 * 1024 ** 3);

      expect((await importContent(archive, {services})).entries).toHaveLength(
        1,
      );
    });

    it('is not extracted to a smaller disk', async () => {
      const services = createServices(1024 ** 3);

      await expect(importContent(archive, {services})).rejects.toMatchObject({
        code: 'NO_SPACE',
      });
      expect(services.archiver.extractEntries).not.toHaveBeenCalled();
    });
  });

  it('opens with upper-case entry names', async () => {
    const archive = buildZip({
      '1.PROJECT.JSON': PROJECT_JSON,
      'PALETTES.JSON': JSON.stringify([PROJECT.palette]),
    });

    const result = await importContent(archive);

    expect(result).toMatchObject({
      palettes: [PROJECT.palette],
      isLibrary: true,
    });
  });
});
