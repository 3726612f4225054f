// Written by `npm run generate:thumbnails`.
import ellipticFlower from './elliptic-flower.png';
import ellipticBloom from './elliptic-bloom.png';
import spiral from './spiral.png';
import hoarfrost from './hoarfrost.png';
import marigold from './marigold.png';
import maelstrom from './maelstrom.png';
import snowflake from './snowflake.png';
import seaDragon from './sea-dragon.png';
import orrery from './orrery.png';
import medallions from './medallions.png';
import crossing from './crossing.png';
import coronet from './coronet.png';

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
]);
