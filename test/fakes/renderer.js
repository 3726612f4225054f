import {listStarterCandidates, STARTER_PARAMS} from '../../lib/project/clip';

/** The square from −1 to 1. */
const BOUNDS = {center: {x: 0, y: 0}, radii: {x: 1, y: 1}, rotation: 0};

/** Ten million samples a second. */
const SPEED = {setupMs: 0, histogramMs: 0, sampleMs: 1e-4, pixelMs: 0};

const FRAME = {width: 1, height: 1, pixels: Uint8ClampedArray.of(0, 0, 0, 255)};

/**
 * Creates a `Renderer` that answers every job at once, with one black pixel. Its methods are Jest
 * mocks, and so is the additional `startScene`, which receives the scene of every live render.
 * @returns {import('../../lib/renderer').Renderer & {startScene: jest.Mock}}
 */
export function createFakeRenderer() {
  const startScene = jest.fn();
  return {
    startScene,
    createLiveRender: jest.fn(({onFrame, onStatusChange}) => ({
      start(scene) {
        startScene(scene);
        onFrame({frame: FRAME, scene, blendMs: 0});
        onStatusChange({phase: 'converged', coverage: 'normal'});
      },
      pause() {},
      resume() {},
      stop() {},
    })),
    detectOverflow: jest.fn(async () => false),
    findStarters: jest.fn(async (project) =>
      STARTER_PARAMS.flatMap((param) =>
        listStarterCandidates(project, param).slice(0, 1),
      ),
    ),
    measureBounds: jest.fn(async () => BOUNDS),
    measureMotion: jest.fn(async () => ({distance: 1, isSteady: true})),
    measurePassMultiplier: jest.fn(async () => 1),
    measureRenderSpeed: jest.fn(async () => SPEED),
    renderFrame: jest.fn(async () => FRAME),
    renderThumbnail: jest.fn(async () => Uint8Array.of(1)),
    renderTile: jest.fn(async () => FRAME),
  };
}
