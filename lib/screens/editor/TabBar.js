import {useNavigation} from '@react-navigation/native';
import Aperture from 'lucide-react-native/icons/aperture';
import Flower from 'lucide-react-native/icons/flower';
import ImageUp from 'lucide-react-native/icons/image-up';
import Move3d from 'lucide-react-native/icons/move-3d';
import Palette from 'lucide-react-native/icons/palette';
import Spline from 'lucide-react-native/icons/spline';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';

import {Icon, Text, Touchable} from '../../components';
import {selectOpenSheet, setOpenSheet} from '../../store/editor';
import {colors, spacing} from '../../theme';

/** Without the bottom inset. */
export const TAB_BAR_HEIGHT = 58;

const SHEET_TABS = [
  {sheetName: 'moves', label: 'Moves', icon: Move3d},
  {sheetName: 'bends', label: 'Bends', icon: Spline},
  {sheetName: 'color', label: 'Color', icon: Palette},
  {sheetName: 'symmetry', label: 'Symmetry', icon: Flower},
  {sheetName: 'lens', label: 'Lens', icon: Aperture},
];

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    maxWidth: 100,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});

function Tab({label, icon, isExpanded, onPress}) {
  const color = isExpanded ? 'accent' : 'secondary';
  return (
    <Touchable
      label={label}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.tab}>
      <Icon icon={icon} color={color} size={22} />
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Opens and closes the sheets, and leads to the Render screen. */
export default function TabBar() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const openSheet = useSelector(selectOpenSheet);
  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {SHEET_TABS.map(({sheetName, label, icon}) => (
        <Tab
          key={sheetName}
          label={label}
          icon={icon}
          isExpanded={sheetName === openSheet}
          onPress={() =>
            dispatch(setOpenSheet(sheetName === openSheet ? null : sheetName))
          }
        />
      ))}
      <Tab
        label="Render"
        icon={ImageUp}
        onPress={() => navigation.navigate('Render')}
      />
    </View>
  );
}
