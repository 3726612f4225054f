import {StyleSheet, View} from 'react-native';

import {Row, SelectButton, UndoableNumberField} from '../../components';
import {
  createChange,
  listClipTargetIds,
  listProperties,
  PARAM_DEFINITIONS,
  retargetChange,
} from '../../project/clip';
import {spacing} from '../../theme';
import {
  describeClipTarget,
  getNoEffectReason,
  getPropertyLabel,
  PARAM_TEXTS,
} from './change-text';

const styles = StyleSheet.create({
  editor: {paddingHorizontal: spacing.md, paddingBottom: spacing.xs},
  selectors: {marginBottom: spacing.sm},
  propertySelector: {flex: 1},
});

/**
 * The controls of one change, whose property is present in `project`. `children` end its first row.
 * `onChange` receives the new change, and `from` or `to` if only that field was edited.
 */
export default function ChangeEditor({project, change, onChange, children}) {
  const {range, sliderRange, isAngle, isLogarithmic} =
    PARAM_DEFINITIONS[change.param];
  const fieldProps = {
    range,
    sliderRange,
    format: {isAngle, unit: PARAM_TEXTS[change.param].unit},
    isLogarithmic: isLogarithmic || change.param === 'weight',
  };
  const targetOptions = listClipTargetIds(project).map((id) => ({
    ...describeClipTarget(project, id),
    value: id,
    isSelected: id === change.targetId,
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
          selectedLabel={describeClipTarget(project, change.targetId).label}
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
        onChange={(from) => onChange({...change, from}, 'from')}
        {...fieldProps}
      />
      <UndoableNumberField
        label="End"
        value={change.to}
        onChange={(to) => onChange({...change, to}, 'to')}
        {...fieldProps}
      />
    </View>
  );
}
