import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  watch,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {buildProject} from '../../test/builders/project';
import {renderPng} from '../../test/drivers/render-project';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'filigree-render-'));

afterAll(() => rmSync(rootDirectory, {recursive: true}));

function prepareRun(inputText, {outputName = 'output.png', passes = 5} = {}) {
  const directory = mkdtempSync(path.join(rootDirectory, 'run-'));
  const inputPath = path.join(directory, 'input.json');
  const outputPath = path.join(directory, outputName);
  writeFileSync(inputPath, inputText);
  const options = `--size 40x30 --passes ${passes} --workers 2`.split(' ');
  const args = [
    'scripts/run-bundled.js',
    'scripts/render.js',
    inputPath,
    '--output',
    outputPath,
    ...options,
  ];
  return {args, directory, outputPath};
}

function runRender(inputText, options) {
  const {args, directory, outputPath} = prepareRun(inputText, options);
  const result = spawnSync(process.execPath, args, {encoding: 'utf8'});
  return {...result, directory, outputPath};
}

describe('for a project with an unknown bend', () => {
  let result;

  function buildProjectWithBend(type) {
    const project = buildProject();
    project.moves[0].bends = [{type, amount: 1, params: {}}];
    return project;
  }

  beforeAll(() => {
    result = runRender(JSON.stringify(buildProjectWithBend('maze')));
  });

  it("writes the same PNG on threads as the app's job does in process", async () => {
    const expectedPng = await renderPng(buildProjectWithBend('linear'), {
      width: 40,
      height: 30,
      passes: 5,
    });

    expect(readFileSync(result.outputPath)).toEqual(expectedPng);
  });

  it('prints the import warning to standard error', () => {
    expect(result.stderr).toMatch(/^warning: Move 1 uses “maze”/);
  });
});

it("writes the project's clip as a GIF", () => {
  const changes = [{targetId: 'move-1', param: 'rotation', from: 0, to: 360}];
  const project = buildProject({
    clip: {changes, durationSec: 1, fps: 15, format: 'mp4'},
  });

  const {outputPath} = runRender(JSON.stringify(project), {
    outputName: 'output.gif',
  });

  expect(readFileSync(outputPath, 'latin1')).toMatch(/^GIF89a/);
});

describe('for a refused input', () => {
  let result;

  beforeAll(() => {
    result = runRender('{');
  });

  it("exits with 1 and the app's message", () => {
    expect(result).toMatchObject({
      status: 1,
      stderr: "This file can't be opened.\n",
    });
  });

  it('writes nothing', () => {
    expect(readdirSync(result.directory)).toEqual(['input.json']);
  });
});

it('leaves no partial file after Ctrl-C', async () => {
  const {args, directory} = prepareRun(JSON.stringify(buildProject()), {
    passes: 1e6,
  });
  const watcher = watch(directory);
  const child = spawn(process.execPath, args);
  await once(watcher, 'change');
  watcher.close();

  child.kill('SIGINT');
  await once(child, 'exit');

  expect(readdirSync(directory)).toEqual(['input.json']);
});
