import {StyleSheet} from 'react-native';

import {Row} from '../../../components';
import {colors, spacing} from '../../../theme';

const styles = StyleSheet.create({
  header: {
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
});

/** The top row of a sheet, under which its body scrolls. */
export default function SheetHeader({children}) {
  return <Row style={styles.header}>{children}</Row>;
}
