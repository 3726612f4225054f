import {ERROR_CODES} from '../../lib/errors';
import {parseProject} from '../../lib/project/parse-project';
import {buildPalette, buildProject} from '../../test/builders';

const PROJECT = buildProject();
const [MOVE] = PROJECT.moves;
const BEND = {type: 'swirl', amount: 1, params: {}};
const CLIP = {changes: [], durationSec: 2, fps: 24, format: 'gif'};
const CHANGE = {targetId: MOVE.id, param: 'size', from: 1, to: 2};

const createMoveFields = (fields) => ({moves: [{...MOVE, ...fields}]});

it.each([
  ['an empty name', {name: ' '}],
  ['a name of 61 characters', {name: 'x'.repeat(61)}],
  ['no Moves', {moves: []}],
  ['13 Moves', {moves: Array(13).fill(MOVE)}],
  ['a weight of 0', createMoveFields({weight: 0})],
  ['a weight above 10', createMoveFields({weight: 10.1})],
  ['a color index above 1', createMoveFields({colorIndex: 1.1})],
  ['a negative color speed', createMoveFields({colorSpeed: -0.1})],
  ['a non-finite coefficient', createMoveFields({a: Infinity})],
  ['5 bends', createMoveFields({bends: Array(5).fill(BEND)})],
  [
    'a bend amount above 2',
    createMoveFields({bends: [{...BEND, amount: 2.1}]}),
  ],
  [
    'a splitX above 5',
    createMoveFields({
      bends: [{type: 'split', amount: 1, params: {splitX: 6}}],
    }),
  ],
  ['a symmetry of 13', {symmetry: 13}],
  ['a fractional symmetry', {symmetry: 2.5}],
  ['a single stop', {palette: {stops: [{pos: 0, color: '#000'}]}}],
  ['33 stops', {palette: buildPalette(...Array(33).fill('#000'))}],
  ['a zoom below 0.05', {camera: {cx: 0, cy: 0, zoom: 0.04}}],
  ['a gamma below 1', {gamma: 0.9}],
  ['a brightness above 10', {brightness: 11}],
  ['8 changes', {clip: {...CLIP, changes: Array(8).fill(CHANGE)}}],
  ['a clip of 21 s', {clip: {...CLIP, durationSec: 21}}],
  ['a clip at 25 fps', {clip: {...CLIP, fps: 25}}],
])('rejects %s', (_, fields) => {
  expect(() => parseProject({...PROJECT, ...fields})).toThrow(
    expect.objectContaining({code: ERROR_CODES.MALFORMED_FILE}),
  );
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
