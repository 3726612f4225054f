import {act, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {createFakeClipEncoder} from '../../dev/services/fake-clip-encoder';
import {navigationRef} from '../../lib/Navigator';
import {readFixtureText} from '../../test/builders/flame';
import {buildProject} from '../../test/builders/project';
import {
  installAndroidBackHandler,
  pressBackButton,
} from '../../test/drivers/back-button';
import {pickFile} from '../../test/drivers/file-picker';
import {renderApp} from '../../test/drivers/render-app';
import {pressControl} from '../../test/drivers/touch';
import {createScreenServices} from '../../test/fakes/services';

const getRouteName = () => navigationRef.getCurrentRoute().name;

beforeEach(installAndroidBackHandler);

describe('in an Editor that the launch restored, Back', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({openProject: buildProject()});
    await screen.findByRole('button', {name: 'Save and exit'});
  });

  it('closes an open sheet and stays', async () => {
    await pressControl('Symmetry');

    await pressBackButton();

    expect(getRouteName()).toBe('Editor');
    expect(screen.getByRole('button', {name: 'Symmetry'})).toBeCollapsed();
  });

  it('closes a dialog before the sheet under it', async () => {
    await pressControl('Symmetry');
    await pressControl(/^Type Symmetry/);

    await pressBackButton();

    expect(screen.queryByLabelText('Value')).toBeNull();
    expect(screen.getByRole('button', {name: 'Symmetry'})).toBeExpanded();
  });

  it('ends the editing, so that the next launch shows the Menu', async () => {
    await pressBackButton();
    await screen.findByRole('button', {name: 'New piece'});
    await screen.unmount();

    await renderApp({services});

    expect(
      await screen.findByRole('button', {name: 'New piece'}),
    ).toBeOnTheScreen();
  });

  it.each(['Palette', 'Mutation', 'Trace', 'Render', 'Animate'])(
    'returns from %s to the open sheet',
    async (routeName) => {
      await pressControl('Symmetry');
      await act(() =>
        navigationRef.navigate(routeName, {project: buildProject()}),
      );

      await pressBackButton();

      expect(getRouteName()).toBe('Editor');
      expect(screen.getByRole('button', {name: 'Symmetry'})).toBeExpanded();
    },
  );
});

describe('from the Menu, Back', () => {
  beforeEach(async () => {
    await renderApp();
    await screen.findByRole('button', {name: 'New piece'});
  });

  it('leaves the app', async () => {
    await pressBackButton();

    expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
  });

  it.each(['PresetPicker', 'Settings', 'Licenses', 'Import'])(
    'returns from %s',
    async (routeName) => {
      await act(() =>
        navigationRef.navigate(routeName, {failure: {title: 'Refused'}}),
      );

      await pressBackButton();

      expect(getRouteName()).toBe('Menu');
    },
  );
});

it('closes the preview of a pack before the pack', async () => {
  await pickFile(await renderApp(), readFixtureText('apophysis-pack.flame'));
  await pressControl('Preview Lantern');

  await pressBackButton();

  expect(screen.getByRole('checkbox', {name: 'Lantern'})).toBeOnTheScreen();
});

describe('during a render, Back', () => {
  beforeEach(async () => {
    const services = createScreenServices();
    services.clipEncoder = createFakeClipEncoder({
      ...services,
      encodingDurationMs: 1e9,
    });
    await renderApp({
      services,
      openProject: buildProject(),
      settings: {lastRenderSize: '16x16'},
    });
    await pressControl('Render');
    await pressControl('Time-lapse', 'radio');
    await pressControl('Render time-lapse');
    await screen.findByText(/^Finishing/);
    await pressBackButton();
  });

  it('asks before it stops', () => {
    expect(screen.getByText('Stop rendering?')).toBeOnTheScreen();
  });

  it('dismisses that question and keeps rendering', async () => {
    await pressBackButton();

    expect(screen.queryByText('Stop rendering?')).toBeNull();
    expect(getRouteName()).toBe('Result');
  });
});
