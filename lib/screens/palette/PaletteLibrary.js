import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {SectionList, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';

import {Button, NameDialog, Section, Text} from '../../components';
import {BUILT_IN_PALETTES} from '../../project/built-in-palettes';
import {isSamePalette} from '../../project/palette-edits';
import {savePalette, selectSavedPalettes} from '../../store/palettes';
import {spacing} from '../../theme';
import PaletteRow from './PaletteRow';
import SavedPaletteActions from './SavedPaletteActions';

const styles = StyleSheet.create({
  content: {gap: spacing.sm, paddingHorizontal: spacing.screen},
});

/** The user's saved palettes and the built-in ones. `palette` is the project's. */
export default function PaletteLibrary({palette, onChange}) {
  const insets = useSafeAreaInsets();
  const dispatch = useDispatch();
  const savedPalettes = useSelector(selectSavedPalettes);
  const [isNaming, setIsNaming] = useState(false);

  async function savePaletteAs(name) {
    const savedPalette = await dispatch(savePalette({...palette, name}));
    if (savedPalette) {
      onChange(savedPalette);
    }
    return savedPalette !== null;
  }

  const savedHeader = (
    <Section
      title="Yours"
      action={
        <Button
          isCompact
          variant="text"
          label="Save this palette"
          icon={Plus}
          onPress={() => setIsNaming(true)}
        />
      }>
      {savedPalettes.length === 0 && (
        <Text variant="caption" color="secondary">
          Palettes that you save or import can be used in any piece.
        </Text>
      )}
    </Section>
  );
  const sections = [
    {key: 'saved', header: savedHeader, data: savedPalettes},
    {
      key: 'built-in',
      header: <Section title="Built in" />,
      data: BUILT_IN_PALETTES,
    },
  ];

  return (
    <>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[
          styles.content,
          {paddingBottom: insets.bottom + spacing.lg},
        ]}
        renderSectionHeader={({section}) => section.header}
        renderItem={({item, section}) => (
          <PaletteRow
            palette={item}
            isSelected={isSamePalette(item, palette)}
            onPress={() => onChange(item)}>
            {section.key === 'saved' && (
              <SavedPaletteActions
                savedPalette={item}
                projectPalette={palette}
              />
            )}
          </PaletteRow>
        )}
      />
      {isNaming && (
        <NameDialog
          title="Save palette"
          initialName={palette.name}
          onSubmit={savePaletteAs}
          onDismiss={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
