import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {
  Callout,
  cardStyles,
  Gradient,
  LiveFlame,
  ScreenScrollView,
  Text,
  useFontScale,
} from '../../components';
import {describeProject} from '../../project/describe-project';
import {radii, spacing} from '../../theme';

/** The picture's fraction of the window's height, which keeps a warning in view. */
const PICTURE_HEIGHT_FRACTION = 0.42;

const styles = StyleSheet.create({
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
  const {height} = useWindowDimensions();
  const pictureHeight = Math.round(
    (height * PICTURE_HEIGHT_FRACTION) / useFontScale(),
  );
  const warningsByMessage = new Map(
    warnings.map((warning) => [warning.message, warning]),
  );
  return (
    <ScreenScrollView hasFooter tabIndex={0}>
      <LiveFlame
        project={project}
        style={[cardStyles.picture, {height: pictureHeight}]}
      />
      <View style={styles.summary}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          adjustsFontSizeToFit>
          {name}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {[describeProject(project), fileName].filter(Boolean).join(' · ')}
        </Text>
        <Gradient stops={project.palette.stops} style={styles.palette} />
      </View>
      {Array.from(warningsByMessage, ([message, warning]) => (
        <Callout key={message} {...warning} />
      ))}
      {children}
    </ScreenScrollView>
  );
}
