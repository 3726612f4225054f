import {screen} from '@testing-library/react-native';

import {buildProject} from '../../test/builders/project';
import {expectSavedProject} from '../../test/drivers/app-state';
import {renderApp} from '../../test/drivers/render-app';
import {pressControl} from '../../test/drivers/touch';

describe('Explore', () => {
  const {moves: ORIGINAL_MOVES} = buildProject();

  async function chooseCandidate(name) {
    await screen.findByRole('button', {name, disabled: false});
    await pressControl(name);
  }

  async function exploreTwice() {
    const services = await renderApp({openProject: buildProject()});
    await pressControl('Explore');
    await chooseCandidate('Variation 1');
    await chooseCandidate('Variation 8');
    return services;
  }

  it('leaves the project unchanged without Keep', async () => {
    await exploreTwice();

    await pressControl('Back');

    expect(await screen.findByRole('button', {name: 'Undo'})).toBeDisabled();
  });

  it('saves the kept mutation', async () => {
    const services = await exploreTwice();

    await pressControl('Keep this one');

    await expectSavedProject(services, {
      moves: expect.not.arrayContaining(ORIGINAL_MOVES),
    });
  });

  it('keeps several mutations as one undo step', async () => {
    await exploreTwice();
    await pressControl('Keep this one');

    await pressControl('Undo');

    expect(screen.getByRole('button', {name: 'Undo'})).toBeDisabled();
  });
});
