import {getFrameProject} from '../../lib/project/clip';
import {createLens, createMove} from '../../lib/project/create-project';
import {parseProject} from '../../lib/project/parse-project';
import {buildClipProject, FULL_ROTATION} from '../../test/builders/clip';
import {matchApproximately} from '../../test/drivers/matchers';
import VERSION_1_PROJECT from '../../test/fixtures/version-1/documents/projects/mj1a2b3c4d5e6f7g8h.json';
import VERSION_1_FRAMES from '../../test/fixtures/version-1-clip-frames.json';

const MOVE = createMove({
  id: 'move-1',
  c: 0.3,
  f: 0.4,
  bends: [
    {type: 'swirl', amount: 1},
    {type: 'polar', amount: 0.5},
  ],
});

const buildChange = (param, from, to, fields) => ({
  targetId: 'move-1',
  param,
  from,
  to,
  ...fields,
});

/** Returns the project of each frame of a 1 s clip. */
function listFrames(changes, {fps = 24, loopMode, ...projectFields} = {}) {
  const project = buildClipProject(
    {changes, fps, loopMode},
    {moves: [MOVE], ...projectFields},
  );
  return Array.from({length: fps}, (_, index) =>
    getFrameProject(project, index),
  );
}

const listMoves = (...args) => listFrames(...args).map(({moves}) => moves[0]);

describe('parameters', () => {
  it('rotates the frame about its origin for rotation', () => {
    const quarterTurn = listMoves([FULL_ROTATION])[6];

    expect(quarterTurn).toMatchObject(
      matchApproximately({a: 0, b: -0.5, c: 0.3, d: 0.5, e: 0, f: 0.4}),
    );
  });

  it('keeps the size constant through a full rotation', () => {
    const sizes = listMoves([FULL_ROTATION]).map(({a, d}) => Math.hypot(a, d));

    expect(sizes).toEqual(Array(24).fill(expect.closeTo(0.5, 9)));
  });

  it.each([
    ['direction', 0, 90, {a: 0.5, d: 0, c: -0.4, f: 0.3}],
    ['positionX', 0, 2, {c: 2, f: 0.4}],
    ['positionY', 0, -1, {c: 0.3, f: -1}],
    ['size', 0.5, 0.8, {a: 0.8, e: 0.8, c: 0.3, f: 0.4}],
    ['weight', 1, 7, {weight: 7}],
  ])('ends a change of %s from %d on %d', (param, from, to, expected) => {
    const lastMove = listMoves([buildChange(param, from, to)]).at(-1);

    expect(lastMove).toMatchObject(matchApproximately(expected));
  });

  it.each([
    ['the chosen bend', 'polar', [1, 2]],
    ['the first bend when none is chosen', undefined, [2, 0.5]],
  ])('changes the amount of %s', (_, bendType, expected) => {
    const change = buildChange('bendAmount', 0, 2, {bendType});

    const {bends} = listMoves([change]).at(-1);

    expect(bends.map(({amount}) => amount)).toEqual(expected);
  });

  it('changes the bend of the Lens', () => {
    const lens = createLens({bend: {type: 'julia', amount: 1}});
    const change = buildChange('bendAmount', 1, -1, {targetId: 'lens'});

    const lastFrame = listFrames([change], {lens}).at(-1);

    expect(lastFrame.lens.bend).toMatchObject({type: 'julia', amount: -1});
  });

  it('gives a size to a frame whose axes have no length', () => {
    const moves = [{...MOVE, a: 0, e: 0}];

    const lastMove = listMoves([buildChange('size', 0, 1)], {moves}).at(-1);

    expect(lastMove).toMatchObject({a: 1, e: 1, c: 0.3, f: 0.4});
  });

  it('keeps an out-of-range weight positive', () => {
    const lastMove = listMoves([buildChange('weight', 1, -5)]).at(-1);

    expect(lastMove.weight).toBe(0.01);
  });
});

describe('combined changes', () => {
  it('rotates the translated origin, whatever the order of the changes', () => {
    const changes = [
      buildChange('direction', 0, 90),
      buildChange('positionX', 0.3, 1),
    ];

    const lastMove = listMoves(changes).at(-1);

    expect(lastMove).toMatchObject(matchApproximately({c: -0.4, f: 1}));
  });

  it('sums two changes of one parameter', () => {
    const changes = [
      buildChange('positionX', 0.3, 0.5),
      buildChange('positionX', 0.3, 1.3),
    ];

    expect(listMoves(changes).at(-1).c).toBeCloseTo(1.5);
  });

  it('stops at size 0 when two changes of size sum to less', () => {
    const changes = Array(2).fill(buildChange('size', 0.5, 0.1));

    const lastMove = listMoves(changes).at(-1);

    expect(lastMove).toMatchObject({a: 0, e: 0});
  });

  it.each([
    ['a deleted Move', buildChange('size', 1, 2, {targetId: 'move-9'})],
    ['a deleted bend', buildChange('bendAmount', 0, 2, {bendType: 'julia'})],
    ['a missing Lens', buildChange('size', 1, 2, {targetId: 'lens'})],
  ])('skips a change of %s', (_, change) => {
    const frames = listFrames([change, FULL_ROTATION]);

    expect(frames[12]).toMatchObject({
      lens: null,
      moves: [{...MOVE, ...matchApproximately({a: -0.5, b: 0, d: 0, e: -0.5})}],
    });
  });
});

