import {openProject, selectProject} from '../../lib/store/editor';
import {applyPhotoPalette} from '../../lib/store/project-palette';
import {buildStripedImage} from '../../test/builders/image';
import {buildProject} from '../../test/builders/project';
import {createStoreWithProject} from '../../test/drivers/editor-store';

describe('applyPhotoPalette', () => {
  const photoPicker = {
    pickPhoto: async () => buildStripedImage('#ffff00', '#ff00ff'),
  };

  it('edits the open project', async () => {
    const store = createStoreWithProject(buildProject(), {photoPicker});

    await store.dispatch(applyPhotoPalette());

    expect(selectProject(store.getState()).palette.name).toBe('Photo');
  });

  it('does not edit a project that was opened while the photo loaded', async () => {
    const store = createStoreWithProject(buildProject(), {photoPicker});
    const otherProject = buildProject({id: 'other'});
    const pendingEdit = store.dispatch(applyPhotoPalette());

    store.dispatch(openProject(otherProject));
    await pendingEdit;

    expect(selectProject(store.getState())).toEqual(otherProject);
  });
});
