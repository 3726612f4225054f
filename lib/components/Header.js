import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {StyleSheet} from 'react-native';

import {sizes, spacing} from '../theme';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

const styles = StyleSheet.create({
  header: {minHeight: sizes.header, paddingHorizontal: spacing.screen},
  title: {flex: 1, marginLeft: spacing.xs},
});

/** A back button, the screen's title, and `actions` at the end. */
export default function Header({
  title,
  actions,
  backIcon = ChevronLeft,
  backLabel = 'Back',
  onBack,
}) {
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton
        label={backLabel}
        icon={backIcon}
        onPress={onBack ?? navigation.goBack}
      />
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}>
        {title}
      </Text>
      {actions}
    </Row>
  );
}
