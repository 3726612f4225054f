import fc from 'fast-check';

import {isFlameText} from '../../lib/formats/flame';
import {listFileWarnings} from '../../lib/importer';
import {importFlames} from '../../lib/importer/import-flames';
import {projectSchema} from '../../lib/project/schema';
import {
  buildFlame,
  buildXform,
  importFlameText,
  readFixtureText,
} from '../../test/builders/flame';
import {importContent} from '../../test/drivers/import';

const PACK_TEXT = readFixtureText('apophysis-pack.flame');
const SHEEP_TEXT = readFixtureText('sheep.flam3');
const JWILDFIRE_TEXT = readFixtureText('jwildfire.flame');
const PROPERTY_OPTIONS = {seed: 1, numRuns: 60};

const buildNamedFlame = (name, children) =>
  buildFlame({attributes: `name="${name}"`, children});
const getNames = (results) => results.map(({project}) => project.name);

function expectMalformedFile(error) {
  expect(error).toMatchObject({code: 'MALFORMED_FILE'});
}

describe('isFlameText', () => {
  it.each([
    ['\ufeff<?xml version="1.0"?><Flames><FLAME\r\nname="a">', true],
    ['<jwf-flame>', true],
    ['[code]<flame name="From a forum">', true],
    ['<flames></flames>', false],
    ['', false],
  ])('classifies %j as %s', (text, expected) => {
    expect(isFlameText(text)).toBe(expected);
  });
});

