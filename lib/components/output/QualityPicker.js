import {QUALITY_LEVELS} from '../../project/limits';
import {Section, SegmentedControl} from '..';

const QUALITY_LABELS = {
  draft: 'Draft',
  good: 'Good',
  fine: 'Fine',
  best: 'Best',
};

/** Chooses one of `QUALITY_LEVELS`, each shown with its entry of `passesByQuality`. */
export default function QualityPicker({passesByQuality, value, onChange}) {
  const options = QUALITY_LEVELS.map((quality) => ({
    value: quality,
    label: QUALITY_LABELS[quality],
    caption: `${passesByQuality[quality]} passes`,
  }));
  return (
    <Section title="Quality">
      <SegmentedControl
        label="Quality"
        options={options}
        value={value}
        onChange={onChange}
      />
    </Section>
  );
}
