import {mutateProject} from '../../lib/project/generator';
import {buildProject} from '../builders/project';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];

export const CLIP = {
  changes: [
    {
      targetId: 'move-1',
      param: 'bendAmount',
      bendType: 'swirl',
      from: 0,
      to: 1,
    },
  ],
  durationSec: 3,
  fps: 24,
  format: 'gif',
};

export function buildProjectWithMoveFields(moveFields, fields) {
  const moves = buildProject().moves.map((move) => ({...move, ...moveFields}));
  return buildProject({moves, ...fields});
}

export function mutateWithEachSeed(project, options) {
  return SEEDS.map((seed) => mutateProject(project, {seed, ...options}));
}
