import {View} from 'react-native';

import {BottomScrim, Text} from '../../components';
import {useFooterInset, useIsNarrowWindow} from '../../hooks';
import {spacing} from '../../theme';
import {BUTTON_ROW_HEIGHT, feedStyles} from './feed-styles';

/** The name of `project`, on a scrim that extends under the screen's buttons. */
export default function PageCaption({project, hasHint}) {
  const paddingBottom = useFooterInset() + BUTTON_ROW_HEIGHT;
  const nameVariant = useIsNarrowWindow() ? 'title' : 'display';
  return (
    <BottomScrim background={project.background}>
      <View style={[feedStyles.column, {gap: spacing.xs, paddingBottom}]}>
        <Text testID="project-name" role="heading" variant={nameVariant}>
          {project.name}
        </Text>
        {hasHint && (
          <Text variant="caption">
            Swipe for another. Nothing is saved until you keep it.
          </Text>
        )}
      </View>
    </BottomScrim>
  );
}
