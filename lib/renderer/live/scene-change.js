import {getCentralSquare} from '../../engine/camera';
import {TONE_FIELDS} from '../../engine/tone';
import {getImageFields} from '../image-fields';

/** The fields of a scene and of its project that each kind of change can include. */
const FIELDS_BY_CHANGE = {
  none: [],
  tone: [...TONE_FIELDS, 'isTransparent', 'liveQuality'],
  view: ['camera', 'exposureView', 'size'],
};

const getSceneFields = ({project, ...options}) => ({
  ...getImageFields(project),
  ...options,
});

const isEqual = (first, second) =>
  first === second || JSON.stringify(first) === JSON.stringify(second);

/**
 * @param {import('.').LiveScene | null | undefined} previousScene
 * @param {import('.').LiveScene} scene
 * @returns {'none' | 'tone' | 'view' | 'samples'} After a `tone` change the histogram is still
 *   valid. After a `view` change the last frame is still valid once it is transformed.
 */
export function classifyChange(previousScene, scene) {
  if (!previousScene) {
    return 'samples';
  }
  const [previous, next] = [previousScene, scene].map(getSceneFields);
  const changedFields = Object.keys({...previous, ...next}).filter(
    (field) => !isEqual(previous[field], next[field]),
  );
  const change = Object.keys(FIELDS_BY_CHANGE).find((name) =>
    changedFields.every((field) => FIELDS_BY_CHANGE[name].includes(field)),
  );
  return change ?? 'samples';
}

/**
 * @param {import('.').LiveScene | undefined} previousScene
 * @param {import('.').LiveScene} scene
 * @returns {boolean} Whether the scenes differ at most in their view.
 */
export const isSameImage = (previousScene, scene) =>
  ['none', 'view'].includes(classifyChange(previousScene, scene));

const getViewScale = ({project, size}) =>
  project.camera.zoom * getCentralSquare(size).side;

const getResolution = ({frame, scene}) => frame.width / scene.size.width;

/**
 * @param {import('.').LiveFrame} earlier
 * @param {import('.').LiveFrame} later
 * @returns {boolean} Whether `earlier`, transformed to the view of `later`, is a sharper image of
 *   the same project.
 */
export function isSharperFrame(earlier, later) {
  if (!isSameImage(earlier.scene, later.scene)) {
    return false;
  }
  const scale = getViewScale(later.scene) / getViewScale(earlier.scene);
  // A magnified frame loses detail, and a wider view needs fewer samples for the same noise.
  const areaRatio = Math.max(scale, 1 / scale) ** 2;
  return (
    earlier.sampleCount > later.sampleCount * areaRatio ||
    Math.min(1, getResolution(earlier) / scale) > getResolution(later)
  );
}
