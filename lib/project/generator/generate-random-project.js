import {createRandomSource} from '../../math/random-source';
import {createProject} from '../create-project';
import {applyRandomColorScheme} from './color-schemes';
import {computeBrightness} from './fit-view';
import {measureImage} from './measure-image';
import {RECIPES} from './recipes';
import {selectCandidate} from './select-candidate';

const MAX_ATTEMPT_COUNT = 8;

const PORTRAIT_GRID_SIZE = {width: 32, height: 64};

/** Below these, an image is sparse, a featureless cloud, of one color or slow to converge. */
const MIN_METRICS = {
  coverage: 0.55,
  detail: 0.1,
  colorSpread: 0.15,
  visibleFraction: 0.4,
};

function sampleCandidate(recipe, randomSource) {
  const fields = recipe.sampleFields(randomSource);
  const project = createProject({
    ...fields,
    camera: {cx: 0, cy: 0, ...fields.camera},
  });
  return {project, metrics: measureImage(project, PORTRAIT_GRID_SIZE)};
}

/**
 * Creates a colored and named project, framed for a portrait screen, from a random recipe. It
 * iterates, so the app calls it on a worker.
 * @param {number} seed An integer. Equal seeds give equal projects, and consecutive seeds use
 *   different recipes.
 * @returns {import('../types').Project} Not stored yet, so its id is empty.
 */
export function generateRandomProject(seed) {
  const randomSource = createRandomSource(seed);
  const recipe = RECIPES.at(seed % RECIPES.length);
  const {project, metrics} = selectCandidate(
    () => sampleCandidate(recipe, randomSource),
    {
      minMetrics: {...MIN_METRICS, ...recipe.minMetrics},
      maxAttemptCount: MAX_ATTEMPT_COUNT,
    },
  );
  const brightness = metrics ? computeBrightness(metrics) : project.brightness;
  return applyRandomColorScheme({...project, brightness}, recipe, randomSource);
}
