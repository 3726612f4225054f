import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';

import IconButton from './IconButton';

/** Play or Pause. */
export default function PlaybackButton({isPaused, ...props}) {
  return (
    <IconButton
      label={isPaused ? 'Play' : 'Pause'}
      icon={isPaused ? Play : Pause}
      {...props}
    />
  );
}
