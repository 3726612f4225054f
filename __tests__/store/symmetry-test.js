import {createBend} from '../../lib/engine/bends';
import {renderFrameSync} from '../../lib/engine/frame-render';
import {createLens, createProject} from '../../lib/project/create-project';
import {PRESETS} from '../../lib/project/presets';
import {
  selectProject,
  undoEdit,
  updateProject,
  updateSymmetry,
} from '../../lib/store/editor';
import {buildVersion1Preset} from '../../test/builders/version-1-presets';
import {createStoreWithProject} from '../../test/drivers/editor-store';
import {extractDisc} from '../../test/drivers/frame-metrics';
import {correlateFrames} from '../../test/reference/correlation';

async function applySymmetry(project, fields, options) {
  const store = createStoreWithProject(project);
  await store.dispatch(updateSymmetry(fields, options));
  return selectProject(store.getState());
}

/** Returns the function that correlates the image of `project` with a rotated or mirrored copy. */
function createCopyCorrelator(project) {
  const {frame} = renderFrameSync(project, {
    width: 288,
    height: 288,
    sampleCount: 1e6,
  });
  const disc = extractDisc(frame);
  return (options) => correlateFrames(disc, extractDisc(frame, options), 72);
}

it.each([
  ...[...PRESETS, createProject()].map((project) => [project.name, project]),
  ...['Moth', 'Valentine', 'Fern'].map((name) => [
    `${name} of version 1`,
    buildVersion1Preset(name),
  ]),
])('shows 6-fold rotation about the center of %s', async (_, project) => {
  const correlateCopy = createCopyCorrelator(
    await applySymmetry(project, {symmetry: 6}),
  );

  const sectorError = 1 - correlateCopy({degrees: 60});
  // A round cloud would match itself equally well at every angle.
  const otherError =
    1 - Math.min(...[7, 17, 30].map((degrees) => correlateCopy({degrees})));
  expect(sectorError).toBeLessThan(0.03);
  expect(otherError).toBeGreaterThan(2 * sectorError);
});

it('makes the symmetry, its mode and its view one undo step', async () => {
  const project = buildVersion1Preset('Fern');
  const store = createStoreWithProject(project);
  await store.dispatch(updateSymmetry({symmetry: 6}));

  store.dispatch(undoEdit());

  expect(selectProject(store.getState())).toBe(project);
});

it.each([
  ['without a Lens', null],
  ['with a centered, round Lens', createLens({bend: createBend('bubble')})],
])('keeps the mode and the view of a woven project %s', async (_, lens) => {
  const project = buildVersion1Preset('Rose Window', {lens});

  expect(await applySymmetry(project, {symmetry: 6})).toEqual({
    ...project,
    symmetry: 6,
  });
});

it.each([{symmetry: 2}, {symmetry: 12}, {isMirrored: true}])(
  'keeps Fern crisp by plotted copies for %j',
  async (fields) => {
    const {symmetryMode} = await applySymmetry(
      buildVersion1Preset('Fern'),
      fields,
    );

    expect(symmetryMode).toBe('plotted');
  },
);

it('keeps the iterated mode if plotted copies would be sparse', async () => {
  const project = buildVersion1Preset('Rose Window', {symmetry: 1});

  const {symmetryMode} = await applySymmetry(project, {symmetry: 6});

  expect(symmetryMode).toBe('iterated');
});

it('leaves the iterated mode if the Lens hides the symmetry', async () => {
  const project = buildVersion1Preset('Valentine', {symmetry: 5});

  const {symmetryMode} = await applySymmetry(project, {symmetry: 6});

  expect(symmetryMode).toBe('plotted');
});

it('only centers the view if the mode is fixed', async () => {
  const project = await applySymmetry(
    buildVersion1Preset('Fern'),
    {symmetry: 6},
    {isModeFixed: true},
  );

  expect(project).toMatchObject({
    symmetryMode: 'iterated',
    camera: {cx: 0, cy: 0},
  });
});

it('drops the view if the project was edited while the worker chose it', async () => {
  const project = buildVersion1Preset('Fern');
  const store = createStoreWithProject(project);
  const pendingUpdate = store.dispatch(updateSymmetry({symmetry: 6}));

  store.dispatch(updateProject({symmetry: 1}));
  await pendingUpdate;

  expect(selectProject(store.getState())).toEqual(project);
});

it.each(['Sea Star', 'Rose Window', 'Fern'])(
  'mirrors %s left and right on screen, although its camera is rotated',
  async (name) => {
    const project = buildVersion1Preset(name);

    const mirroredProject = await applySymmetry(project, {
      isMirrored: true,
      mirrorAngle: -project.camera.rotation,
    });

    expect(
      createCopyCorrelator(mirroredProject)({isMirrored: true}),
    ).toBeGreaterThan(0.99);
  },
);
