import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';

import {dismissNotice, selectNotice} from '../store/notice-slice';
import {colors, radii, sizes, spacing} from '../theme';
import Text from './Text';

const NOTICE_DURATION_MS = 3500;

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  notice: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.selected,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
});

/** Shows the store's notice under the header, where it covers no control, and then dismisses it. */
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
      NOTICE_DURATION_MS,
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
