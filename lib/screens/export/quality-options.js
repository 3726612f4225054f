import {QUALITY_LEVELS} from '../../project/limits';

const QUALITY_LABELS = {
  draft: 'Draft',
  good: 'Good',
  fine: 'Fine',
  best: 'Best',
};

/**
 * @param {Record<string, number>} passesByQuality
 * @returns {object[]} The options of a `SegmentedControl`.
 */
export function createQualityOptions(passesByQuality) {
  return QUALITY_LEVELS.map((value) => ({
    value,
    label: QUALITY_LABELS[value],
    caption: `${passesByQuality[value]} passes`,
  }));
}
