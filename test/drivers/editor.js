import {screen} from '@testing-library/react-native';

import EditorScreen from '../../lib/screens/editor/EditorScreen';
import {buildProject} from '../builders/project';
import {renderScreen} from './render-screen';
import {dragPointers} from './touch';

/**
 * Mounts the Editor with a project whose view spans 195 points for each world unit.
 * @param {object} [fields] For `buildProject`.
 * @param {object} [options] For `renderScreen`.
 */
export async function renderEditor(fields, options) {
  const openProject = buildProject({
    camera: {cx: 0, cy: 0, zoom: 1},
    ...fields,
  });
  const services = await renderScreen(EditorScreen, {openProject, ...options});
  await screen.findByRole('img', {name: 'Your piece'});
  return services;
}

/**
 * @param {string} testID `handle-origin`, `handle-x` or `handle-y` of the selected affine, or
 *   `origin-` and the number of another Move.
 * @returns {import('../../lib/math/affine').Point}
 */
export function getHandlePosition(testID) {
  const {cx, cy, x, y, width} = screen.getByTestId(testID, {
    includeHiddenElements: true,
  }).props;
  return width ? {x: x + width / 2, y: y + width / 2} : {x: cx, y: cy};
}

/** @returns {import('../../lib/math/affine').Point} The corner handle of a selected, upright affine. */
export function getCornerPosition() {
  return {
    x: getHandlePosition('handle-x').x,
    y: getHandlePosition('handle-y').y,
  };
}

/** Drags one pointer on the canvas from `from` by `offset`. */
export function dragOnCanvas(from, offset) {
  return dragPointers(
    'canvas',
    [from],
    [{x: from.x + offset.x, y: from.y + offset.y}],
  );
}
