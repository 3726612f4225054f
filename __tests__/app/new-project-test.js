import {screen, waitFor} from '@testing-library/react-native';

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

  it('has the thumbnail of a new project before the Editor closes', async () => {
    const {projectStore} = await renderApp();
    await pressControl('New piece');

    await pressControl('Spiral');

    await waitFor(async () => {
      const {entries} = await projectStore.listProjects();
      expect(entries).toMatchObject([{thumbnail: {path: expect.any(String)}}]);
    });
    expect(screen.getByRole('img', {name: 'Your piece'})).toBeOnTheScreen();
  });
});

describe('Surprise me', () => {
  async function openFeed() {
    const services = await renderApp();
    await pressControl('New piece');
    await pressControl('Surprise me');
    await screen.findByRole('button', {name: 'Keep and edit', disabled: false});
    return services;
  }

  async function keepProject({projectStore}) {
    await pressControl('Keep and edit');
    await screen.findByRole('img', {name: 'Your piece'});
    return projectStore.loadOpenProject();
  }

  it('stores only the project that is kept', async () => {
    const services = await openFeed();
    await pressControl('Another');
    await screen.findByRole('button', {
      name: 'Previous piece',
      disabled: false,
    });
    const name = screen.getByTestId('project-name').props.children;

    await keepProject(services);

    const {entries} = await services.projectStore.listProjects();
    expect(entries).toMatchObject([{project: {name}}]);
  });

  it('starts with a different project each time', async () => {
    const first = await keepProject(await openFeed());
    await screen.unmount();

    const second = await keepProject(await openFeed());

    expect(second.moves).not.toEqual(first.moves);
  });
});
