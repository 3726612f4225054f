/**
 * The data model. `LIMITS` holds the bounds of each field.
 *
 * @typedef {object} Project
 * @property {number} fileVersion
 * @property {string} id
 * @property {string} name
 * @property {string} createdAt ISO 8601.
 * @property {string} updatedAt ISO 8601.
 * @property {Move[]} moves
 * @property {Lens | null} lens
 * @property {number} symmetry Rotational order; 1 is off.
 * @property {'iterated' | 'plotted'} symmetryMode Whether the rotated point feeds the next
 *   iteration, or only the plotted point is rotated.
 * @property {boolean} isMirrored Adds a reflection to the symmetry.
 * @property {number} mirrorAngle Degrees clockwise from the y axis to the axis of that reflection.
 * @property {Palette} palette
 * @property {number} paletteShift Offsets every color index; 1 is a full cycle.
 * @property {number} paletteRepeat How often the color indices traverse the gradient.
 * @property {number} paletteHue Degrees by which every hue is rotated.
 * @property {import('../engine/camera').Camera} camera
 * @property {import('../engine/camera').Camera} exposureView The view on which the exposure is
 *   measured. Fit sets it to the camera; other camera changes keep it.
 * @property {Record<string, import('../engine/camera').Camera>} framings The cameras of exports, by
 *   `getFramingKey`.
 * @property {string} background `#rrggbb`.
 * @property {number} gamma
 * @property {number} brightness
 * @property {number} contrast 1 is neutral.
 * @property {number} saturation 1 is neutral.
 * @property {number} bloom The strength of the halo around bright areas.
 * @property {number} vignette How far the corners fade to the background.
 * @property {'additive' | 'subtractive'} blendMode Whether density adds light, or darkens as ink does.
 * @property {Clip | null} clip
 * @property {string} thumbnailPath Informational; never used as a path.
 */

/**
 * @typedef {object} Bend
 * @property {string} type
 * @property {number} amount
 * @property {Record<string, number>} params
 * @property {'pre' | 'sum' | 'post'} phase The results of `sum` bends are added up. `pre` bends run
 *   in sequence before that sum, and `post` bends after it.
 * @property {number} [amountScale] Multiplies `amount`. An imported amount beyond
 *   `LIMITS.bendAmount` sets it.
 */

/**
 * @typedef {object} MoveFields
 * @property {string} id
 * @property {number} weight
 * @property {number} colorIndex
 * @property {number} colorSpeed
 * @property {Bend[]} bends Without a `sum` bend, the sum is linear.
 * @property {Affine | null} post Applied after the bends.
 * @property {number} opacity Probability that a point from this Move is plotted.
 * @property {Record<string, number>} transitionWeights Multiplies the weight of each Move that can
 *   follow this one, by id. A missing id means 1.
 *
 * @typedef {Affine & MoveFields} Move
 */

/** @typedef {Affine & {enabled: boolean, bend: Bend | null, post: Affine | null}} Lens */

/**
 * @typedef {object} Palette
 * @property {string} name
 * @property {import('../engine/palette').PaletteStop[]} stops Sorted; the first is at 0 and the
 *   last at 1.
 */

/**
 * @typedef {object} Change
 * @property {string} targetId A Move's id, `LENS_ID`, `CAMERA_ID` or `COLORS_ID`.
 * @property {string} param One of `CHANGE_PARAMS`.
 * @property {number} from Angles, and all values of the Camera and the Colors, are relative to the
 *   project.
 * @property {number} to
 * @property {number} [baseValue] The project's own value when `from` and `to` were set. They follow
 *   every later edit of that value.
 * @property {string} [bendType] The type of the bend that a change of `bendAmount` animates. It
 *   defaults to that of the target's first bend.
 * @property {Bend['phase']} [bendPhase] Chooses among several bends of `bendType`.
 */

/**
 * @typedef {object} Clip
 * @property {string} projectId The `id` of the project that holds the clip.
 * @property {Change[]} changes
 * @property {number} durationSec
 * @property {15 | 24 | 30} fps
 * @property {'gif' | 'mp4'} format
 * @property {string} size One of `CLIP_SIZES`.
 * @property {string} quality One of `QUALITY_LEVELS`.
 * @property {'restart' | 'alternate' | 'seamless'} loopMode `alternate` runs to the end values and
 *   back. `seamless` does so only for the changes that do not end on their first image.
 */

/**
 * Tells the user, in their words, what an import or export could not keep.
 * @typedef {{title: string, message: string}} Warning
 */

/** @typedef {import('../math/affine').Affine} Affine */
