import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import {SaveFailureBanner} from '../../../components';
import Banner from './Banner';
import CoverageBanner from './CoverageBanner';

/** Shows `message`, a `CanvasMessage`. `isCompact` leaves only the title of a warning. */
export default function CanvasBanner({message, isCompact, onRetryRender}) {
  switch (message.type) {
    case 'saveFailure':
      return <SaveFailureBanner />;
    case 'renderFailure':
      return (
        <Banner
          icon={TriangleAlert}
          color="warning"
          title="The picture stopped drawing"
          message="Your piece is safe."
          isCompact={isCompact}
          actions={[{label: 'Retry', onPress: onRetryRender}]}
        />
      );
    case 'coverage':
      return (
        <CoverageBanner coverage={message.coverage} isCompact={isCompact} />
      );
    default:
      return <Banner {...message.hint} />;
  }
}
