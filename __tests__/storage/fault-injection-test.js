/**
 * Runs a seeded sequence of every user action, starting from the files of release 1.0.0, once for
 * each of its file operations, with a fault in that operation.
 */
import {weakMapMemoize} from '@reduxjs/toolkit';

import {createRandom} from '../../lib/math/random';
import {
  selectCorruptFiles,
  selectStoredProjects,
} from '../../lib/store/library';
import {selectSavedPalettes} from '../../lib/store/palettes';
import {selectSettings} from '../../lib/store/settings';
import {createMemoryFileSystem} from '../../scripts/services/memory-file-system';
import {launchStore} from '../../test/drivers/library';
import {USER_ACTIONS} from '../../test/drivers/user-actions';
import {
  removeLastBrace,
  writeVersion1Documents,
} from '../../test/drivers/version-1';
import {createFaultyFileSystem} from '../../test/fakes/faulty-file-system';
import {copyWithPowerLoss} from '../../test/fakes/power-loss';
import {createFakeRenderer} from '../../test/fakes/renderer';
import {createTestServices} from '../../test/fakes/services';

/** The time that a write takes to reach the disk with the default settings of Linux. */
const WRITEBACK_DELAY_MS = 35000;

const PAUSES_MS = [500, 2000, 2000, 20000, 40000, 90000];
const NO_FAULT = {operationIndex: Infinity, isCrash: false};
const STEP_NAMES = [
  ...Object.keys(USER_ACTIONS),
  'editProject',
  'changeSetting',
  'restart',
];

const renderer = createFakeRenderer();
const launchOnDisk = (fileSystem) =>
  launchStore(createTestServices({fileSystem, renderer}));

function shuffleSteps(seed) {
  const random = createRandom(seed);
  return STEP_NAMES.map((name) => ({
    name,
    pauseMs: PAUSES_MS[Math.floor(random() * PAUSES_MS.length)],
    sortKey: random(),
  })).sort((first, second) => first.sortKey - second.sortKey);
}

async function createDisk({platform, isSettingsFileCorrupt}) {
  jest.setSystemTime(new Date('2027-03-01'));
  const disk = createMemoryFileSystem({platform});
  await writeVersion1Documents(disk);
  if (isSettingsFileCorrupt) {
    await removeLastBrace(disk, 'settings/settings.json');
  }
  jest.setSystemTime(new Date('2027-03-02'));
  return disk;
}

/** Runs `steps` until they end or `fault` crashes. `history` holds each state that the app showed. */
async function runSteps(disk, steps, fault) {
  const fileSystem = createFaultyFileSystem(disk, fault);
  const hasCrashed = () =>
    fault.isCrash && fileSystem.getOperationCount() > fault.operationIndex;
  const history = [];
  let store;
  const recordState = () =>
    history.push({time: Date.now(), state: store.getState()});

  async function restartApp() {
    // After a failed launch, the user presses "Retry".
    const launchApp = () => launchOnDisk(fileSystem);
    store = await launchApp().catch(launchApp);
    if (!hasCrashed()) {
      store.subscribe(recordState);
      recordState();
    }
  }

  function runAction(name, serialNumber) {
    const [project] = selectStoredProjects(store.getState());
    const [palette] = selectSavedPalettes(store.getState());
    return store.dispatch(USER_ACTIONS[name]({project, palette, serialNumber}));
  }

  for (const [index, {name, pauseMs}] of steps.entries()) {
    jest.advanceTimersByTime(pauseMs);
    const [{reason: error}] = await Promise.allSettled([
      name === 'restart' ? restartApp() : runAction(name, index),
    ]);
    if (hasCrashed()) {
      break;
    }
    if (error) {
      throw error;
    }
  }
  return {history, operationCount: fileSystem.getOperationCount()};
}

/** The states of a history share most of their projects and palettes. */
const serializeItem = weakMapMemoize((item) => JSON.stringify(item));

/** Returns the JSON of each project by its id, and of each saved palette by its name. */
const selectWork = (state) =>
  Object.fromEntries(
    [...selectStoredProjects(state), ...selectSavedPalettes(state)].map(
      (item) => [item.id ?? item.name, serializeItem(item)],
    ),
  );

const selectItems = (state) => ({
  ...selectWork(state),
  setting: selectSettings(state).lastRenderSize,
});

/** Returns the keys whose value in `state` is neither the last synced one nor a later one. */
function findLostKeys(state, history, syncedAt) {
  const syncedIndex = history.findLastIndex(({time}) => time <= syncedAt);
  const versions = history
    .slice(syncedIndex)
    .map((record) => selectItems(record.state));
  const items = selectItems(state);
  return Object.keys({...versions[0], ...items}).filter(
    (key) => !versions.some((version) => version[key] === items[key]),
  );
}

/** Runs `scenario` once for each of its file operations, with a fault in that operation. */
async function runWithEachFault(scenario, {isCrash}) {
  const steps = [{name: 'restart', pauseMs: 0}, ...shuffleSteps(scenario.seed)];
  const cleanRun = await runSteps(await createDisk(scenario), steps, NO_FAULT);
  const initialRecord = {...cleanRun.history[0], time: -Infinity};
  const runs = [];
  while (runs.length <= cleanRun.operationCount) {
    const operationIndex = runs.length;
    const disk = await createDisk(scenario);
    const {history} = await runSteps(disk, steps, {operationIndex, isCrash});
    runs.push({
      operationIndex,
      disk,
      history: [initialRecord, ...history],
      endTime: Date.now(),
    });
  }
  return runs;
}

describe.each([
  {seed: 1, platform: 'ios', isSettingsFileCorrupt: false},
  {seed: 2, platform: 'android', isSettingsFileCorrupt: true},
])('seed $seed on $platform', (scenario) => {
  describe.each([
    {description: 'fails', isCrash: false},
    {description: 'is interrupted', isCrash: true},
  ])('if any file operation $description', (fault) => {
    let runs;

    beforeAll(async () => {
      jest.useFakeTimers();
      runs = await runWithEachFault(scenario, fault);
    });

    beforeEach(() => jest.useFakeTimers({now: runs.at(-1).endTime}));

    /** Launches the app on a copy of the run's disk, and resolves with its state. */
    async function restartAfter({disk, operationIndex}, {syncedAt}) {
      const copy = createMemoryFileSystem(scenario);
      const random = createRandom(operationIndex);
      await copyWithPowerLoss(disk, copy, {syncedAt, random});
      return (await launchOnDisk(copy)).getState();
    }

    it('restarts with the work that it showed', async () => {
      for (const run of runs) {
        const state = await restartAfter(run, {syncedAt: Infinity});

        expect([
          run.operationIndex,
          selectWork(state),
          selectCorruptFiles(state),
        ]).toEqual([
          run.operationIndex,
          selectWork(run.history.at(-1).state),
          [],
        ]);
      }
    });

    it('restarts after a power loss with the last synced versions or later ones', async () => {
      for (const run of runs) {
        const syncedAt = run.endTime - WRITEBACK_DELAY_MS;

        const state = await restartAfter(run, {syncedAt});

        expect([
          run.operationIndex,
          findLostKeys(state, run.history, syncedAt),
        ]).toEqual([run.operationIndex, []]);
      }
    });
  });
});
