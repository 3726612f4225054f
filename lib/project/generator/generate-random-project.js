import {createRandomSource} from '../../math/random-source';
import {BUILT_IN_PALETTES} from '../built-in-palettes';
import {createProject} from '../create-project';
import {computeBrightness, fitProjectCamera} from './fit-view';
import {measureImage} from './measure-image';
import {RECIPES} from './recipes';
import {selectCandidate} from './select-candidate';

const MAX_ATTEMPT_COUNT = 6;

/** Below these, an image is sparse, a featureless cloud or of one color. */
const MIN_METRICS = {coverage: 0.27, detail: 0.17, colorSpread: 0.15};

/** None names a color, so each suits every palette. */
const ADJECTIVES = [
  'Ancient',
  'Astral',
  'Boreal',
  'Celestial',
  'Dancing',
  'Distant',
  'Dreaming',
  'Drifting',
  'Electric',
  'Enchanted',
  'Endless',
  'Forgotten',
  'Glass',
  'Hidden',
  'Luminous',
  'Lunar',
  'Midnight',
  'Quiet',
  'Radiant',
  'Restless',
  'Royal',
  'Secret',
  'Shimmering',
  'Sleeping',
  'Solstice',
  'Starlit',
  'Sunken',
  'Twilight',
  'Velvet',
  'Wandering',
  'Whispering',
  'Wild',
];

function sampleCandidate(recipe, randomSource) {
  const fields = recipe.sampleFields(randomSource);
  const camera = {cx: 0, cy: 0, zoom: 1, ...fields.camera};
  const draft = createProject({...fields, camera});
  const project = fields.camera?.zoom ? draft : fitProjectCamera(draft);
  return {project, metrics: measureImage(project)};
}

/**
 * Creates a framed, colored and named project from a random recipe. It iterates, so the app calls
 * it on a worker.
 * @param {number} seed An integer. Equal seeds give equal projects.
 * @returns {import('../types').Project} Not stored yet, so its id is empty.
 */
export function generateRandomProject(seed) {
  const randomSource = createRandomSource(seed);
  const {pickRandomItem} = randomSource;
  const recipe = pickRandomItem(RECIPES);
  const {project, metrics} = selectCandidate(
    () => sampleCandidate(recipe, randomSource),
    {minMetrics: MIN_METRICS, maxAttemptCount: MAX_ATTEMPT_COUNT},
  );
  return {
    ...project,
    name: `${pickRandomItem(ADJECTIVES)} ${pickRandomItem(recipe.nouns)}`,
    palette: pickRandomItem(BUILT_IN_PALETTES),
    brightness: metrics ? computeBrightness(metrics) : project.brightness,
  };
}