describe('the Camera and the Colors', () => {
  const camera = {cx: 1, cy: 2, zoom: 4, rotation: 90};

  const listCameras = (param, from, to) =>
    listFrames([{targetId: 'camera', param, from, to}], {camera, fps: 15}).map(
      (frame) => frame.camera,
    );

  it('interpolates the logarithm of the zoom', () => {
    const cameras = listCameras('zoom', 1, 9);

    expect([0, 7, 14].map((index) => cameras[index].zoom)).toEqual([4, 12, 36]);
  });

  it('keeps the zoom positive for values that are not', () => {
    const zooms = listCameras('zoom', 0, -1).map(({zoom}) => zoom);

    expect(zooms).toEqual(Array(15).fill(0.04));
  });

  it.each([
    ['cameraRotation', 45, {cx: 1, cy: 2, rotation: 135}],
    ['cameraX', 1, {cx: 1, cy: 1.5}],
    ['cameraY', 1, {cx: 1.5, cy: 2}],
  ])('applies %s of %d relative to the framing', (param, to, expected) => {
    expect(listCameras(param, 0, to).at(-1)).toMatchObject(
      matchApproximately(expected),
    );
  });

  it.each([
    [1, 0.15],
    [-1, 0.65],
  ])('wraps a palette shift by %d', (to, expected) => {
    const change = {targetId: 'colors', param: 'paletteShift', from: 0, to};

    const frames = listFrames([change], {paletteShift: 0.9});

    expect(frames[6].paletteShift).toBeCloseTo(expected);
  });
});

describe('a later edit of the project', () => {
  it.each([
    ['size', 0.5, 0.6, {a: 0.25, e: 0.25}, {a: 0.3}],
    ['positionX', 0.3, 0.5, {c: -1}, {c: -0.8}],
    ['weight', 1, 2, {weight: 3}, {weight: 6}],
  ])('carries a change of %s along', (param, from, to, edit, expectedEnd) => {
    const project = buildClipProject(
      {changes: [buildChange(param, from, to)]},
      {moves: [MOVE]},
    );
    const editedProject = {...project, moves: [{...project.moves[0], ...edit}]};
    const {project: reopenedProject} = parseProject(editedProject);

    const moves = [0, 14].map(
      (index) => getFrameProject(reopenedProject, index).moves[0],
    );

    expect(moves).toMatchObject(
      [edit, expectedEnd].map((fields) => matchApproximately(fields)),
    );
  });
});

it.each(VERSION_1_FRAMES)(
  'gives frame $frameIndex of a version 1 clip the values that release 1.0.0 did',
  ({frameIndex, ...expected}) => {
    const {project} = parseProject(VERSION_1_PROJECT);

    expect(getFrameProject(project, frameIndex)).toMatchObject(expected);
  },
);

describe('timing', () => {
  it('continues a full rotation while another change returns, in a seamless clip', () => {
    const changes = [FULL_ROTATION, buildChange('positionX', 0, 1)];

    const move = listMoves(changes, {loopMode: 'seamless'})[18];

    expect(move).toMatchObject(matchApproximately({a: 0, d: -0.5, c: 0.5}));
  });

  it('advances by equal steps from the start to the end', () => {
    const moves = listMoves([buildChange('positionX', 0, 14)], {fps: 15});

    expect(moves.map(({c}) => c)).toEqual(
      Array.from({length: 15}, (_, index) => expect.closeTo(index)),
    );
  });

  // In floating point, 512.2 − 152.2 is not exactly 360.
  it.each([
    [0, 360],
    [152.2, 512.2],
  ])(
    'stops a rotation from %d° to %d° one step before its first frame',
    (from, to) => {
      const {a, d} = listMoves([buildChange('rotation', from, to)]).at(-1);

      expect((Math.atan2(d, a) * 180) / Math.PI).toBeCloseTo(from - 15);
    },
  );

  it.each([15, 24])('alternates without a repeated frame at %d fps', (fps) => {
    const positions = listMoves([buildChange('positionX', 0, 1)], {
      fps,
      loopMode: 'alternate',
    }).map(({c}) => c);

    const steps = positions.map((position, index) =>
      Math.abs(position - positions.at(index - 1)),
    );
    expect(Math.max(...positions)).toBe(1);
    expect(steps).toEqual(Array(fps).fill(expect.closeTo(2 / fps, 1)));
  });
});
