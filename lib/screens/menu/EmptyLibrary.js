import {Image, StyleSheet, View} from 'react-native';

import illustration from '../../../assets/menu-illustration.png';
import {Button, Screen, Text} from '../../components';
import {useFilePicker} from '../../hooks';
import {spacing} from '../../theme';
import MenuHeader from './MenuHeader';
import NewProjectButton from './NewProjectButton';

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.screen,
    paddingTop: spacing.sm,
  },
  imageBox: {flexShrink: 1, width: '100%', aspectRatio: 1, alignSelf: 'center'},
  image: {position: 'absolute', width: '100%', height: '100%'},
  title: {fontSize: 28, lineHeight: 34, textAlign: 'center'},
  message: {alignSelf: 'center', maxWidth: 340, textAlign: 'center'},
});

/** The Menu before the first project exists. */
export default function EmptyLibrary() {
  const pickFile = useFilePicker();
  return (
    <Screen
      isCentered
      header={<MenuHeader />}
      footer={
        <>
          <NewProjectButton />
          <Button label="Import a project file" onPress={pickFile} />
        </>
      }>
      <View style={styles.content}>
        <View style={styles.imageBox}>
          <Image
            source={illustration}
            resizeMode="contain"
            style={styles.image}
          />
        </View>
        <Text role="heading" variant="title" style={styles.title}>
          Shape light by hand
        </Text>
        <Text color="secondary" style={styles.message}>
          Drag a few arrows and watch a fractal grow. Everything you make stays
          on this device.
        </Text>
      </View>
    </Screen>
  );
}
