import {getBuiltInPalette} from '../built-in-palettes';
import {createLens, createMove, createProject} from '../create-project';

/**
 * The short form of a `Project`. It differs as follows, and omits the fields that have their default.
 * - The `affine` and the `post` of a Move or the Lens are `[a, b, c, d, e, f]`.
 * - The `color` of a Move is `[colorIndex, colorSpeed]`, and the id of the nth Move is `move-n`.
 * - The parameters of a bend are beside its `type`, and its `amount` defaults to 1.
 * - `paletteName` names a built-in palette.
 * @typedef {object} PresetDefinition
 */

const expandAffine = ([a, b, c, d, e, f] = [1, 0, 0, 0, 1, 0]) => ({
  a,
  b,
  c,
  d,
  e,
  f,
});

const expandAffines = (affine, post) => ({
  ...expandAffine(affine),
  post: post ? expandAffine(post) : null,
});

function expandBend({type, amount = 1, phase, ...params}) {
  return {type, amount, phase, params};
}

function expandMove({affine, post, color, bends = [], ...fields}, index) {
  const [colorIndex, colorSpeed] = color;
  return createMove({
    ...fields,
    ...expandAffines(affine, post),
    id: `move-${index + 1}`,
    colorIndex,
    colorSpeed,
    bends: bends.map(expandBend),
  });
}

function expandLens({affine, post, bend}) {
  return createLens({...expandAffines(affine, post), bend: expandBend(bend)});
}

/**
 * @param {PresetDefinition} definition
 * @returns {import('../types').Project} Its id is its name in kebab case.
 */
export function createPreset({
  name,
  moves,
  lens,
  camera,
  paletteName,
  ...fields
}) {
  return createProject({
    ...fields,
    id: name.toLowerCase().replaceAll(' ', '-'),
    name,
    moves: moves.map(expandMove),
    lens: lens ? expandLens(lens) : null,
    camera: {cx: 0, cy: 0, ...camera},
    palette: getBuiltInPalette(paletteName),
  });
}
