import {strFromU8, strToU8, unzipSync} from 'fflate';

import {renderThumbnail} from '../../lib/renderer/render-thumbnail';
import {hasCurrentThumbnail} from '../../lib/storage/thumbnail-files';
import {startEditing, stopEditing} from '../../lib/store/autosave';
import {selectProject, updateProject} from '../../lib/store/editor';
import {
  addProject,
  addProjects,
  deleteProject,
  duplicateProject,
  loadLibrary,
  refreshThumbnail,
  renameProject,
  selectLibraryEntries,
  selectProjectNames,
} from '../../lib/store/library';
import {selectNotice} from '../../lib/store/notice-slice';
import {shareProjectFile} from '../../lib/store/sharing';
import {buildProject} from '../../test/builders/project';
import {
  launchStore,
  listStoredNames,
  readSharedFile,
} from '../../test/drivers/library';
import {createTestServices} from '../../test/fakes/services';

// A real thumbnail takes millions of iterations, so only one test renders it.
jest.mock('../../lib/renderer/render-thumbnail', () => ({
  renderThumbnail: jest.fn(),
}));

const PROJECT = buildProject({name: 'Fern'});

let services;
let store;

beforeEach(async () => {
  renderThumbnail.mockImplementation(async (_, {symmetry}) =>
    strToU8(`symmetry ${symmetry}`),
  );
  services = createTestServices();
  store = await launchStore(services, [PROJECT]);
});

it('deletes at launch a received file whose import was interrupted', async () => {
  const {fileSystem} = services;
  const directory = `${fileSystem.cachesDirectory}/incoming`;
  await fileSystem.makeDirectory(directory);
  await fileSystem.writeText(`${directory}/file`, '{}');

  await launchStore(services);

  expect(await fileSystem.hasPath(`${directory}/file`)).toBe(false);
});

describe('addProjects', () => {
  it('dates a new project now', async () => {
    const now = '2027-03-01T00:00:00.000Z';
    jest.useFakeTimers({now: new Date(now)});

    const project = await store.dispatch(addProject(PROJECT));

    expect(project).toMatchObject({createdAt: now, updatedAt: now});
  });

  it('numbers names that clash', async () => {
    await store.dispatch(addProjects([PROJECT, PROJECT]));

    expect(await listStoredNames(services)).toEqual([
      'Fern',
      'Fern (2)',
      'Fern (3)',
    ]);
  });

  it('numbers names that clash between concurrent calls', async () => {
    await Promise.all([
      store.dispatch(addProject(PROJECT)),
      store.dispatch(addProject(PROJECT)),
    ]);

    expect(await listStoredNames(services)).toEqual([
      'Fern',
      'Fern (2)',
      'Fern (3)',
    ]);
  });

  it('reuses the name of a project that failed to save', async () => {
    const template = buildProject({name: 'Moss'});
    services.fileSystem.setCapacity(0);
    await store.dispatch(addProject(template));
    services.fileSystem.setCapacity(Infinity);

    const project = await store.dispatch(addProject(template));

    expect(project.name).toBe('Moss');
  });

  it('keeps a numbered name within 60 characters', async () => {
    const template = buildProject({name: 'x'.repeat(60)});

    const projects = await store.dispatch(addProjects([template, template]));

    expect(projects[1].name).toBe(`${'x'.repeat(56)} (2)`);
  });

  it('waits for a library that is still loading', async () => {
    await launchStore(services, [
      buildProject({id: 'project-2', name: 'Moss'}),
    ]);
    store.dispatch(loadLibrary());

    const project = await store.dispatch(
      addProject(buildProject({name: 'Moss'})),
    );

    expect(project.name).toBe('Moss (2)');
  });

  it('uses no id, name or thumbnailPath of a template as a path', async () => {
    const writeText = jest.spyOn(services.fileSystem, 'writeText');
    const path = '../outside';

    const project = await store.dispatch(
      addProject(buildProject({id: path, name: path, thumbnailPath: path})),
    );

    expect(writeText.mock.calls).toEqual([
      [
        expect.stringMatching(/\/projects\/[\w-]{21}\.json\.tmp$/),
        expect.any(String),
      ],
    ]);
    expect(project.thumbnailPath).not.toContain('outside');
  });
});