describe('importFlames', () => {
  it.each([
    ['Apophysis', PACK_TEXT, ['Lantern', 'Fern & frost']],
    ['Electric Sheep', SHEEP_TEXT, ['Pinwheel']],
    ['JWildfire', JWILDFIRE_TEXT, ['Tide']],
  ])(
    'opens a file in the style of %s without a warning',
    async (_, text, expectedNames) => {
      const results = await importFlameText(text);

      expect(getNames(results)).toEqual(expectedNames);
      expect(results.flatMap(({warnings}) => warnings)).toEqual([]);
    },
  );

  it('follows the conventions of JWildfire', async () => {
    const [{project}] = await importFlameText(JWILDFIRE_TEXT);

    expect(project).toMatchObject({
      moves: [
        {bends: [{type: 'linear'}]},
        {bends: [{params: {power: 2}}, {params: {power: 5}}]},
      ],
      camera: {zoom: 1.5},
      background: '#003300',
      palette: {stops: [{color: '#0040ff'}, {color: '#ffffff'}]},
    });
  });

  it.each([
    ['a BOM and CRLF', (text) => `\ufeff${text.replace(/\n/g, '\r\n')}`],
    ['no root', (text) => text.replace(/<\/?Flames.*/g, '')],
    [
      'a declaration and a comment',
      (text) => `<?xml version="1.0"?><!-- <flame > -->${text}`,
    ],
    [
      'the no-break spaces of a web page',
      (text) => text.replace(/ /g, '\u00a0'),
    ],
    ['single quotes', (text) => text.replace(/"/g, "'")],
    [
      'upper-case names',
      (text) => text.replace(/<\/?\w+|\w+=/g, (name) => name.toUpperCase()),
    ],
    [
      'flames in the edit history',
      (text) =>
        text.replace('</flame>', `<edit><edit/>${buildFlame()}</edit></flame>`),
    ],
    [
      'a chunk boundary in a palette',
      (text) => text.replace('"RGB">', `"RGB">${' '.repeat(31500)}`),
    ],
  ])('gives the same result with %s', async (_, changeText) => {
    const expectedResults = await importFlameText(PACK_TEXT);

    const results = await importFlameText(changeText(PACK_TEXT));

    expect(results).toEqual(expectedResults);
  });

  it.each([
    [' ', 'File name'],
    ['x'.repeat(100), 'x'.repeat(60)],
    ['Two\r\nlines', 'Two lines'],
  ])('makes a valid name of %j', async (name, expectedName) => {
    const results = await importFlameText(buildNamedFlame(name));

    expect(getNames(results)).toEqual([expectedName]);
  });

  it.each([
    ['no transform', buildNamedFlame('Broken', '')],
    ['no end tag', buildNamedFlame('Broken').replace('</flame>', '')],
    ['too few coefs', buildNamedFlame('Broken', buildXform('coefs="1 0 0"'))],
    [
      'an invalid amount',
      buildNamedFlame('Broken', buildXform('swirl="-1.#IND"')),
    ],
    ['a negative weight', buildNamedFlame('Broken', buildXform('weight="-1"'))],
    ['a scale of 0', buildFlame({attributes: 'name="Broken" scale="0"'})],
  ])('names a flame with %s and opens the rest', async (_, brokenFlame) => {
    const text = `<flames>${buildNamedFlame('First')}${brokenFlame}${buildNamedFlame('Last')}</flames>`;

    const result = await importContent(text);

    expect(getNames(result.entries)).toEqual(['First', 'Last']);
    expect(listFileWarnings(result)).toMatchObject([
      {message: expect.stringContaining('“Broken”')},
    ]);
  });

  it.each(['', 'Hello', '<flames/>', '<flame/>'])(
    'rejects %j',
    async (text) => {
      await expect(importFlameText(text)).rejects.toMatchObject({
        code: 'MALFORMED_FILE',
      });
    },
  );

  it.each([
    ['textLength', () => ' '.repeat(32 * 1024 * 1024 + 1)],
    ['flameCount', () => '<flame/>'.repeat(2001)],
    ['nestingDepth', () => '<edit>'.repeat(1001)],
    [
      'elementCountPerFlame',
      () => buildFlame({children: '<color/>'.repeat(5001)}),
    ],
    [
      'attributeCountPerElement',
      () => buildFlame({attributes: 'a="1" '.repeat(5001)}),
    ],
  ])('enforces the limit on %s', async (limitName, buildText) => {
    await expect(importFlameText(buildText())).rejects.toMatchObject({
      code: 'FILE_TOO_LARGE',
      message: expect.stringContaining(limitName),
    });
  });

  it('converts no flame of a pack that has too many', async () => {
    const workerPool = {sendRequest: jest.fn()};
    const text = buildFlame().repeat(2001);

    await Promise.allSettled([
      importFlames(text, {workerPool, defaultName: ''}),
    ]);

    expect(workerPool.sendRequest).toHaveBeenCalledTimes(0);
  });

  it('opens only whole flames of a truncated pack, and warns', async () => {
    const wholeResults = await importFlameText(PACK_TEXT);
    const property = fc.asyncProperty(
      fc.nat(PACK_TEXT.trimEnd().length - 1),
      async (length) => {
        const text = PACK_TEXT.slice(0, length);

        const result = await importContent(text).catch(expectMalformedFile);

        const wholeCount = text.split('</flame>').length - 1;
        expect(result?.entries ?? []).toEqual(
          wholeResults.slice(0, wholeCount),
        );
        if (result) {
          expect(listFileWarnings(result)[0].title).toBe(
            'This file ends early',
          );
        }
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('yields valid projects or a coded error for any attribute values', async () => {
    const valueArbitrary = fc.oneof(
      fc.constantFrom('0', '-1', '1e30', '1e-320'),
      fc.array(fc.double(), {maxLength: 6}).map((values) => values.join(' ')),
      fc.string(),
    );
    const property = fc.asyncProperty(
      fc.constantFrom(PACK_TEXT, SHEEP_TEXT, JWILDFIRE_TEXT),
      fc.array(fc.tuple(fc.nat(), valueArbitrary), {
        minLength: 1,
        maxLength: 4,
      }),
      async (text, edits) => {
        const parts = text.split('"');
        const valueCount = (parts.length - 1) / 2;
        edits.forEach(([index, value]) => {
          parts[2 * (index % valueCount) + 1] = value;
        });

        const results = await importFlameText(parts.join('"')).catch(
          expectMalformedFile,
        );

        results?.forEach(({project}) =>
          expect(projectSchema.parse(project)).toEqual(project),
        );
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
