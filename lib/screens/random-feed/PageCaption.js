import {View} from 'react-native';

import {BottomScrim, Text} from '../../components';
import {useFooterInset} from '../../hooks';
import {sizes, spacing} from '../../theme';
import {feedStyles} from './feed-styles';

/** The name of `project`, on a scrim that extends under the screen's buttons. */
export default function PageCaption({project}) {
  const paddingBottom = useFooterInset() + sizes.button + spacing.lg;
  return (
    <BottomScrim background={project.background}>
      <View style={[feedStyles.column, {gap: spacing.xs, paddingBottom}]}>
        <Text testID="project-name" role="heading" variant="display">
          {project.name}
        </Text>
        <Text variant="caption">
          Swipe for another. Nothing is saved until you keep it.
        </Text>
      </View>
    </BottomScrim>
  );
}
