import {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {
  getTonePresetFields,
  hasTonePreset,
  TONE_PRESETS,
} from '../../../../project/tone-presets';
import {selectSettledProject} from '../../../../store/editor';
import SheetScrollView from '../SheetScrollView';
import BackgroundPicker from './BackgroundPicker';
import FieldTabs from './FieldTabs';
import VariantStrip from './VariantStrip';

const FIELDS = [
  {name: 'brightness', label: 'Brightness', isLogarithmic: true},
  {name: 'bloom', label: 'Glow'},
  {name: 'contrast', label: 'Contrast', isLogarithmic: true},
  {name: 'gamma', label: 'Gamma'},
  {name: 'saturation', label: 'Saturation'},
  {name: 'vignette', label: 'Vignette'},
];

function TonePresetStrip() {
  const project = useSelector(selectSettledProject);
  const variants = useMemo(
    () =>
      TONE_PRESETS.map((preset) => ({
        key: preset.name,
        label: preset.name,
        fields: getTonePresetFields(project, preset),
      })),
    [project],
  );
  return (
    <VariantStrip
      label="Looks"
      variants={variants}
      selectedIndex={TONE_PRESETS.findIndex((preset) =>
        hasTonePreset(project, preset),
      )}
    />
  );
}

/** Sets how the project's density becomes an image: by a tone preset, or field by field. */
export default function ToneControls() {
  return (
    <SheetScrollView>
      <TonePresetStrip />
      <FieldTabs label="Light setting" fields={FIELDS} />
      <BackgroundPicker />
    </SheetScrollView>
  );
}
