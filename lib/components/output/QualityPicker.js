import {QUALITY_LEVELS} from '../../project/limits';
import {SegmentedControl} from '..';

const LABELS = {draft: 'Draft', good: 'Good', fine: 'Fine', best: 'Best'};

const OPTIONS = QUALITY_LEVELS.map((value) => ({value, label: LABELS[value]}));

/** Chooses one of `QUALITY_LEVELS`. The `ExportFooter` shows the passes that it takes. */
export default function QualityPicker(props) {
  return <SegmentedControl label="Quality" options={OPTIONS} {...props} />;
}
