/** Renders a file through the app's own importer, worker pool and jobs. */
import {rmSync} from 'node:fs';
import {rename} from 'node:fs/promises';
import {extname} from 'node:path';
import {parseArgs} from 'node:util';

import {assertImageSize, parseSize} from '../lib/renderer/image-size';
import {readProject} from './node/read-project';
import {DEFAULT_WORKER_COUNT, runWithWorkerPool} from './node/worker-pool';
import {writeClip} from './node/write-clip';
import {writeImage} from './node/write-image';

const USAGE =
  'Usage: npm run render -- INPUT --output FILE.png|FILE.gif [--size WxH] [--passes N] [--workers N]';

const WRITERS = {'.png': writeImage, '.gif': writeClip};

const INTERRUPTED_EXIT_CODE = 130;

function parsePositiveInteger(optionName, text) {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new RangeError(
      `--${optionName} must be a positive integer, got ${text}`,
    );
  }
  return Number(text);
}

function parseOptions() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      output: {type: 'string', default: ''},
      size: {type: 'string', default: '1080x1080'},
      passes: {type: 'string', default: '60'},
      workers: {type: 'string', default: String(DEFAULT_WORKER_COUNT)},
    },
  });
  const writeOutput = WRITERS[extname(values.output).toLowerCase()];
  if (
    positionals.length !== 1 ||
    !writeOutput ||
    !/^\d+x\d+$/.test(values.size)
  ) {
    throw new Error(USAGE);
  }
  const size = parseSize(values.size);
  assertImageSize(size);
  return {
    inputPath: positionals[0],
    outputPath: values.output,
    writeOutput,
    size,
    passes: parsePositiveInteger('passes', values.passes),
    workerCount: parsePositiveInteger('workers', values.workers),
  };
}

async function renderFile(
  workerPool,
  {inputPath, outputPath, writeOutput, size, passes},
) {
  const {project, warnings} = await readProject(workerPool, inputPath);
  warnings.forEach((message) => console.error(`warning: ${message}`));
  if (writeOutput === writeClip && !project.clip) {
    throw new Error('This piece has no clip. Add a change in Animate first.');
  }
  // A failed or interrupted render leaves no partial file, and keeps an existing one.
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  process.on('exit', () => rmSync(temporaryPath, {force: true}));
  await writeOutput(workerPool, project, {
    ...size,
    passes,
    outputPath: temporaryPath,
  });
  await rename(temporaryPath, outputPath);
}

async function runCommand() {
  const options = parseOptions();
  await runWithWorkerPool(
    (workerPool) => renderFile(workerPool, options),
    options.workerCount,
  );
}

// Without a listener, Ctrl-C ends the process before its `exit` listeners run.
process.on('SIGINT', () => process.exit(INTERRUPTED_EXIT_CODE));

runCommand().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
