import tinycolor from 'tinycolor2';

import {getBuiltInPalette} from '../built-in-palettes';
import {getTonePresetFields, TONE_PRESETS} from '../tone-presets';

/**
 * Built-in palettes, and the tone preset that suits them.
 * @typedef {object} ColorScheme
 * @property {string} tonePresetName
 * @property {Record<string, string[]>} adjectivesByPalette Words for the generated name, by the
 *   name of the palette that they describe.
 */

/** @type {ColorScheme} */
const ADDITIVE_SCHEME = {
  tonePresetName: 'Deep',
  adjectivesByPalette: {
    Abalone: ['Abalone', 'Pearly', 'Tidal'],
    Agate: ['Agate', 'Copper', 'Desert'],
    Aurora: ['Aurora', 'Boreal'],
    Bismuth: ['Bismuth', 'Prismatic', 'Carnival'],
    Brocade: ['Garnet', 'Crimson', 'Imperial'],
    'Coral Reef': ['Coral', 'Tropical'],
    Dusk: ['Twilight', 'Evening'],
    Ember: ['Ember', 'Molten'],
    'Fire and Ice': ['Frostfire', 'Solstice'],
    Glacier: ['Glacial', 'Arctic'],
    Jewel: ['Jeweled', 'Byzantine', 'Festival'],
    Kingfisher: ['Kingfisher', 'Azure', 'Halcyon'],
    Koi: ['Koi', 'Vermilion', 'Cinnabar'],
    Lapis: ['Lapis', 'Royal'],
    Malachite: ['Malachite', 'Emerald', 'Jade'],
    Nebula: ['Astral', 'Cosmic'],
    'Oil Slick': ['Iridescent', 'Electric', 'Neon'],
    Orchid: ['Orchid', 'Sunset'],
    Peacock: ['Peacock', 'Persian'],
    Porcelain: ['Porcelain', 'Sapphire', 'Cobalt'],
    Tidewater: ['Ocean', 'Aquamarine'],
    'Tiger’s Eye': ['Amber', 'Gilded', 'Topaz'],
    Verdigris: ['Verdigris', 'Sunken'],
    Wisteria: ['Wisteria', 'Amethyst', 'Lilac'],
  },
};

/** @type {ColorScheme} */
const SUBTRACTIVE_SCHEME = {
  tonePresetName: 'Ink',
  adjectivesByPalette: {
    Amethyst: ['Violet', 'Plum'],
    'Deep Sea': ['Indigo', 'Delft'],
    Hummingbird: ['Hummingbird', 'Watercolor'],
    Saffron: ['Saffron', 'Henna'],
  },
};

const SUBTRACTIVE_PROBABILITY = 0.25;

/** The HSV value of a dark background, which takes the hue of the palette's first stop. */
const BACKGROUND_VALUE = 0.05;

function getDarkBackground({stops}) {
  return tinycolor({
    ...tinycolor(stops[0].color).toHsv(),
    v: BACKGROUND_VALUE,
  }).toHexString();
}

/**
 * @param {import('../types').Project} project Its `brightness` suits a neutral tone.
 * @param {import('./recipes').Recipe} recipe The recipe of `project`.
 * @param {import('../../math/random-source').RandomSource} randomSource
 * @returns {import('../types').Project} `project` with a random palette and tone preset, and a name
 *   that describes the palette and the recipe.
 */
export function applyRandomColorScheme(
  project,
  recipe,
  {pickRandomItem, sampleBoolean},
) {
  const {tonePresetName, adjectivesByPalette} =
    recipe.isSubtractiveAllowed && sampleBoolean(SUBTRACTIVE_PROBABILITY)
      ? SUBTRACTIVE_SCHEME
      : ADDITIVE_SCHEME;
  const [paletteName, adjectives] = pickRandomItem(
    Object.entries(adjectivesByPalette),
  );
  const palette = getBuiltInPalette(paletteName);
  const tonePreset = TONE_PRESETS.find(({name}) => name === tonePresetName);
  return {
    ...project,
    ...getTonePresetFields(
      {...project, background: getDarkBackground(palette)},
      tonePreset,
    ),
    name: `${pickRandomItem(adjectives)} ${pickRandomItem(recipe.nouns)}`,
    palette,
  };
}
