import {createProjectStore} from '../../lib/storage/project-store';
import {hasCurrentThumbnail} from '../../lib/storage/thumbnail-files';
import {createMemoryFileSystem} from '../../scripts/services/memory-file-system';
import {buildProject} from '../../test/builders/project';

const PNG_BYTES = Uint8Array.of(137, 80, 78, 71);
const LATER_TIMESTAMP = '2027-02-01T00:00:00.000Z';

let fileSystem;
let projectStore;

beforeEach(() => {
  fileSystem = createMemoryFileSystem();
  projectStore = createProjectStore(fileSystem);
});

const getPath = (relativePath) =>
  `${fileSystem.documentsDirectory}/${relativePath}`;

async function listFileNames(directoryName) {
  const entries = await fileSystem.listDirectory(getPath(directoryName));
  return entries.map(({name}) => name).sort();
}

describe('listProjects', () => {
  it('is empty in a fresh install', async () => {
    expect(await projectStore.listProjects()).toEqual({
      entries: [],
      corruptFiles: [],
    });
  });

  it('leaves one JSON file for a project whose last save is a minute old', async () => {
    jest.useFakeTimers();
    await projectStore.saveProject(buildProject());
    await projectStore.saveProject(buildProject({symmetry: 6}));
    jest.advanceTimersByTime(60000);

    await projectStore.listProjects();

    expect(await listFileNames('projects')).toEqual(['project-1.json']);
  });

  describe('with a corrupt file', () => {
    beforeEach(async () => {
      await projectStore.saveProject(buildProject());
      await fileSystem.writeText(
        getPath('projects/damaged.json'),
        '{"moves": [',
      );
    });

    it('lists it separately from the projects', async () => {
      expect(await projectStore.listProjects()).toMatchObject({
        entries: [{project: {id: 'project-1'}}],
        corruptFiles: [{id: 'damaged', reason: 'invalid'}],
      });
    });

    it('does not delete it', async () => {
      await projectStore.listProjects();

      expect(await listFileNames('projects')).toContain('damaged.json');
    });
  });

  it('lists a project whose first read fails', async () => {
    await projectStore.saveProject(buildProject());
    jest
      .spyOn(fileSystem, 'readText')
      .mockRejectedValueOnce(new Error('I/O error'));

    const {entries} = await projectStore.listProjects();

    expect(entries).toMatchObject([{project: {id: 'project-1'}}]);
  });

  it('does not call a file invalid that it cannot read', async () => {
    await projectStore.saveProject(buildProject());
    jest
      .spyOn(fileSystem, 'readText')
      .mockRejectedValue(new Error('I/O error'));

    const {corruptFiles} = await projectStore.listProjects();

    expect(corruptFiles).toMatchObject([{reason: 'readFailure'}]);
  });

  it('identifies a file from a newer version', async () => {
    await fileSystem.makeDirectory(getPath('projects'));
    await fileSystem.writeText(
      getPath('projects/newer.json'),
      '{"fileVersion": 3}',
    );

    const {corruptFiles} = await projectStore.listProjects();

    expect(corruptFiles).toMatchObject([{id: 'newer', reason: 'newerVersion'}]);
  });

  it('takes the id from the file name, not from the content', async () => {
    await fileSystem.makeDirectory(getPath('projects'));
    await fileSystem.writeText(
      getPath('projects/abc.json'),
      JSON.stringify(buildProject({id: '../settings'})),
    );

    const {entries} = await projectStore.listProjects();

    expect(entries[0].project.id).toBe('abc');
  });

  it('reports the most recently saved projects of a large library first', async () => {
    jest.useFakeTimers();
    for (let index = 0; index < 60; index++) {
      jest.advanceTimersByTime(1000);
      await projectStore.saveProject(buildProject({id: `p${index}`}));
    }
    const onFirstBatch = jest.fn();

    const {entries} = await projectStore.listProjects({onFirstBatch});

    const [firstBatch] = onFirstBatch.mock.lastCall;
    const firstIds = firstBatch.entries.map(({project}) => project.id);
    expect(firstIds).toContain('p59');
    expect(firstIds).not.toContain('p0');
    expect(entries).toHaveLength(60);
  });
});

