import {ERROR_CODES} from '../../lib/errors';
import {createLens} from '../../lib/project/create-project';
import {parseProject} from '../../lib/project/parse-project';
import {buildProject} from '../../test/builders/project';

const PROJECT = buildProject();
const [MOVE] = PROJECT.moves;
const BEND = {type: 'swirl', amount: 1, params: {}};
const CLIP = {changes: [], durationSec: 2, fps: 24, format: 'gif'};
const CHANGE = {targetId: MOVE.id, param: 'size', from: 1, to: 2};

const createMoveFields = (fields) => ({moves: [{...MOVE, ...fields}]});
const createBendFields = (fields) =>
  createMoveFields({bends: [{...BEND, ...fields}]});
const createSplitFields = (params) => createBendFields({type: 'split', params});
const createClipFields = (fields) => ({clip: {...CLIP, ...fields}});
const createStopFields = (positions) => ({
  palette: {stops: positions.map((pos) => ({pos, color: '#000000'}))},
});

function expectMalformed(fields) {
  expect(() => parseProject({...PROJECT, ...fields})).toThrow(
    expect.objectContaining({code: ERROR_CODES.MALFORMED_FILE}),
  );
}

/** Each row has a name, the inclusive bounds, and a function from a value to project fields. */
const INTEGER_RANGES = [
  ['name length', 1, 60, (length) => ({name: '🔥'.repeat(length)})],
  ['Move count', 1, 12, (count) => ({moves: Array(count).fill(MOVE)})],
  ['symmetry', 1, 12, (symmetry) => ({symmetry})],
  ['stop count', 2, 32, (count) => createStopFields(Array(count).fill(0.5))],
];
const REAL_RANGES = [
  ['weight', 0.01, 10, (weight) => createMoveFields({weight})],
  ['color index', 0, 1, (colorIndex) => createMoveFields({colorIndex})],
  ['color speed', 0, 1, (colorSpeed) => createMoveFields({colorSpeed})],
  ['opacity', 0, 1, (opacity) => createMoveFields({opacity})],
  ['bend amount', -2, 2, (amount) => createBendFields({amount})],
  ['splitX', -5, 5, (splitX) => createSplitFields({splitX})],
  ['splitY', -5, 5, (splitY) => createSplitFields({splitY})],
  ['stop position', 0, 1, (position) => createStopFields([0.5, position])],
  ['zoom', 0.05, 100, (zoom) => ({camera: {cx: 0, cy: 0, zoom}})],
  ['gamma', 1, 5, (gamma) => ({gamma})],
  ['brightness', 0.1, 10, (brightness) => ({brightness})],
  ['clip duration', 1, 20, (durationSec) => createClipFields({durationSec})],
];

describe.each([
  ...INTEGER_RANGES.map((row) => [...row, 1]),
  ...REAL_RANGES.map((row) => [...row, 0.001]),
])('the %s', (_, min, max, createFields, step) => {
  it.each([min, max])('can be %d', (value) => {
    expect(() =>
      parseProject({...PROJECT, ...createFields(value)}),
    ).not.toThrow();
  });

  it.each([min - step, max + step])('cannot be %d', (value) => {
    expectMalformed(createFields(value));
  });
});

it.each([
  ['4 bends', createMoveFields({bends: Array(4).fill(BEND)})],
  ['7 changes', createClipFields({changes: Array(7).fill(CHANGE)})],
  ['a clip at 15 fps', createClipFields({fps: 15})],
  ['a clip at 30 fps', createClipFields({fps: 30})],
])('accepts %s', (_, fields) => {
  expect(parseProject({...PROJECT, ...fields}).project).toMatchObject(fields);
});

it.each([
  ['a blank name', {name: ' '}],
  ['a missing fileVersion', {fileVersion: undefined}],
  ['a non-finite coefficient', createMoveFields({a: Infinity})],
  ['5 bends', createMoveFields({bends: Array(5).fill(BEND)})],
  ['a fractional symmetry', {symmetry: 2.5}],
  ['a background that is not hexadecimal', {background: 'red'}],
  ['a Lens without coefficients', {lens: {enabled: true, bend: null}}],
  ['8 changes', createClipFields({changes: Array(8).fill(CHANGE)})],
  [
    'an unknown param',
    createClipFields({changes: [{...CHANGE, param: 'hue'}]}),
  ],
  ['a clip at 25 fps', createClipFields({fps: 25})],
  ['an unknown clip format', createClipFields({format: 'avi'})],
])('rejects %s', (_, fields) => {
  expectMalformed(fields);
});

describe('an unknown bend of the Lens', () => {
  const input = {
    ...PROJECT,
    lens: createLens({bend: {type: 'maze', amount: 0.5}}),
  };

  it('becomes linear, with the same amount', () => {
    expect(parseProject(input).project.lens.bend).toEqual({
      type: 'linear',
      amount: 0.5,
      params: {},
      phase: 'sum',
    });
  });

  it('is named in a warning', () => {
    expect(parseProject(input).warnings).toMatchObject([
      {message: expect.stringContaining('The Lens uses “maze”')},
    ]);
  });
});

it('fills in the optional fields', () => {
  const {symmetryMode, isMirrored, clip, ...requiredFields} = PROJECT;
  const {post, opacity, ...move} = MOVE;

  const {project} = parseProject({
    ...requiredFields,
    moves: [move],
    camera: {cx: 0, cy: 0, zoom: 1},
  });

  expect(project).toMatchObject({
    symmetryMode: 'iterated',
    isMirrored: false,
    clip: null,
    moves: [{post: null, opacity: 1}],
    camera: {rotation: 0},
  });
});

it('clamps coordinates that would overflow on screen', () => {
  const {project} = parseProject({
    ...PROJECT,
    ...createMoveFields({a: 1e308}),
    camera: {cx: -1e308, cy: 0, zoom: 100},
  });

  expect(project).toMatchObject({moves: [{a: 1e30}], camera: {cx: -1e30}});
});

it.each([
  ['repeated', 'move-1'],
  ['reserved', 'lens'],
  ['missing', undefined],
])('replaces a %s Move id', (_, id) => {
  const {project} = parseProject({...PROJECT, moves: [MOVE, {...MOVE, id}]});

  expect(project.moves.map((move) => move.id)).toEqual(['move-1', 'move-2']);
});

it('adds missing edge stops without changing the gradient', () => {
  const stops = [
    {pos: 0.2, color: '#ff0000'},
    {pos: 0.6, color: '#0000ff'},
  ];

  const {project} = parseProject({...PROJECT, palette: {stops}});

  expect(project.palette.stops).toEqual([
    {pos: 0, color: '#ff0000'},
    ...stops,
    {pos: 1, color: '#0000ff'},
  ]);
});

it('moves the outermost stops of a full palette to the edges', () => {
  const fields = createStopFields(Array(32).fill(0.5));

  const {project} = parseProject({...PROJECT, ...fields});

  expect(project.palette.stops.map(({pos}) => pos)).toEqual([
    0,
    ...Array(30).fill(0.5),
    1,
  ]);
});

it.each([
  ['#1a2b3c', '#1a2b3c'],
  ['1A2B3C', '#1a2b3c'],
  ['#F0a', '#ff00aa'],
  ['f0a', '#ff00aa'],
])('normalizes the color %s to %s', (background, expectedColor) => {
  const {project} = parseProject({...PROJECT, background});

  expect(project.background).toBe(expectedColor);
});
