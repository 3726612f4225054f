import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';

import {clampToRange} from '../math/scalar';
import {dismissNotice, selectNotice} from '../store/notice-slice';
import {colors, radii, sizes, spacing} from '../theme';
import Text from './Text';

const DURATION_PER_CHARACTER_MS = 80;
const DURATION_RANGE_MS = {min: 3000, max: 7000};

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.screen + spacing.sm,
    right: spacing.screen + spacing.sm,
    marginTop: spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  notice: {
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.selected,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
});

/** Shows the store's notice under the header for as long as it takes to read. Touches pass through. */
export default function NoticeHost() {
  const dispatch = useDispatch();
  const notice = useSelector(selectNotice);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(notice);
    const timer = setTimeout(
      () => dispatch(dismissNotice()),
      clampToRange(
        notice.length * DURATION_PER_CHARACTER_MS,
        DURATION_RANGE_MS,
      ),
    );
    return () => clearTimeout(timer);
  }, [dispatch, notice]);

  if (!notice) {
    return null;
  }
  return (
    <View style={[styles.container, {top: insets.top + sizes.header}]}>
      <View role="status" style={styles.notice}>
        <Text variant="captionBold">{notice}</Text>
      </View>
    </View>
  );
}
