import {createProjectStore} from '../../lib/storage/project-store';
import {createMemoryFileSystem} from '../../scripts/services/memory-file-system';
import {buildProject} from '../../test/builders/project';
import {createFaultyFileSystem} from '../../test/fakes/faulty-file-system';
import {listFiles} from '../../test/fakes/power-loss';

/** An upper bound on the file operations of a save or a recovery. */
const OPERATION_COUNT = 12;

const FAULTS = [false, true].flatMap((isCrash) =>
  Array.from({length: OPERATION_COUNT}, (_, operationIndex) => ({
    operationIndex,
    isCrash,
  })),
);

const saveVersion = (fileSystem, name) =>
  createProjectStore(fileSystem).saveProject(buildProject({name}));

/** Resolves with whether the save reported success. */
async function saveVersionWithFault(fileSystem, name, fault) {
  const [{status}] = await Promise.allSettled([
    saveVersion(createFaultyFileSystem(fileSystem, fault), name),
  ]);
  return status === 'fulfilled';
}

async function listAfterRestart(fileSystem) {
  const {entries, corruptFiles} =
    await createProjectStore(fileSystem).listProjects();
  return {names: entries.map(({project}) => project.name), corruptFiles};
}

describe.each(['ios', 'android'])('an interrupted save on %s', (platform) => {
  let fileSystem;
  let projectPath;

  beforeEach(() => {
    fileSystem = createMemoryFileSystem({platform});
    projectPath = `${fileSystem.documentsDirectory}/projects/project-1.json`;
  });

  it('has no more operations than the faults cover', async () => {
    await saveVersion(fileSystem, 'Oldest');
    await saveVersion(fileSystem, 'Old');
    const countingFileSystem = createFaultyFileSystem(fileSystem, {
      operationIndex: Infinity,
      isCrash: false,
    });

    await saveVersion(countingFileSystem, 'New');

    expect(countingFileSystem.getOperationCount()).toBeLessThanOrEqual(
      OPERATION_COUNT,
    );
  });

  describe.each(FAULTS)(
    'at operation $operationIndex, isCrash $isCrash',
    (fault) => {
      it('leaves the last version that was reported as saved', async () => {
        await saveVersion(fileSystem, 'Oldest');
        await saveVersion(fileSystem, 'Old');

        const isSaved = await saveVersionWithFault(fileSystem, 'New', fault);

        expect(await listAfterRestart(fileSystem)).toEqual({
          names: [isSaved ? 'New' : 'Old'],
          corruptFiles: [],
        });
      });

      it('leaves no corrupt file if it is the first save', async () => {
        const isSaved = await saveVersionWithFault(fileSystem, 'New', fault);

        expect(await listAfterRestart(fileSystem)).toEqual({
          names: isSaved ? ['New'] : [],
          corruptFiles: [],
        });
      });

      it('succeeds when retried', async () => {
        await saveVersion(fileSystem, 'Old');
        await saveVersionWithFault(fileSystem, 'New', fault);

        await saveVersion(fileSystem, 'Retried');

        expect((await listAfterRestart(fileSystem)).names).toEqual(['Retried']);
      });

      it('keeps a version that an earlier failure left only in the backup', async () => {
        await saveVersion(fileSystem, 'Old');
        await fileSystem.moveFile(projectPath, `${projectPath}.bak`);

        const isSaved = await saveVersionWithFault(fileSystem, 'New', fault);

        expect((await listAfterRestart(fileSystem)).names).toEqual([
          isSaved ? 'New' : 'Old',
        ]);
      });

      it('keeps the project if the recovery is interrupted too', async () => {
        await saveVersion(fileSystem, 'Old');
        await fileSystem.moveFile(projectPath, `${projectPath}.bak`);

        await Promise.allSettled([
          listAfterRestart(createFaultyFileSystem(fileSystem, fault)),
        ]);

        expect((await listAfterRestart(fileSystem)).names).toEqual(['Old']);
      });
    },
  );

  it('restores the previous version if a power loss empties the new file', async () => {
    await saveVersion(fileSystem, 'Old');
    await saveVersion(fileSystem, 'New');

    await fileSystem.writeText(projectPath, '');

    expect(await listAfterRestart(fileSystem)).toEqual({
      names: ['Old'],
      corruptFiles: [],
    });
  });

  it.each([2, 10])(
    'restores the synced version if a power loss empties %i later saves',
    async (saveCount) => {
      await saveVersion(fileSystem, 'Oldest');
      await saveVersion(fileSystem, 'Synced');
      for (let index = 0; index < saveCount; index++) {
        await saveVersion(fileSystem, 'Unsynced');
      }

      for (const {path} of await listFiles(fileSystem)) {
        if ((await fileSystem.readText(path)).includes('Unsynced')) {
          await fileSystem.writeText(path, '');
        }
      }

      expect((await listAfterRestart(fileSystem)).names).toEqual(['Synced']);
    },
  );

  it('reports a full disk as NO_SPACE and keeps the old version', async () => {
    await saveVersion(fileSystem, 'Old');
    fileSystem.setCapacity((await fileSystem.getFileSize(projectPath)) + 100);

    const save = saveVersion(fileSystem, 'New');

    await expect(save).rejects.toMatchObject({code: 'NO_SPACE'});
    expect((await listAfterRestart(fileSystem)).names).toEqual(['Old']);
  });
});
