import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import VideoOff from 'lucide-react-native/icons/video-off';

import {Button, Header, Screen, StatusMessage} from '../../components';
import {RENDER_ERRORS} from '../../store/render-job';

const EXPLANATIONS = {
  [RENDER_ERRORS.NO_SPACE]: {
    icon: HardDrive,
    message:
      'The file doesn’t fit on this device. Free up some space, then try again.',
  },
  [RENDER_ERRORS.ENCODER_INTERRUPTED]: {
    icon: VideoOff,
    message:
      'Switching apps stopped it. Keep Filigree open until the video is ready.',
  },
  [RENDER_ERRORS.UNKNOWN]: {
    icon: CircleAlert,
    message:
      'Your piece is unchanged. Close other apps to free up memory, then try again.',
  },
};

/** The screen of a failed job: its `error`, Retry and, if `isResizable`, a way back to the sizes. */
export default function JobFailure({error, isResizable, onRetry}) {
  const navigation = useNavigation();
  const isSizeRelevant = error !== RENDER_ERRORS.ENCODER_INTERRUPTED;
  return (
    <Screen
      isCentered
      header={<Header title="Stopped" />}
      footer={
        <>
          <Button variant="primary" label="Retry" onPress={onRetry} />
          {isResizable && isSizeRelevant && (
            <Button label="Choose a smaller size" onPress={navigation.goBack} />
          )}
        </>
      }>
      <StatusMessage color="warning" title={error} {...EXPLANATIONS[error]} />
    </Screen>
  );
}
