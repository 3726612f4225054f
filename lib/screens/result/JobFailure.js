import CircleAlert from 'lucide-react-native/icons/circle-alert';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import VideoOff from 'lucide-react-native/icons/video-off';

import {Button, Header, Screen, StatusMessage} from '../../components';
import {RENDER_ERRORS} from '../../store/render-job';

const EXPLANATIONS = {
  [RENDER_ERRORS.NO_SPACE]: {
    icon: HardDrive,
    message:
      'Free up some storage on this device, or go back and choose a smaller size.',
  },
  [RENDER_ERRORS.ENCODER_INTERRUPTED]: {
    icon: VideoOff,
    message:
      'Switching apps stopped this device’s video encoder. Keep Filigree open until the video is ready.',
  },
  [RENDER_ERRORS.UNKNOWN]: {
    icon: CircleAlert,
    message:
      'Your piece is unchanged. Try again, or go back and choose a smaller size.',
  },
};

/** The screen of a failed job: its `error`, what to do about it, and Retry. */
export default function JobFailure({error, onRetry}) {
  return (
    <Screen
      header={<Header title="Stopped" />}
      footer={<Button variant="primary" label="Retry" onPress={onRetry} />}>
      <StatusMessage color="warning" title={error} {...EXPLANATIONS[error]} />
    </Screen>
  );
}
