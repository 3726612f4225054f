import {useContext, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';

import {Text, Touchable} from '../../../../components';
import {useIsTablet} from '../../../../hooks';
import {colors, radii, spacing} from '../../../../theme';
import ProjectField from '../ProjectField';
import {SheetScrollContext} from '../SheetScrollView';

const TAB_PADDING = 3;

const styles = StyleSheet.create({
  // A tab's touch target is taller than its chip, so the row needs less of a gap.
  tabs: {marginTop: -spacing.xs, marginHorizontal: -spacing.screen},
  content: {paddingHorizontal: spacing.screen - TAB_PADDING},
  wrappedContent: {width: '100%', flexWrap: 'wrap'},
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
  const scrollToOffset = useContext(SheetScrollContext);
  const isTablet = useIsTablet();
  const topRef = useRef(0);

  function selectField(field) {
    setSelectedField(field);
    // In a short sheet, the slider can be out of view.
    scrollToOffset(topRef.current - spacing.sm);
  }

  function handleLayout({nativeEvent}) {
    topRef.current = nativeEvent.layout.y;
  }

  return (
    <View onLayout={handleLayout}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        style={styles.tabs}
        contentContainerStyle={[
          styles.content,
          isTablet && styles.wrappedContent,
        ]}>
        {fields.map((field) => {
          const isSelected = field === selectedField;
          return (
            <Touchable
              key={field.name}
              role="radio"
              label={field.label}
              aria-checked={isSelected}
              onPress={() => selectField(field)}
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
