// Written by `npm run generate:thumbnails`.
import bauble from './bauble.png';
import cathedral from './cathedral.png';
import cherryTree from './cherry-tree.png';
import chrysanthemum from './chrysanthemum.png';
import coronet from './coronet.png';
import crossing from './crossing.png';
import dragonfly from './dragonfly.png';
import eclipse from './eclipse.png';
import ellipticBloom from './elliptic-bloom.png';
import ellipticFlower from './elliptic-flower.png';
import fern from './fern.png';
import genie from './genie.png';
import hoarfrost from './hoarfrost.png';
import locket from './locket.png';
import maelstrom from './maelstrom.png';
import marigold from './marigold.png';
import medallions from './medallions.png';
import mosaic from './mosaic.png';
import moth from './moth.png';
import orrery from './orrery.png';
import paisley from './paisley.png';
import pearlStrand from './pearl-strand.png';
import rangoli from './rangoli.png';
import roseWindow from './rose-window.png';
import seaDragon from './sea-dragon.png';
import seaStar from './sea-star.png';
import silk from './silk.png';
import snowflake from './snowflake.png';
import spiral from './spiral.png';
import sunburst from './sunburst.png';
import valentine from './valentine.png';

/** The image source of each preset, by id. */
export const PRESET_THUMBNAILS = new Map([
  ['elliptic-flower', ellipticFlower],
  ['elliptic-bloom', ellipticBloom],
  ['spiral', spiral],
  ['hoarfrost', hoarfrost],
  ['marigold', marigold],
  ['maelstrom', maelstrom],
  ['snowflake', snowflake],
  ['sea-dragon', seaDragon],
  ['orrery', orrery],
  ['medallions', medallions],
  ['crossing', crossing],
  ['coronet', coronet],
  ['rose-window', roseWindow],
  ['cherry-tree', cherryTree],
  ['cathedral', cathedral],
  ['moth', moth],
  ['sunburst', sunburst],
  ['paisley', paisley],
  ['fern', fern],
  ['sea-star', seaStar],
  ['bauble', bauble],
  ['silk', silk],
  ['pearl-strand', pearlStrand],
  ['mosaic', mosaic],
  ['eclipse', eclipse],
  ['chrysanthemum', chrysanthemum],
  ['locket', locket],
  ['dragonfly', dragonfly],
  ['valentine', valentine],
  ['rangoli', rangoli],
  ['genie', genie],
]);

/** A portrait image that fills the welcome screen. */
export const WELCOME_IMAGE = medallions;

/** A wide image for the entry to the random projects. */
export const RANDOM_PROJECT_BANNER = cathedral;
