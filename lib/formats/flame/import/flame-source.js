import {createAttributeReader} from './attribute-reader';
import {createsDepth} from './depth';
import {IMPORT_WARNINGS} from './warnings';

/** @typedef {import('./attribute-reader').AttributeReader} AttributeReader */

/**
 * One flame, as the conversion steps read it.
 * @typedef {object} FlameSource
 * @property {AttributeReader} reader Reads the `<flame>`.
 * @property {(tag: string) => (AttributeReader & {text: string})[]} getChildren
 * @property {boolean} hasDepth Whether points leave the plane z = 0 in a 3D editor.
 * @property {'flam3' | 'jwildfire' | 'apophysis'} dialect Whose conventions the file follows.
 *   Fractorium shares those of Apophysis.
 * @property {import('../warning-log').AddWarning} addWarning
 */

function detectDialect(reader) {
  const version = reader.getText('version') ?? 'flam3';
  if (/jwildfire/i.test(version) || reader.isNumber('cam_zoom')) {
    return 'jwildfire';
  }
  return /flam3|filigree/i.test(version) ? 'flam3' : 'apophysis';
}

/** Returns the elements of the first visible `<layer>`, or all of them if there is none. */
function selectLayerElements(descendants, addWarning) {
  const layers = descendants.filter(({tag}) => tag === 'layer');
  const visibleLayers = layers.filter(
    ({attributes}) =>
      createAttributeReader(attributes).getNumber('visible', 1) !== 0,
  );
  if (visibleLayers.length === 0) {
    return descendants;
  }
  if (visibleLayers.length > 1) {
    addWarning(IMPORT_WARNINGS.layers);
  }
  const followingElements = descendants.slice(
    descendants.indexOf(visibleLayers[0]) + 1,
  );
  const nextLayerIndex = followingElements.findIndex(
    ({tag}) => tag === 'layer',
  );
  return nextLayerIndex === -1
    ? followingElements
    : followingElements.slice(0, nextLayerIndex);
}

/**
 * @param {import('./read-elements').FlameElement} flame
 * @param {import('../warning-log').AddWarning} addWarning
 * @returns {FlameSource}
 */
export function createFlameSource(flame, addWarning) {
  const reader = createAttributeReader(flame.attributes);
  const elements = selectLayerElements(flame.descendants, addWarning);
  const getChildren = (tag) =>
    elements
      .filter((element) => element.tag === tag)
      .map(({attributes, text}) => ({
        ...createAttributeReader(attributes),
        text,
      }));
  return {
    reader,
    getChildren,
    hasDepth: getChildren('xform').some(createsDepth),
    dialect: detectDialect(reader),
    addWarning,
  };
}

/**
 * @param {import('./read-elements').FlameElement} flame
 * @returns {string | undefined} The name, on one line.
 */
export function readFlameName(flame) {
  return createAttributeReader(flame.attributes)
    .getText('name')
    ?.replace(/\s+/g, ' ');
}
