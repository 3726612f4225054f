import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import Banner from './Banner';

/** Reports a failure that `onRetry` may resolve. Other props go to the `Banner`. */
export default function FailureBanner({onRetry, ...props}) {
  return (
    <Banner
      icon={TriangleAlert}
      color="warning"
      actions={[{label: 'Retry', onPress: onRetry}]}
      {...props}
    />
  );
}
