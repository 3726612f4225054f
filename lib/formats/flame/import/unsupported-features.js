import {isIdentityAffine} from '../../../math/affine';
import {IMPORT_WARNINGS} from './warnings';

/** @typedef {import('./attribute-reader').AttributeReader} AttributeReader */

const FLAME_3D_PATTERN =
  /^(cam_(pitch|yaw|roll|persp|perspective|dof|pos_[xyz]|zdimish)|sld_render_enabled)$/;
const AFFINE_3D_NAMES = ['yzcoefs', 'yzpost', 'zxcoefs', 'zxpost'];

/** Whether an attribute whose name matches `pattern` has a value other than `neutralValue`. */
function hasActiveNumber(reader, pattern, neutralValue = 0) {
  return reader.names.some(
    (name) => pattern.test(name) && reader.getNumber(name) !== neutralValue,
  );
}

function hasActiveMode(reader, name, neutralModes) {
  const mode = reader.getText(name)?.toUpperCase();
  return mode !== undefined && !neutralModes.includes(mode);
}

function hasBackgroundGradient(reader) {
  const colors = ['ul', 'ur', 'll', 'lr', 'cc']
    .map((corner) => reader.getText(`background_${corner}`))
    .filter(Boolean);
  return new Set(colors).size > 1;
}

/** A predicate for each feature that a project cannot hold. The keys appear in the warning. */
const FLAME_FEATURES = {
  'a channel mixer': (reader) => hasActiveMode(reader, 'mixer_mode', ['OFF']),
  'background gradients': hasBackgroundGradient,
  'background images': (reader) => reader.names.includes('background_image'),
  'motion blur': (reader) => hasActiveNumber(reader, /^motion_blur_length$/),
  'post blur': (reader) => hasActiveNumber(reader, /^post_blur_radius$/),
};

const XFORM_FEATURES = {
  'special coloring modes': (reader) =>
    hasActiveMode(reader, 'color_type', ['DIFFUSION', 'NONE', 'UNSET']),
  'color modifiers': (reader) =>
    hasActiveNumber(reader, /^mod_(gamma|contrast|saturation|hue)$/),
  'weighting fields': (reader) =>
    hasActiveMode(reader, 'wfield_type', ['NONE']),
};

function reportFeatures(features, reader, addWarning) {
  for (const [description, isUsed] of Object.entries(features)) {
    if (isUsed(reader)) {
      addWarning(IMPORT_WARNINGS.omittedSetting, description);
    }
  }
}

/**
 * Warns of each attribute of a `<flame>` that changes the image and is not imported.
 * @param {AttributeReader} reader
 * @param {import('../warning-log').AddWarning} addWarning
 */
export function reportFlameFeatures(reader, addWarning) {
  if (hasActiveNumber(reader, FLAME_3D_PATTERN)) {
    addWarning(IMPORT_WARNINGS.threeDimensions);
  }
  reportFeatures(FLAME_FEATURES, reader, addWarning);
}

/**
 * Warns of each setting of an `<xform>` that changes the image and is not imported.
 * @param {AttributeReader} reader
 * @param {import('../warning-log').AddWarning} addWarning
 */
export function reportXformFeatures(reader, addWarning) {
  if (
    AFFINE_3D_NAMES.some((name) => !isIdentityAffine(reader.getAffine(name)))
  ) {
    addWarning(IMPORT_WARNINGS.threeDimensions);
  }
  reportFeatures(XFORM_FEATURES, reader, addWarning);
}
