import {LIMITS} from '../../../project/limits';

/** @type {Record<string, import('../warning-log').WarningTemplate>} */
export const IMPORT_WARNINGS = {
  unknownVariation: (names) => ({
    title: 'Some bends became linear',
    message: `Filigree doesn’t have ${names} and used Linear instead, so the piece may look different.`,
  }),
  similarVariation: (replacements) => ({
    title: 'Some bends were swapped',
    message: `Filigree used its closest bend: ${replacements}. The piece may look different.`,
  }),
  omittedSetting: (names) => ({
    title: 'Some settings were left out',
    message: `Filigree doesn’t have ${names}, so the piece may look different.`,
  }),
  missingWeight: () => ({
    title: 'A weight was missing',
    message:
      'The file gives no weight for one or more Moves, so Filigree used the average of the others. The piece may look different.',
  }),
  threeDimensions: () => ({
    title: '3D was flattened',
    message:
      'The original uses 3D. Filigree shows it flat, from above, so the piece may look different.',
  }),
  layers: () => ({
    title: 'Only one layer was kept',
    message:
      'The original has several layers. This piece is the first of them.',
  }),
  moveCount: (transformCount) => ({
    title: 'Too many transforms',
    message: `The original has ${transformCount} transforms and a piece holds ${LIMITS.moveCount.max} Moves. The heaviest were kept, so it will look different.`,
  }),
  finalTransformCount: () => ({
    title: 'Too many final transforms',
    message:
      'A piece has one Lens. The first final transform was kept, so it will look different.',
  }),
  bendCount: (names) => ({
    title: 'Too many bends',
    message: `A Move holds ${LIMITS.bendCount.max} bends and the Lens holds one. The weakest were left out (${names}), so the piece may look different.`,
  }),
  clampedValue: (descriptions) => ({
    title: 'Some values were out of range',
    message: `Filigree used the nearest value it allows for ${descriptions}, so the piece may look different.`,
  }),
  approximateSymmetry: () => ({
    title: 'The symmetry was simplified',
    message:
      'The original’s symmetry takes more Moves than a piece holds. The shape is the same, but some copies may be brighter or dimmer.',
  }),
  approximateTone: () => ({
    title: 'The light isn’t an exact match',
    message:
      'The original’s color curves or exposure go beyond what Filigree’s Light controls can do, so the colors may look different.',
  }),
  libraryPalette: (number) => ({
    title: 'The colors were replaced',
    message: `The file only points to palette number ${number} in another app’s library, so Filigree used a palette of its own.`,
  }),
  missingPalette: () => ({
    title: 'The colors were replaced',
    message:
      'The file’s palette is missing or damaged, so Filigree used one of its own.',
  }),
  smoothedPalette: () => ({
    title: 'The palette was smoothed',
    message: `The original palette has more stripes than ${LIMITS.stopCount.max} stops can hold, so the colors may look softer.`,
  }),
};