it.each([
  {name: 'Moss', capacity: Infinity, isStored: true},
  {name: 'Moss', capacity: 0, isStored: false},
  {name: 'Fern', capacity: 0, isStored: true},
])(
  'resolves a rename to $name at capacity $capacity with $isStored',
  async ({name, capacity, isStored}) => {
    services.fileSystem.setCapacity(capacity);

    const result = await store.dispatch(renameProject(PROJECT.id, name));

    expect(result).toBe(isStored);
  },
);

describe('deleteProject', () => {
  it('removes the project before its file is deleted, so that it cannot be opened', async () => {
    const deletion = store.dispatch(deleteProject(PROJECT.id));

    expect(selectProjectNames(store.getState())).toEqual([]);
    await deletion;
  });

  it('lists the project again if its file cannot be deleted', async () => {
    jest
      .spyOn(services.fileSystem, 'deletePath')
      .mockRejectedValue(new Error('I/O error'));

    await store.dispatch(deleteProject(PROJECT.id));

    expect(selectProjectNames(store.getState())).toEqual(['Fern']);
  });
});

describe('on a full disk', () => {
  it.each([
    ['addProject', () => addProject(PROJECT)],
    ['duplicateProject', () => duplicateProject(PROJECT.id)],
    ['renameProject', () => renameProject(PROJECT.id, 'Moss')],
    ['shareProjectFile', () => shareProjectFile(PROJECT)],
  ])('%s names the cause and changes nothing', async (_, createThunk) => {
    services.fileSystem.setCapacity(0);

    await store.dispatch(createThunk());

    expect(selectNotice(store.getState())).toContain('Not enough space');
    expect(selectProjectNames(store.getState())).toEqual(['Fern']);
  });
});

describe('thumbnails', () => {
  it('copies the thumbnail to a duplicate', async () => {
    await store.dispatch(refreshThumbnail(PROJECT.id));

    await store.dispatch(duplicateProject(PROJECT.id));

    const entries = selectLibraryEntries(store.getState());
    expect(entries.map(hasCurrentThumbnail)).toEqual([true, true]);
  });

  it('stores none for a project that is deleted during the render', async () => {
    renderThumbnail.mockImplementation(async () => {
      await store.dispatch(deleteProject(PROJECT.id));
      return strToU8('PNG');
    });

    const thumbnail = await store.dispatch(refreshThumbnail(PROJECT.id));

    expect(thumbnail).toBeNull();
  });
});

describe('sharing the open project', () => {
  beforeEach(async () => {
    await store.dispatch(startEditing(PROJECT));
    store.dispatch(updateProject({symmetry: 5}));
  });

  // A save that still failed would be retried after the suite has ended.
  afterEach(async () => {
    jest.restoreAllMocks();
    await store.dispatch(stopEditing());
  });

  async function shareAndUnzip() {
    await store.dispatch(shareProjectFile(selectProject(store.getState())));
    return unzipSync(await readSharedFile(services));
  }

  it('includes pending edits in the JSON and the thumbnail', async () => {
    const files = await shareAndUnzip();

    expect(JSON.parse(strFromU8(files['project.json'])).symmetry).toBe(5);
    expect(strFromU8(files['thumbnail.png'])).toBe('symmetry 5');
  });

  it('includes a PNG as the thumbnail', async () => {
    renderThumbnail.mockImplementation(
      jest.requireActual('../../lib/renderer/render-thumbnail').renderThumbnail,
    );

    const files = await shareAndUnzip();

    expect(strFromU8(files['thumbnail.png'].subarray(1, 4))).toBe('PNG');
  });

  it('includes edits that could not be saved', async () => {
    jest
      .spyOn(services.fileSystem, 'moveFile')
      .mockRejectedValue(new Error('I/O error'));

    const files = await shareAndUnzip();

    expect(JSON.parse(strFromU8(files['project.json'])).symmetry).toBe(5);
  });
});
