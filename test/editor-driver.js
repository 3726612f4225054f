import {screen, waitFor} from '@testing-library/react-native';

import {setAppState} from './app-state';
import {buildProject} from './builders';
import {readSavedProject, renderApp} from './render-app';
import {dragFingers} from './touch-driver';

/**
 * Starts the app in the Editor, with a project whose view spans 195 points for each world unit.
 * @param {object} [fields] For `buildProject`.
 * @param {object} [options] For `renderApp`.
 */
export async function renderEditor(fields, options) {
  const openProject = buildProject({
    camera: {cx: 0, cy: 0, zoom: 1},
    ...fields,
  });
  const services = await renderApp({openProject, ...options});
  await screen.findByRole('img', {name: 'Your piece'});
  return services;
}

/** Has the app save at once, by leaving the foreground, and expects the file to match `expected`. */
export async function expectSavedProject(services, expected) {
  await setAppState('background');
  await setAppState('active');
  await waitFor(async () =>
    expect(await readSavedProject(services)).toMatchObject(expected),
  );
}

/**
 * @param {string} testID `handle-origin`, `handle-x` or `handle-y` of the selected frame, or
 *   `origin-` and the number of another Move.
 * @returns {import('../lib/engine/affine').Point}
 */
export function getHandlePosition(testID) {
  const {cx, cy, x, y, width} = screen.getByTestId(testID, {
    includeHiddenElements: true,
  }).props;
  return width ? {x: x + width / 2, y: y + width / 2} : {x: cx, y: cy};
}

/** Drags one finger on the canvas from `from` by `offset`. */
export function dragOnCanvas(from, offset) {
  return dragFingers(
    'canvas',
    [from],
    [{x: from.x + offset.x, y: from.y + offset.y}],
  );
}