describe('saveProject', () => {
  it('stores the last of several concurrent saves', async () => {
    const projects = [2, 3, 4].map((symmetry) => buildProject({symmetry}));

    await Promise.all(
      projects.map((project) => projectStore.saveProject(project)),
    );

    const {entries} = await projectStore.listProjects();
    expect(entries).toMatchObject([{project: {symmetry: 4}}]);
  });

  it('does not replace a project with one that could not be read back', async () => {
    const project = await projectStore.saveProject(buildProject({gamma: 2}));

    const save = projectStore.saveProject({...project, gamma: NaN});

    await expect(save).rejects.toThrow('project.gamma');
    const {entries} = await projectStore.listProjects();
    expect(entries).toMatchObject([{project: {gamma: 2}}]);
  });

  it('keeps about a minute of backups during ten minutes of saves', async () => {
    jest.useFakeTimers();
    for (let index = 0; index < 300; index++) {
      jest.advanceTimersByTime(2000);
      await projectStore.saveProject(buildProject());
    }

    const names = await listFileNames('projects/project-1.json.backups');

    expect(names).toHaveLength(30);
  });

  it('frees the space of a save that filled the disk', async () => {
    fileSystem.setCapacity(100);

    await Promise.allSettled([projectStore.saveProject(buildProject())]);

    expect(await fileSystem.getFreeSpace()).toBe(100);
  });

  it('stores no absolute path', async () => {
    await projectStore.saveProject(buildProject());

    const text = await fileSystem.readText(getPath('projects/project-1.json'));

    expect(text).not.toContain(fileSystem.documentsDirectory);
  });
});

describe('deleteProject', () => {
  it('deletes every file of the project and no other', async () => {
    for (const id of ['a', 'a', 'ab']) {
      const project = await projectStore.saveProject(buildProject({id}));
      await projectStore.saveThumbnail(project, PNG_BYTES);
    }

    await projectStore.deleteProject('a');

    expect(await listFileNames('projects')).toEqual(['ab.json']);
    expect(await listFileNames('thumbnails')).toEqual(['ab.1798761600000.png']);
  });
});

describe('a thumbnail', () => {
  let thumbnail;

  beforeEach(async () => {
    await projectStore.saveProject(buildProject());
    thumbnail = await projectStore.saveThumbnail(buildProject(), PNG_BYTES);
  });

  it('is current after it is saved', async () => {
    const {entries} = await projectStore.listProjects();

    expect(hasCurrentThumbnail(entries[0])).toBe(true);
  });

  it("is at the stored project's thumbnailPath", async () => {
    const {entries} = await projectStore.listProjects();

    const path = getPath(entries[0].project.thumbnailPath);
    expect(await fileSystem.readBytes(path)).toEqual(PNG_BYTES);
  });

  it('is stale but still listed after an edit', async () => {
    await projectStore.saveProject(buildProject({updatedAt: LATER_TIMESTAMP}));

    const {entries} = await projectStore.listProjects();

    expect(entries[0].thumbnail).toEqual(thumbnail);
    expect(hasCurrentThumbnail(entries[0])).toBe(false);
  });

  it('counts as missing if its file is empty', async () => {
    await fileSystem.writeText(thumbnail.path, '');

    const {entries} = await projectStore.listProjects();

    expect(entries[0].thumbnail).toBeNull();
  });

  it('is replaced by a file with another name', async () => {
    await projectStore.saveThumbnail(
      buildProject({updatedAt: LATER_TIMESTAMP}),
      PNG_BYTES,
    );

    expect(await listFileNames('thumbnails')).toEqual([
      'project-1.1801440000000.png',
    ]);
  });

  it('is replaced without a listing of the other thumbnails', async () => {
    const listDirectory = jest.spyOn(fileSystem, 'listDirectory');

    await projectStore.saveThumbnail(buildProject(), PNG_BYTES);

    expect(listDirectory).not.toHaveBeenCalled();
  });

  it('is not stored for a project whose deletion is queued', async () => {
    await Promise.allSettled([
      projectStore.deleteProject('project-1'),
      projectStore.saveThumbnail(buildProject(), PNG_BYTES),
    ]);

    expect(await listFileNames('thumbnails')).toEqual([]);
  });

  it('can be copied to another project', async () => {
    const project = await projectStore.saveProject(buildProject({id: 'copy'}));

    const copy = await projectStore.copyThumbnail(project, thumbnail);

    expect(await fileSystem.readBytes(copy.path)).toEqual(PNG_BYTES);
  });
});

describe('loadOpenProject', () => {
  beforeEach(async () => {
    await projectStore.saveProject(buildProject());
    await projectStore.setOpenProjectId('project-1');
  });

  it('returns the last saved version after a restart', async () => {
    await projectStore.saveProject(buildProject({symmetry: 6}));

    const project = await createProjectStore(fileSystem).loadOpenProject();

    expect(project).toMatchObject({id: 'project-1', symmetry: 6});
  });

  it('returns null after the project was closed', async () => {
    await projectStore.setOpenProjectId(null);

    expect(await projectStore.loadOpenProject()).toBeNull();
  });

  it('returns null if the project is corrupt', async () => {
    await fileSystem.writeText(getPath('projects/project-1.json'), '{');

    expect(await projectStore.loadOpenProject()).toBeNull();
  });
});
