import fc from 'fast-check';

import {
  flushAutosave,
  selectSaveStatus,
  startEditing,
  stopEditing,
} from '../../lib/store/autosave';
import {selectProject, undoEdit, updateProject} from '../../lib/store/editor';
import {editArbitrary} from '../../test/builders/edit-arbitrary';
import {buildProject} from '../../test/builders/project';
import {launchStore, listStoredProjects} from '../../test/drivers/library';
import {createTestServices} from '../../test/fakes/services';

const NOW = '2027-03-01T00:00:00.000Z';
const PROJECT = buildProject({name: 'A', symmetry: 1});
const OTHER_PROJECT = buildProject({id: 'project-2', name: 'B'});

let services;
let store;

beforeEach(async () => {
  jest.useFakeTimers({now: new Date(NOW)});
  services = createTestServices();
  store = await launchStore(services, [PROJECT, OTHER_PROJECT]);
  await store.dispatch(startEditing(PROJECT));
});

const setSymmetry = (symmetry) => store.dispatch(updateProject({symmetry}));
const getSaveStatus = () => selectSaveStatus(store.getState());
const readProject = async () => (await listStoredProjects(services))[0];

async function getProjectAfterRestart() {
  return selectProject((await launchStore(services)).getState());
}

describe('an edit', () => {
  it('is not saved until a second passes without another', async () => {
    setSymmetry(2);
    await jest.advanceTimersByTimeAsync(999);
    setSymmetry(3);
    await jest.advanceTimersByTimeAsync(999);

    expect(await readProject()).toMatchObject({symmetry: 1});
    expect(getSaveStatus()).toBe('pending');
  });

  it('is saved within two seconds while other edits keep following', async () => {
    const unsavedCounts = [];

    for (let editCount = 1; editCount <= 24; editCount++) {
      store.dispatch(
        updateProject({camera: {...PROJECT.camera, cx: editCount}}),
      );
      await jest.advanceTimersByTimeAsync(500);
      unsavedCounts.push(editCount - (await readProject()).camera.cx);
    }

    expect(Math.max(...unsavedCounts)).toBe(3);
  });

  it('is saved and dated after a second', async () => {
    setSymmetry(2);

    await jest.advanceTimersByTimeAsync(1000);

    expect(await readProject()).toMatchObject({
      symmetry: 2,
      updatedAt: '2027-03-01T00:00:01.000Z',
    });
    expect(getSaveStatus()).toBe('saved');
  });

  it('of any kind is saved', async () => {
    const edits = fc.sample(editArbitrary, {seed: 1, numRuns: 80});
    const serializeContent = ({updatedAt, thumbnailPath, ...content}) =>
      JSON.parse(JSON.stringify(content));

    for (const edit of edits) {
      store.dispatch(edit);
      await jest.advanceTimersByTimeAsync(1000);

      expect(serializeContent(await readProject())).toEqual(
        serializeContent(selectProject(store.getState())),
      );
    }
  });

  it('is not saved over a later one when saves overlap', async () => {
    setSymmetry(2);
    const firstFlush = store.dispatch(flushAutosave());
    setSymmetry(3);

    await Promise.all([firstFlush, store.dispatch(flushAutosave())]);

    expect(await readProject()).toMatchObject({symmetry: 3});
  });

  it('is saved at once when editing stops', async () => {
    setSymmetry(2);

    await store.dispatch(stopEditing());

    expect(await readProject()).toMatchObject({symmetry: 2});
  });

  it('is saved when another project opens', async () => {
    setSymmetry(2);

    await store.dispatch(startEditing(OTHER_PROJECT));

    expect(await readProject()).toMatchObject({symmetry: 2});
    expect(getSaveStatus()).toBe('saved');
  });

  it('is reverted on disk by an undo during its save', async () => {
    setSymmetry(2);
    const flush = store.dispatch(flushAutosave());

    store.dispatch(undoEdit());
    await flush;

    expect(await readProject()).toMatchObject({symmetry: 1});
  });
});

it('keeps the date of a project that is closed without an edit', async () => {
  await store.dispatch(stopEditing());

  expect(await readProject()).toMatchObject({updatedAt: PROJECT.updatedAt});
});

describe('a failed save', () => {
  beforeEach(async () => {
    services.fileSystem.setCapacity(0);
    setSymmetry(2);
    await jest.advanceTimersByTimeAsync(1000);
  });

  it('stays reported during further edits', () => {
    setSymmetry(3);

    expect(getSaveStatus()).toBe('failed');
  });

  it('keeps the edits for a retry', async () => {
    services.fileSystem.setCapacity(Infinity);

    await store.dispatch(flushAutosave());

    expect(await readProject()).toMatchObject({symmetry: 2});
    expect(getSaveStatus()).toBe('saved');
  });

  it('keeps the project open', async () => {
    expect(await store.dispatch(stopEditing())).toBe(false);
  });

  it('is not repeated after its edits are discarded', async () => {
    setSymmetry(3);
    services.fileSystem.setCapacity(Infinity);

    await store.dispatch(stopEditing({shouldDiscardEdits: true}));
    await jest.advanceTimersByTimeAsync(1000);

    expect(await readProject()).toMatchObject({symmetry: 1});
  });
});

describe('the next launch', () => {
  it('reopens the last autosave after a crash', async () => {
    setSymmetry(2);
    await jest.advanceTimersByTimeAsync(1000);
    setSymmetry(3);

    expect(await getProjectAfterRestart()).toMatchObject({
      name: 'A',
      symmetry: 2,
    });
  });

  it('opens no project after a normal exit', async () => {
    await store.dispatch(stopEditing());

    expect(await getProjectAfterRestart()).toBeNull();
  });
});
