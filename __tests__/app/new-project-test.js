import {screen} from '@testing-library/react-native';

import {renderApp} from '../../test/drivers/render-app';
import {pressControl} from '../../test/drivers/touch';

describe('the preset picker', () => {
  async function startProject(label) {
    const {projectStore} = await renderApp();
    await pressControl('New piece');
    await pressControl(label);
    await screen.findByRole('img', {name: 'Your piece'});
    return projectStore.loadOpenProject();
  }

  it('opens a stored copy of a preset in the Editor', async () => {
    const project = await startProject('Elliptic Flower');

    expect(project).toMatchObject({
      id: expect.not.stringMatching('elliptic-flower'),
      name: 'Elliptic Flower',
      symmetry: 8,
    });
  });

  it('starts Blank with three half-size linear Moves', async () => {
    const {moves} = await startProject('Blank');

    expect(moves).toMatchObject(Array(3).fill({a: 0.5, e: 0.5, bends: []}));
  });

  it('starts a different project at each Surprise me', async () => {
    const first = await startProject('Surprise me');
    await screen.unmount();

    const second = await startProject('Surprise me');

    expect(second.moves).not.toEqual(first.moves);
  });
});
