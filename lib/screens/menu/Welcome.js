import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {WELCOME_IMAGE} from '../../../assets/presets';
import {
  BottomScrim,
  Button,
  CoverImage,
  Text,
  TopScrim,
} from '../../components';
import {useFilePicker, useFooterInset, useIsNarrowWindow} from '../../hooks';
import {colors, sizes, spacing} from '../../theme';
import MenuHeader from './MenuHeader';
import NewProjectButton from './NewProjectButton';

const styles = StyleSheet.create({
  screen: {flex: 1, justifyContent: 'space-between'},
  content: {
    width: '100%',
    maxWidth: sizes.sidebar,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  title: {textAlign: 'center'},
  message: {marginBottom: spacing.md, textAlign: 'center'},
});

/** The Menu before the first project exists. */
export default function Welcome() {
  const pickFile = useFilePicker();
  const marginTop = useSafeAreaInsets().top;
  const paddingBottom = useFooterInset();
  const titleVariant = useIsNarrowWindow() ? 'title' : 'display';
  return (
    <View style={styles.screen}>
      <CoverImage source={WELCOME_IMAGE} />
      <TopScrim background={colors.canvas} />
      <View style={{marginTop}}>
        <MenuHeader />
      </View>
      <BottomScrim background={colors.canvas}>
        <View style={[styles.content, {paddingBottom}]}>
          <Text role="heading" variant={titleVariant} style={styles.title}>
            Shape light by hand
          </Text>
          <Text style={styles.message}>
            Drag a few arrows and watch a fractal grow. Everything you make
            stays on this device.
          </Text>
          <NewProjectButton />
          <Button label="Import a project file" onPress={pickFile} />
        </View>
      </BottomScrim>
    </View>
  );
}
