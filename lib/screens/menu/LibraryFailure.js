import {useNavigation} from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useDispatch} from 'react-redux';

import {Button, Screen, StatusMessage} from '../../components';
import {startApp} from '../../store/start-app';

/** The Menu when storage could not be read. */
export default function LibraryFailure() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  async function retryStartup() {
    const {hasRestoredProject} = await dispatch(startApp());
    if (hasRestoredProject) {
      navigation.navigate('Editor');
    }
  }

  return (
    <Screen
      isCentered
      footer={
        <Button variant="primary" label="Retry" onPress={retryStartup} />
      }>
      <StatusMessage
        icon={TriangleAlert}
        color="warning"
        title="Your pieces couldn’t be loaded"
        message="Nothing was changed or deleted. If this keeps happening, restart your device."
      />
    </Screen>
  );
}
