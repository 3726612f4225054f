import {screen, waitFor} from '@testing-library/react-native';

import {createMove} from '../../lib/project/create-project';
import {createSettingsStore} from '../../lib/storage/settings-store';
import {buildDotMove} from '../../test/builders/project';
import {buildVersion1Preset} from '../../test/builders/version-1-presets';
import {expectSavedProject} from '../../test/drivers/app-state';
import {
  installAndroidBackHandler,
  pressBackButton,
} from '../../test/drivers/back-button';
import {
  dragOnCanvas,
  getHandlePosition,
  renderEditor,
} from '../../test/drivers/editor';
import {matchApproximately} from '../../test/drivers/matchers';
import {dragPointers, pressControl} from '../../test/drivers/touch';
import {createTestServices} from '../../test/fakes/services';

const queryHandle = () =>
  screen.queryByTestId('handle-origin', {includeHiddenElements: true});

beforeAll(installAndroidBackHandler);

describe('View mode', () => {
  let services;
  beforeEach(async () => {
    services = await renderEditor();
    await pressControl('View', 'radio');
  });

  it('hides the affines', () => {
    expect(queryHandle()).toBeNull();
  });

  it('pans the camera with a drag', async () => {
    await dragOnCanvas({x: 100, y: 300}, {x: 195, y: 0});

    await expectSavedProject(services, {
      camera: matchApproximately({cx: -1, cy: 0}),
    });
  });

  describe('after a tap', () => {
    beforeEach(async () => {
      await dragPointers('canvas', [{x: 100, y: 300}]);
      await waitFor(() =>
        expect(screen.queryByRole('button', {name: 'Fit'})).toBeNull(),
      );
    });

    it('shows no control', () => {
      expect(screen.queryAllByRole('button')).toEqual([]);
    });

    it.each([
      ['another tap', () => dragPointers('canvas', [{x: 100, y: 300}])],
      ['the back button', pressBackButton],
    ])('shows the controls again on %s', async (_, restoreControls) => {
      await restoreControls();

      expect(
        await screen.findByRole('button', {name: 'Moves'}),
      ).toBeOnTheScreen();
    });
  });

  it('zooms in on a double tap', async () => {
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

    await dragPointers('canvas', [{x: 100, y: 300}]);
    await dragPointers('canvas', [{x: 100, y: 300}]);
    nowSpy.mockRestore();

    await expectSavedProject(services, {camera: {zoom: 2}});
  });
});

describe.each(['Color', 'Symmetry'])('while %s is open', (tabLabel) => {
  beforeEach(async () => {
    await renderEditor();
    await pressControl(tabLabel);
  });

  it('hides the handles', () => {
    expect(queryHandle()).toBeNull();
  });

  it('returns to the handles on Shape', async () => {
    await pressControl('Shape', 'radio');

    expect(queryHandle()).not.toBeNull();
  });
});

describe('messages', () => {
  it('offers Undo after a drag has scattered the image', async () => {
    const project = buildVersion1Preset('Marigold');
    const services = await renderEditor(project);
    services.renderer.detectOverflow.mockResolvedValue(true);
    await dragOnCanvas(getHandlePosition('handle-x'), {x: 40, y: 0});
    await screen.findByText('It spilled out of view');

    await pressControl('Undo the last change');

    expect(screen.queryByText('It spilled out of view')).toBeNull();
  });

  it('does not test a camera move for an overflow', async () => {
    const {renderer} = await renderEditor();
    await pressControl('View', 'radio');

    await dragOnCanvas({x: 100, y: 300}, {x: 195, y: 0});

    expect(renderer.detectOverflow).not.toHaveBeenCalled();
  });

  it('offers to show the Moves when all are hidden', async () => {
    const services = await renderEditor(
      {moves: [createMove({opacity: 0})]},
      {services: createTestServices()},
    );
    await screen.findByText('Every Move is hidden');

    await pressControl('Show every Move');

    await expectSavedProject(services, {moves: [{opacity: 1}]});
  });

  it('explains an image that shrank to a dot', async () => {
    await renderEditor(
      {moves: [createMove()]},
      {services: createTestServices()},
    );

    expect(
      await screen.findByText('The picture shrank to a dot'),
    ).toBeOnTheScreen();
  });

  it('offers Fit when nothing is in view', async () => {
    const services = await renderEditor(
      {moves: [buildDotMove({x: 40, y: 0})]},
      {services: createTestServices()},
    );

    await pressControl('Fit the picture');

    await expectSavedProject(services, {camera: {cx: 40}});
  });

  it('shows hints on the first visit', async () => {
    await renderEditor({}, {settings: {hasSeenEditorHints: false}});

    expect(screen.getByText('Drag a dot or an arrow')).toBeOnTheScreen();
  });

  it.each([
    [[], false],
    [['Next tip', 'Next tip', 'Got it'], true],
  ])('after %j records the hints as seen: %p', async (labels, expected) => {
    const services = await renderEditor(
      {},
      {settings: {hasSeenEditorHints: false}},
    );

    for (const label of labels) {
      await pressControl(label);
    }

    const settings = await createSettingsStore(services).loadSettings();
    expect(settings.hasSeenEditorHints).toBe(expected);
  });

  it('returns to the same hint after a sheet closes', async () => {
    await renderEditor({}, {settings: {hasSeenEditorHints: false}});
    await pressControl('Next tip');
    await pressControl('Symmetry');

    await pressControl('Symmetry');

    expect(screen.getByText('Pull the diamond')).toBeOnTheScreen();
  });
});
