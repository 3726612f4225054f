import {StyleSheet, View} from 'react-native';

import {
  cardStyles,
  Gradient,
  LiveFlame,
  ScreenScrollView,
  Text,
  WarningList,
} from '../../components';
import {describeProject} from '../../project/describe-project';
import {radii, sizes, spacing} from '../../theme';

const styles = StyleSheet.create({
  // Takes the height that the texts leave, so that a warning is in view.
  image: {flexGrow: 1, minHeight: 160},
  details: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth - 2 * spacing.screen,
    gap: spacing.lg,
  },
  summary: {gap: spacing.xs},
  palette: {height: 10, marginTop: spacing.sm, borderRadius: radii.round},
});

/** An imported project, rendered from its data, with what the import could not keep. */
export default function EntryPreview({
  entry: {project, warnings},
  name = project.name,
  fileName,
  children,
}) {
  return (
    <ScreenScrollView hasFooter tabIndex={0}>
      <LiveFlame project={project} style={[cardStyles.image, styles.image]} />
      <View style={styles.details}>
        <View style={styles.summary}>
          <Text role="heading" variant="title">
            {name}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {[describeProject(project), fileName].filter(Boolean).join(' · ')}
          </Text>
          <Gradient stops={project.palette.stops} style={styles.palette} />
        </View>
        <WarningList warnings={warnings} />
        {children}
      </View>
    </ScreenScrollView>
  );
}
