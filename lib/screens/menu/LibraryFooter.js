import {StyleSheet} from 'react-native';

import {Row, Text} from '../../components';
import {useFontScale, useFooterInset} from '../../hooks';
import {formatCount} from '../../project/describe-project';
import {colors, spacing} from '../../theme';
import NewProjectButton from './NewProjectButton';

const BUTTON_WIDTH = 152;

const styles = StyleSheet.create({
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  count: {flex: 1},
});

/** `projectCount` and the "New piece" button, below the grid so that they cover none of it. */
export default function LibraryFooter({projectCount}) {
  const paddingBottom = useFooterInset();
  const minWidth = BUTTON_WIDTH * useFontScale();
  return (
    <Row style={[styles.footer, {paddingBottom}]}>
      <Text color="secondary" style={styles.count}>
        {formatCount(projectCount, 'piece')}
      </Text>
      <NewProjectButton style={{minWidth}} />
    </Row>
  );
}
