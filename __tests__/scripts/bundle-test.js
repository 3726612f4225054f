import {
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {updateBundle} from '../../scripts/node/bundle';

let directory;

const getPath = (name) => path.join(directory, name);

const updateMainBundle = () =>
  updateBundle({main: getPath('entry.js')}, getPath('output'));

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'filigree-bundle-'));
  writeFileSync(getPath('entry.js'), "import './dependency';");
  writeFileSync(getPath('dependency.js'), "console.log('first');");
  await updateMainBundle();
});

afterEach(() => rmSync(directory, {recursive: true}));

it('keeps a bundle whose sources are unchanged', async () => {
  const {ino} = statSync(getPath('output/main.js'));

  await updateMainBundle();

  expect(statSync(getPath('output/main.js')).ino).toBe(ino);
});

it('builds again after an imported file changes', async () => {
  writeFileSync(getPath('dependency.js'), "console.log('second');");

  await updateMainBundle();

  expect(readFileSync(getPath('output/main.js'), 'utf8')).toContain('second');
});

it('builds again after the bundle is deleted', async () => {
  rmSync(getPath('output/main.js'));

  await updateMainBundle();

  expect(readFileSync(getPath('output/main.js'), 'utf8')).toContain('first');
});
