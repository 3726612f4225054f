import bubbles from './bubbles';
import {createPreset} from './create-preset';
import gnarls from './gnarls';
import inkOnPaper from './ink-on-paper';
import smokeAndSilk from './smoke-and-silk';
import stainedGlass from './stained-glass';
import startHere from './start-here';
import tilings from './tilings';

const DEFINITIONS_BY_TITLE = {
  'Start here': startHere,
  'Stained glass': stainedGlass,
  'Smoke and silk': smokeAndSilk,
  'Storms and swirls': gnarls,
  Bubbles: bubbles,
  'Tiles and ornaments': tilings,
  'Ink on paper': inkOnPaper,
};

/**
 * The built-in projects by style, in display order.
 * @type {{title: string, presets: import('../types').Project[]}[]}
 */
export const PRESET_GROUPS = Object.entries(DEFINITIONS_BY_TITLE).map(
  ([title, definitions]) => ({title, presets: definitions.map(createPreset)}),
);

/**
 * The presets of all groups.
 * @type {import('../types').Project[]}
 */
export const PRESETS = PRESET_GROUPS.flatMap(({presets}) => presets);
