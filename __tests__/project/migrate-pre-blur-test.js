import {createLens, createMove} from '../../lib/project/create-project';
import {parseProject} from '../../lib/project/parse-project';
import {buildProject} from '../../test/builders/project';

const PRE_BLUR = {type: 'pre_blur', amount: 0.5, params: {}};
const EXPECTED_BEND = {
  type: 'gaussian_blur',
  amount: 0.5,
  params: {},
  phase: 'pre',
};

const parseVersion1 = (fields) =>
  parseProject({...buildProject(), ...fields, fileVersion: 1});

it('converts pre_blur on a Move and on the Lens, without a warning', () => {
  const result = parseVersion1({
    moves: [createMove({bends: [PRE_BLUR]})],
    lens: createLens({bend: PRE_BLUR}),
  });

  expect(result).toMatchObject({
    project: {moves: [{bends: [EXPECTED_BEND]}], lens: {bend: EXPECTED_BEND}},
    warnings: [],
  });
});

it('keeps the changes of pre_blur and gaussian_blur apart', () => {
  const changes = ['pre_blur', 'gaussian_blur'].map((bendType) => ({
    targetId: 'move-1',
    param: 'bendAmount',
    from: 0,
    to: 1,
    bendType,
  }));

  const {project} = parseVersion1({
    moves: [
      createMove({
        id: 'move-1',
        bends: [{type: 'gaussian_blur', amount: 1}, PRE_BLUR],
      }),
    ],
    clip: {changes, durationSec: 2, fps: 15, format: 'gif'},
  });

  expect(project.clip.changes).toMatchObject([
    {bendType: 'gaussian_blur', bendPhase: 'pre'},
    {bendType: 'gaussian_blur', bendPhase: 'sum'},
  ]);
});

it.each([{moves: 7}, {moves: [null]}, {lens: 'on'}, {clip: {changes: [null]}}])(
  'rejects %j as malformed',
  (fields) => {
    expect(() => parseVersion1(fields)).toThrow(
      expect.objectContaining({code: 'MALFORMED_FILE'}),
    );
  },
);
