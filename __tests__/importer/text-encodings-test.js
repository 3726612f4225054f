import {listFileWarnings} from '../../lib/importer';
import {buildFlame} from '../../test/builders/flame';
import {buildProject} from '../../test/builders/project';
import {importContent, readFixtureBytes} from '../../test/drivers/import';

const encodeUtf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');

describe.each([
  ['UTF-8', (text) => Buffer.from(text)],
  ['UTF-16LE', encodeUtf16],
  ['UTF-16BE', (text) => encodeUtf16(text).swap16()],
])('a file in %s', (_, encodeText) => {
  const name = 'Été 🔥';
  const flame = buildFlame({attributes: `name="${name}"`});

  it.each([
    ['a flame', flame],
    ['a flame after 100 kB of text', `${'é'.repeat(50001)}${flame}`],
    ['a project', JSON.stringify(buildProject({name}))],
  ])('keeps the name of %s', async (__, text) => {
    const {entries} = await importContent(encodeText(text));

    expect(entries).toMatchObject([{project: {name}, warnings: []}]);
  });
});

it('opens a .map file in UTF-16', async () => {
  const {palettes} = await importContent(readFixtureBytes('utf16le.map'));

  expect(palettes[0].stops.at(-1)).toEqual({pos: 1, color: '#0000ff'});
});

it('opens a palette file with a stray U+0000', async () => {
  const {palettes} = await importContent(
    'a\0 {\ngradient:\n index=0 color=1\n}',
  );

  expect(palettes).toHaveLength(1);
});

describe('a name in Latin-1', () => {
  const expectedWarnings = [
    {
      title: 'Some letters couldn’t be read',
      message: expect.stringContaining('“\ufffdt\ufffd”'),
    },
  ];

  it('gives its flame a warning', async () => {
    const {entries} = await importContent(readFixtureBytes('latin1.flame'));

    expect(entries[0].warnings).toEqual(expectedWarnings);
  });

  it('gives its palette file a warning', async () => {
    const text = 'Été {\ngradient:\n index=0 color=255\n}';

    const result = await importContent(Buffer.from(text, 'latin1'));

    expect(listFileWarnings(result)).toEqual(expectedWarnings);
  });
});
