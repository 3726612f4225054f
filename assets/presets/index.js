// Written by `npm run generate:thumbnails`.
import acanthus from './acanthus.jpg';
import basilica from './basilica.jpg';
import cathedral from './cathedral.jpg';
import champagne from './champagne.jpg';
import delft from './delft.jpg';
import dewdrops from './dewdrops.jpg';
import ellipticBloom from './elliptic-bloom.jpg';
import ellipticFlower from './elliptic-flower.jpg';
import fireAndWater from './fire-and-water.jpg';
import firebird from './firebird.jpg';
import goldenNest from './golden-nest.jpg';
import greatWave from './great-wave.jpg';
import halo from './halo.jpg';
import hoarfrost from './hoarfrost.jpg';
import incense from './incense.jpg';
import kelpForest from './kelp-forest.jpg';
import kingfisher from './kingfisher.jpg';
import maelstrom from './maelstrom.jpg';
import marbledPaper from './marbled-paper.jpg';
import medallions from './medallions.jpg';
import moons from './moons.jpg';
import nocturne from './nocturne.jpg';
import northernLights from './northern-lights.jpg';
import orrery from './orrery.jpg';
import paisley from './paisley.jpg';
import paperweight from './paperweight.jpg';
import plumage from './plumage.jpg';
import pressedLeaves from './pressed-leaves.jpg';
import radiolarian from './radiolarian.jpg';
import roseWindow from './rose-window.jpg';
import spinnaker from './spinnaker.jpg';
import spiral from './spiral.jpg';
import sumi from './sumi.jpg';
import supernova from './supernova.jpg';
import thunderhead from './thunderhead.jpg';
import undertow from './undertow.jpg';
import veil from './veil.jpg';
import wisteria from './wisteria.jpg';

export {default as RANDOM_PROJECT_BANNER} from './random-project-banner.jpg';
export {default as WELCOME_IMAGE} from './welcome.jpg';

/** The image source of each preset, by id. */
export const PRESET_THUMBNAILS = new Map([
  ['elliptic-flower', ellipticFlower],
  ['elliptic-bloom', ellipticBloom],
  ['spiral', spiral],
  ['hoarfrost', hoarfrost],
  ['medallions', medallions],
  ['rose-window', roseWindow],
  ['firebird', firebird],
  ['kingfisher', kingfisher],
  ['wisteria', wisteria],
  ['acanthus', acanthus],
  ['plumage', plumage],
  ['cathedral', cathedral],
  ['incense', incense],
  ['veil', veil],
  ['northern-lights', northernLights],
  ['spinnaker', spinnaker],
  ['maelstrom', maelstrom],
  ['nocturne', nocturne],
  ['supernova', supernova],
  ['undertow', undertow],
  ['golden-nest', goldenNest],
  ['thunderhead', thunderhead],
  ['kelp-forest', kelpForest],
  ['paperweight', paperweight],
  ['moons', moons],
  ['fire-and-water', fireAndWater],
  ['dewdrops', dewdrops],
  ['champagne', champagne],
  ['orrery', orrery],
  ['basilica', basilica],
  ['halo', halo],
  ['paisley', paisley],
  ['radiolarian', radiolarian],
  ['delft', delft],
  ['sumi', sumi],
  ['pressed-leaves', pressedLeaves],
  ['great-wave', greatWave],
  ['marbled-paper', marbledPaper],
]);
