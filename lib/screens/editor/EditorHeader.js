import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {HeaderButton, IconButton, Row, Text} from '../../components';
import {selectSaveStatus} from '../../store/autosave';
import {selectProject} from '../../store/editor';
import {sizes, spacing} from '../../theme';
import OverflowMenu from './OverflowMenu';

const SAVE_STATUS_LABELS = {
  saved: 'Saved',
  pending: 'Saving…',
  failed: 'Not saved',
};

const styles = StyleSheet.create({
  header: {minHeight: sizes.header},
  titles: {flex: 1, marginLeft: spacing.xs},
});

/** The project's name and status, between the exit and the project-wide commands. */
export default function EditorHeader({isAccumulating, onExit}) {
  const navigation = useNavigation();
  const name = useSelector((state) => selectProject(state).name);
  const saveStatus = useSelector(selectSaveStatus);
  const hasSaveFailed = saveStatus === 'failed';
  return (
    <Row style={styles.header}>
      <IconButton label="Save and exit" icon={ChevronLeft} onPress={onExit} />
      <View style={styles.titles}>
        <Text role="heading" variant="bodyBold" numberOfLines={1}>
          {name}
        </Text>
        <Text
          variant="caption"
          color={hasSaveFailed ? 'warning' : 'secondary'}
          numberOfLines={1}>
          {isAccumulating && !hasSaveFailed
            ? 'Sharpening…'
            : SAVE_STATUS_LABELS[saveStatus]}
        </Text>
      </View>
      <HeaderButton
        label="Explore"
        icon={Sparkles}
        onPress={() => navigation.navigate('Mutation')}
      />
      <OverflowMenu name={name} />
    </Row>
  );
}
