import {BANDED_COLORS_BY_NAME} from './banded-palettes';
import {createEvenStops} from './stop-edits';

/** The colors of each smooth palette, by name. No color is near black, which would hide part of an image. */
const SMOOTH_COLORS_BY_NAME = {
  Lagoon: ['#247ba0', '#70c1b3', '#f3ffbd', '#ff1654'],
  Orchid: ['#3a0ca3', '#f72585', '#ff9e40', '#fff3c4'],
  Glacier: ['#4318b8', '#4d8bff', '#7ef0ff', '#ffffff'],
  Ember: ['#7a0b2e', '#ff4d2e', '#ffb547', '#fffbe0'],
  Tidewater: ['#0b3c8c', '#12b5cb', '#b8ffe0', '#ffd166'],
  Meadow: ['#0a6b4d', '#6ee7a0', '#fff2a8', '#ff8a5c'],
  Aurora: ['#5b21b6', '#2f7fe0', '#19e6a4', '#d9ff8a'],
  'Gold Leaf': ['#6b3410', '#c47f1b', '#f5c94c', '#fff6d6'],
  Peacock: ['#2d1b9e', '#0877c9', '#06b89a', '#d4c531', '#ff9d2e'],
  'Cherry Blossom': ['#8c1c4e', '#e8618f', '#ffc2d4', '#fff7f0', '#a8d98a'],
  Neon: ['#00d9ff', '#5a4bff', '#ff2bd1', '#ffe94a'],
  Verdigris: ['#0f6b6b', '#4fc9b0', '#f2e3c2', '#d9793a', '#9c3a1a'],
  'Fire and Ice': ['#1546d8', '#5cc8ff', '#f5fbff', '#ffa62b', '#e02514'],
  Amethyst: ['#43188f', '#8a45e6', '#d09bff', '#fdeeff'],
  Absinthe: ['#14602a', '#58b818', '#d2f235', '#fcffd9'],
  Dusk: ['#2b3a8f', '#7a56b8', '#e87a9a', '#ffbf8a', '#fff0c9'],
  'Coral Reef': ['#0a8fa3', '#4be0d0', '#fff0d4', '#ff8566', '#e8336d'],
  Garnet: ['#6e0a24', '#d4143c', '#ff7a7a', '#ffe8dc'],
  Moonlight: ['#39476b', '#7f95bd', '#cfdcee', '#ffffff'],
  Citrus: ['#2f9e44', '#c0eb35', '#ffe433', '#ff8c1a', '#ff4e3d'],
  Nebula: ['#1d2fa8', '#9b2fd9', '#ff5fa8', '#7fe3ff', '#ffffff'],
  Desert: ['#8a2f1e', '#d9733d', '#f2c48a', '#fff3dc', '#58b5c2'],
  Lapis: ['#14279e', '#2f62f0', '#a9c4ff', '#ffd95e', '#e09112'],
  Opal: ['#7fb2ff', '#9ff5df', '#fff7c2', '#ffb3d1', '#c49bff'],
  Prism: [
    '#8a2bff',
    '#2b6bff',
    '#14d4e0',
    '#45e04f',
    '#ffe433',
    '#ff8a1f',
    '#ff2e4d',
  ],
  Autumn: ['#55681c', '#c9a922', '#f07818', '#c22d1c', '#7d1a45'],
  Iris: ['#3626b3', '#7f6bff', '#e2d9ff', '#ffe14d'],
  Watermelon: ['#0b7a45', '#8fe388', '#fbfff0', '#ff6b81', '#e0194b'],
  'Deep Sea': ['#10268c', '#0a6fd1', '#00d5e6', '#a6ffd9'],
  'Rose Gold': ['#70304a', '#c76f72', '#f5b79b', '#fff1e3'],
  Dragonfruit: ['#a30f7a', '#ff3d9e', '#ffeaf5', '#b6f542'],
  Jade: ['#09524a', '#14a37a', '#8fe8bd', '#f5fff2'],
  Hummingbird: ['#00806e', '#2fd66b', '#22b8f0', '#a24bf5', '#ff4fa3'],
  Sepia: ['#5e3f2b', '#a67c52', '#e0c49a', '#fff8e8'],
  Saffron: ['#5c1a8a', '#c22a5c', '#f56a14', '#ffd21f'],
  Peppermint: ['#d9143a', '#ff9aa8', '#ffffff', '#8ff0dc', '#12a890'],
};

const createPalette = (name, colors) => ({
  name,
  stops: createEvenStops(colors),
});

const SMOOTH_PALETTES = Object.entries(SMOOTH_COLORS_BY_NAME).map(
  ([name, colors]) => createPalette(name, colors),
);

const BANDED_PALETTES = Object.entries(BANDED_COLORS_BY_NAME).map(
  ([name, colors]) => createPalette(name, colors.split(' ')),
);

/**
 * The palettes that ship with the app, in display order. Smooth and banded ones alternate, so that
 * the start of a list shows both kinds.
 * @type {import('./types').Palette[]}
 */
export const BUILT_IN_PALETTES = SMOOTH_PALETTES.flatMap((palette, index) => [
  palette,
  ...BANDED_PALETTES.slice(index, index + 1),
]);

/**
 * @param {string} name The name of one of `BUILT_IN_PALETTES`.
 * @returns {import('./types').Palette}
 */
export function getBuiltInPalette(name) {
  return BUILT_IN_PALETTES.find((palette) => palette.name === name);
}
