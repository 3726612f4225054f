/** Variations that, seen from above, equal a bend of another name. */
export const EQUIVALENT_BEND_TYPES = new Map([
  ['linear3d', 'linear'],
  ['pre_gaussian_blur', 'pre_blur'],
]);

/** Variations that resemble a bend more than they resemble linear. */
export const SIMILAR_BEND_TYPES = new Map([
  ['bent2', 'bent'],
  ['blur3d', 'gaussian_blur'],
  ['blur_circle', 'blur'],
  ['boarders2', 'boarders'],
  ['bubble_wf', 'bubble'],
  ['circleblur', 'blur'],
  ['julia3d', 'julian'],
  ['julia3dz', 'julian'],
  ['julian2', 'julian'],
  ['pie', 'blur'],
  ['sineblur', 'blur'],
  ['spherical3d', 'spherical'],
  ['square', 'blur'],
  ['starblur', 'blur'],
]);

/** Variations that change only z, which a view from above does not show. */
export const DEPTH_VARIATION_PATTERN =
  /^(pre_|post_)?(flatten|zblur|zcone|zscale|ztranslate)(_wf)?$/;

/** The values of missing parameters, where flam3's default is not 0. */
export const PARAMETER_DEFAULTS = {
  cpow: {r: 1, power: 1},
  curl: {c1: 1},
  julian: {power: 1, dist: 1},
  juliascope: {power: 1, dist: 1},
  ngon: {sides: 5, power: 3, circle: 1, corners: 2},
  rectangles: {x: 1, y: 1},
  wedge: {count: 1},
};

/** The variations that early flam3 files give by index, in `var` and `var1`. */
export const INDEXED_VARIATION_NAMES = [
  'linear',
  'sinusoidal',
  'spherical',
  'swirl',
  'horseshoe',
  'polar',
  'handkerchief',
  'heart',
  'disc',
  'spiral',
  'hyperbolic',
  'diamond',
  'ex',
  'julia',
  'bent',
  'waves',
  'fisheye',
  'popcorn',
  'exponential',
  'power',
  'cosine',
  'rings',
  'fan',
];

/** Attributes of an `<xform>` that neither are variations nor change one's x and y. */
export const NON_VARIATION_PATTERNS = [
  /^(weight|color|color_speed|symmetry|opacity|chaos|coefs|post|enabled|name|animate|var1?)$/,
  // Fractorium and Apophysis.
  /^(var_|animate_|motion_|(re|im)_[a-d]$|waves2_(freq|scale)z$|splits_(z|use3d)$)/,
  // Parameters of flam3's other variations. Some editors write them without the variation.
  /^(blob_(low|high|waves)|pie_(slices|rotation|thickness)|flower_(petals|holes))$/,
  /^(auger|bent2|cell|conic|curve|flux|modulus|oscilloscope|oscope|parabola|popcorn2)_/,
  /^(separation|split|stripes|super_shape|wedge_julia|wedge_sph)_/,
  // JWildfire's materials, color modifiers, weighting fields and animation curves.
  /^(material|mod_|wfield_)/,
  /_(enabled|view_[xy]m(in|ax)|selected_idx|locked|point_count|[xy]\d+)$/,
];
