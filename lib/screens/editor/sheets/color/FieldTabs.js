import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';

import {Text, Touchable} from '../../../../components';
import {colors, radii, spacing} from '../../../../theme';
import ProjectField from '../ProjectField';

const TAB_PADDING = 3;

const styles = StyleSheet.create({
  // A tab's touch target is taller than its chip, so the row needs less of a gap.
  tabs: {marginTop: -spacing.xs, marginHorizontal: -spacing.screen},
  content: {paddingHorizontal: spacing.screen - TAB_PADDING},
  tab: {justifyContent: 'center', paddingHorizontal: TAB_PADDING},
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.hairline,
  },
  selectedChip: {borderColor: colors.accent, backgroundColor: colors.raised},
});

/** One `ProjectField`, for whichever of `fields` is chosen. Each of `fields` holds its props. */
export default function FieldTabs({label, fields}) {
  const [selectedField, setSelectedField] = useState(fields[0]);
  return (
    <View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        style={styles.tabs}
        contentContainerStyle={styles.content}>
        {fields.map((field) => {
          const isSelected = field === selectedField;
          return (
            <Touchable
              key={field.name}
              role="radio"
              label={field.label}
              aria-checked={isSelected}
              onPress={() => setSelectedField(field)}
              style={styles.tab}>
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <Text
                  variant="captionBold"
                  color={isSelected ? 'text' : 'secondary'}>
                  {field.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
      <ProjectField key={selectedField.name} isLabelHidden {...selectedField} />
    </View>
  );
}
