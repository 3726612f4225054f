import {StyleSheet, View} from 'react-native';

import {Row, UndoableNumberField} from '../../components';
import {
  createChange,
  getClipTargets,
  listProperties,
  PARAM_DEFINITIONS,
  retargetChange,
} from '../../project/clip';
import {getTargetLabel} from '../../project/targets';
import {spacing} from '../../theme';
import {
  describeBends,
  getNoEffectReason,
  getPropertyLabel,
  PARAM_TEXTS,
} from './change-text';
import SelectButton from './SelectButton';

const styles = StyleSheet.create({
  editor: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  selectors: {marginBottom: spacing.md},
  propertySelector: {flex: 1},
});

/** The controls of one change, whose property is present in `project`. `children` end its first row. */
export default function ChangeEditor({project, change, onChange, children}) {
  const {range, sliderRange, isAngle} = PARAM_DEFINITIONS[change.param];
  const fieldProps = {
    range,
    sliderRange,
    format: {isAngle},
    isLogarithmic: change.param === 'weight',
  };
  const targetOptions = Array.from(getClipTargets(project), ([id, target]) => ({
    value: id,
    label: getTargetLabel(project, id),
    isSelected: id === change.targetId,
    description: describeBends(target),
  }));
  const propertyOptions = listProperties(project, change.targetId).map(
    (property) => ({
      value: property,
      label: getPropertyLabel(property),
      isSelected: getPropertyLabel(property) === getPropertyLabel(change),
      description: PARAM_TEXTS[property.param].description,
      disabledReason: getNoEffectReason(project, property),
    }),
  );

  return (
    <View style={styles.editor}>
      <Row style={styles.selectors}>
        <SelectButton
          label="Target"
          selectedLabel={getTargetLabel(project, change.targetId)}
          options={targetOptions}
          onChange={(id) => onChange(retargetChange(project, change, id))}
        />
        <SelectButton
          label="What changes"
          selectedLabel={PARAM_TEXTS[change.param].label}
          options={propertyOptions}
          onChange={(property) => onChange(createChange(project, property))}
          style={styles.propertySelector}
        />
        {children}
      </Row>
      <UndoableNumberField
        label="Start"
        value={change.from}
        onChange={(from) => onChange({...change, from})}
        {...fieldProps}
      />
      <UndoableNumberField
        label="End"
        value={change.to}
        onChange={(to) => onChange({...change, to})}
        {...fieldProps}
      />
    </View>
  );
}
