import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {StyleSheet} from 'react-native';

import {RANDOM_PROJECT_BANNER} from '../../../assets/presets';
import {
  BottomScrim,
  cardStyles,
  CoverImage,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../components';
import {useIsTablet} from '../../hooks';
import {colors, spacing} from '../../theme';

const DESCRIPTION = 'Pieces that nobody has seen';

const styles = StyleSheet.create({
  banner: {minHeight: 164, justifyContent: 'flex-end'},
  tabletBanner: {minHeight: 280},
  title: {justifyContent: 'space-between', paddingHorizontal: spacing.lg},
  description: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});

/** The button that opens the feed of random projects. */
export default function RandomFeedBanner({onPress}) {
  const isTablet = useIsTablet();
  return (
    <Touchable
      label="Surprise me"
      accessibilityHint={DESCRIPTION}
      onPress={onPress}
      style={[
        cardStyles.image,
        styles.banner,
        isTablet && styles.tabletBanner,
      ]}>
      <CoverImage source={RANDOM_PROJECT_BANNER} />
      <BottomScrim background={colors.canvas} fadeHeight={40}>
        <Row style={styles.title}>
          <Text variant="title">Surprise me</Text>
          <Icon icon={ArrowRight} />
        </Row>
        <Text variant="caption" style={styles.description}>
          {DESCRIPTION}
        </Text>
      </BottomScrim>
    </Touchable>
  );
}
