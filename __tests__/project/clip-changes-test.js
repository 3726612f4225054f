import {
  createChange,
  createNextChange,
  listProperties,
  listStarterCandidates,
  retargetChange,
} from '../../lib/project/clip';
import {createLens, createMove} from '../../lib/project/create-project';
import {FULL_ROTATION} from '../../test/builders/clip';
import {buildProject} from '../../test/builders/project';

const project = buildProject({
  moves: [
    createMove({id: 'move-1', weight: 3}),
    createMove({
      id: 'move-2',
      c: 0.2,
      f: -0.7,
      weight: 10,
      bends: [{type: 'swirl', amount: 2}],
    }),
  ],
  lens: createLens(),
});

describe('default changes', () => {
  it.each([
    ['rotation', 0],
    ['direction', 0],
    ['positionX', 0.2],
    ['positionY', -0.7],
    ['size', 0.5],
    ['weight', 10],
    ['bendAmount', 2],
  ])('starts %s at its current value %d and ends elsewhere', (param, value) => {
    const {from, to} = createChange(project, {targetId: 'move-2', param});

    expect(from).toBe(value);
    expect(Math.abs(to - from)).toBeGreaterThan(0.1);
  });

  it.each(['weight', 'bendAmount'])('lowers %s from its maximum', (param) => {
    const {from, to} = createChange(project, {targetId: 'move-2', param});

    expect(to).toBeLessThan(from);
  });

  it('skips used parameters, and the direction of a centered frame', () => {
    expect(createNextChange(project, [FULL_ROTATION])).toMatchObject({
      targetId: 'move-1',
      param: 'positionX',
    });
  });

  it('offers no weight, and no amount of a missing bend, for the Lens', () => {
    const params = listProperties(project, 'lens').map(({param}) => param);

    expect(params).toEqual([
      'rotation',
      'direction',
      'positionX',
      'positionY',
      'size',
    ]);
  });
});

describe('retargeting', () => {
  it.each([
    ['keeps the angles of', 'rotation', {param: 'rotation', from: 2, to: 3}],
    ['restarts', 'size', {param: 'size', from: 1}],
    ['replaces', 'weight', {param: 'rotation', from: 0, to: 360}],
  ])('%s a change of %s that moves to the Lens', (_, param, expected) => {
    const change = {targetId: 'move-1', param, from: 2, to: 3};

    expect(retargetChange(project, change, 'lens')).toMatchObject({
      targetId: 'lens',
      ...expected,
    });
  });
});

it('gives a change that moves to the Camera a parameter of the Camera', () => {
  expect(retargetChange(project, FULL_ROTATION, 'camera')).toMatchObject({
    param: 'zoom',
    from: 1,
    to: 2,
  });
});

it('tells two bends of one type apart by their phase', () => {
  const bends = [
    {type: 'swirl', amount: 0.2, phase: 'pre'},
    {type: 'swirl', amount: 0.9},
  ];
  const twinProject = buildProject({
    moves: [createMove({id: 'move-1', bends})],
  });

  const amounts = listProperties(twinProject, 'move-1')
    .filter(({param}) => param === 'bendAmount')
    .map((property) => createChange(twinProject, property).from);

  expect(amounts).toEqual([0.2, 0.9]);
});

it('has no starter candidate for the direction of a centered affine', () => {
  expect(listStarterCandidates(project, 'direction')).toMatchObject([
    {targetId: 'move-2'},
  ]);
});
