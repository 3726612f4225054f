import {importPastedText} from '../../lib/importer';
import {readFixtureText} from '../../test/builders/flame';
import {createInProcessPool} from '../../test/fakes/in-process-worker';

const PACK_TEXT = readFixtureText('apophysis-pack.flame');

const pasteText = (text) =>
  importPastedText({workerPool: createInProcessPool()}, text);

it.each([
  ['in a forum post', (text) => `I <3 this [code]${text}[/code] Enjoy <3`],
  ['in unclosed HTML', (text) => `<p>Params:<br>${text}<br>Tweak away`],
  [
    'in a quoted mail',
    (text) => `Ada <ada@example.org> wrote:\n${text.replace(/^/gm, '> ')}`,
  ],
  ['with typographic quotes', (text) => text.replace(/"([^"]*)"/g, '”$1″')],
  ['on one line', (text) => text.replace(/\s*\n\s*/g, ' ')],
])('reads the same flames %s', async (_, changeText) => {
  const expectedResult = await pasteText(PACK_TEXT);

  const result = await pasteText(changeText(PACK_TEXT));

  expect(result).toEqual(expectedResult);
  expect(result).toMatchObject({entries: [{}, {}], isTruncated: false});
});

it('reports a last flame that was copied only in part', async () => {
  const text = PACK_TEXT.slice(0, PACK_TEXT.lastIndexOf('<xform'));

  expect(await pasteText(text)).toMatchObject({
    entries: [{project: {name: 'Lantern'}}],
    isTruncated: true,
  });
});

it('keeps typographic quotes inside a name', async () => {
  const {entries} = await pasteText(PACK_TEXT.replace('Lantern', 'E=“mc”'));

  expect(entries[0].project.name).toBe('E=“mc”');
});

it('reads copied gradients', async () => {
  const {palettes} = await pasteText(readFixtureText('gradients.ugr'));

  expect(palettes).toHaveLength(2);
});

it.each(['', 'Shopping list'])('rejects %j', async (text) => {
  await expect(pasteText(text)).rejects.toMatchObject({code: 'MALFORMED_FILE'});
});
