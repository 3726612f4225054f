import {screen, waitFor} from '@testing-library/react-native';

import {
  buildFlame,
  buildXform,
  readFixtureText,
} from '../../test/builders/flame';
import {buildProject} from '../../test/builders/project';
import {pickFile} from '../../test/drivers/file-picker';
import {
  listStoredNames,
  listStoredPalettes,
  listStoredProjects,
  readSharedFile,
} from '../../test/drivers/library';
import {renderApp} from '../../test/drivers/render-app';
import {pressControl} from '../../test/drivers/touch';
import {createScreenServices} from '../../test/fakes/services';

const FERN = buildProject({name: 'Fern'});
const MOSS = buildProject({
  id: 'project-2',
  name: 'Moss',
  updatedAt: '2027-01-02T00:00:00.000Z',
});

let services;

beforeEach(() => {
  services = createScreenServices();
});

describe('a flame pack', () => {
  const flames = [
    buildFlame({attributes: 'name="First"'}),
    buildFlame({
      attributes: 'name="Second"',
      children: buildXform('maze="1"'),
    }),
  ];

  beforeEach(async () => {
    await renderApp({services});
    await pickFile(services, flames.join('\n'), {name: 'pack.flame'});
  });

  it('saves only the chosen flames', async () => {
    await pressControl('First', 'checkbox');

    await pressControl('Save 1 piece');

    await screen.findByText('Saved 1 piece');
    expect(await listStoredNames(services)).toEqual(['First']);
  });

  it('shows the warnings of a flame in its preview', async () => {
    await pressControl('Preview Second');

    expect(await screen.findByText(/maze/)).toBeOnTheScreen();
  });

  it('lists the warnings of the chosen flames before it saves them', async () => {
    await pressControl('Select all');

    await pressControl('Save 2 pieces');

    expect(await screen.findByText(/maze/)).toBeOnTheScreen();
    expect(await listStoredNames(services)).toEqual([]);
  });

  it('saves no flame twice when a failed save is retried', async () => {
    const {saveProject} = services.projectStore;
    jest
      .spyOn(services.projectStore, 'saveProject')
      .mockImplementationOnce(saveProject)
      .mockRejectedValueOnce(new Error('I/O error'));
    await pressControl('Select all');
    await pressControl('Save 2 pieces');
    await pressControl('Save');

    await pressControl('Save 1 piece');
    await pressControl('Save');

    await screen.findByText('Saved 1 piece');
    expect(await listStoredNames(services)).toEqual(['First', 'Second']);
  });
});

it('announces a truncated pack on its list', async () => {
  await renderApp({services});

  await pickFile(services, buildFlame().repeat(3).slice(0, -20));

  expect(await screen.findByText('This file ends early')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

describe('a saved palette file', () => {
  const pickGradients = () =>
    pickFile(services, readFixtureText('gradients.ugr'));

  beforeEach(async () => {
    await renderApp({services});
    await pickGradients();
    await pressControl('Deep sea', 'checkbox');
    await pressControl('Save 1 palette');
    await screen.findByRole('button', {name: 'New piece'});
  });

  it('adds to the saved palettes', async () => {
    expect(await listStoredPalettes(services)).toMatchObject([
      {name: 'Deep sea'},
    ]);
  });

  it('says where the palettes went', () => {
    expect(
      screen.getByText(/^Saved 1 palette\. .* tap Color/),
    ).toBeOnTheScreen();
  });

  it('marks its saved palettes the next time', async () => {
    await pickGradients();

    expect(await screen.findAllByText('Already saved')).toHaveLength(1);
  });

  it('counts only the new palettes the next time', async () => {
    await pickGradients();
    await pressControl('Select all');

    await pressControl('Save 2 palettes');

    expect(
      await screen.findByText(/^Saved 1 palette\. You already had 1 palette/),
    ).toBeOnTheScreen();
  });

  it('claims no save if every chosen palette is already saved', async () => {
    await pickGradients();
    await pressControl('Deep sea', 'checkbox');

    await pressControl('Save 1 palette');

    expect(
      await screen.findByText(/^You already had 1 palette/),
    ).toBeOnTheScreen();
  });
});

describe('the archive from "Export all pieces"', () => {
  let archive;

  beforeEach(async () => {
    const exportingServices = await renderApp({
      projects: [FERN, MOSS],
      savedPalettes: [FERN.palette],
    });
    await pressControl('Settings');
    await pressControl('Export all pieces');
    archive = await waitFor(() => readSharedFile(exportingServices));
    await screen.unmount();
  });

  it('restores the projects with their dates in an empty install', async () => {
    await renderApp({services});
    await pickFile(services, archive);

    await pressControl('Save 2 pieces and 1 palette');

    await screen.findByRole('button', {name: 'Actions for Moss'});
    expect(await listStoredProjects(services)).toMatchObject([
      {name: 'Fern', updatedAt: FERN.updatedAt},
      {name: 'Moss', updatedAt: MOSS.updatedAt},
    ]);
  });

  it('selects nothing again after a restore that renamed a project', async () => {
    await renderApp({services, projects: [{...FERN, symmetry: 5}]});
    await pickFile(services, archive);
    await pressControl('Save 2 pieces and 1 palette');
    await screen.findByRole('button', {name: 'Actions for Fern (2)'});

    await pickFile(services, archive);

    expect(await screen.findAllByText('Already saved')).toHaveLength(3);
    expect(screen.queryByRole('checkbox', {checked: true})).toBeNull();
  });

  it('leaves a project that is already stored unselected', async () => {
    await renderApp({services, projects: [FERN]});

    await pickFile(services, archive);

    expect(await screen.findByRole('checkbox', {name: 'Moss'})).toBeChecked();
    expect(screen.getByRole('checkbox', {name: 'Fern'})).not.toBeChecked();
  });
});
