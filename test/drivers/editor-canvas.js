import {createSimilarity} from '../../lib/math/affine';
import {createMove} from '../../lib/project/create-project';
import {expectSavedProject} from './app-state';
import {dragOnCanvas, getHandlePosition, renderEditor} from './editor';
import {matchApproximately} from './matchers';

/** Points for each world unit. */
export const VIEW_SCALE = 195;

export const MOVE = createMove({
  id: 'move-1',
  ...createSimilarity({scale: 0.4}),
});
export const OTHER_MOVE = createMove({
  id: 'move-2',
  ...createSimilarity({scale: 0.4, x: -0.6, y: -0.8}),
});

export const renderCanvas = (moveFields, options) =>
  renderEditor({moves: [{...MOVE, ...moveFields}, OTHER_MOVE]}, options);

export const dragHandle = (testID, x, y) =>
  dragOnCanvas(getHandlePosition(testID), {
    x: x * VIEW_SCALE,
    y: y * VIEW_SCALE,
  });

export const expectFirstMove = (services, fields) =>
  expectSavedProject(services, {moves: [matchApproximately(fields), {}]});
