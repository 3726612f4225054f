import {Callout} from '../../components';
import {formatCount} from '../../project/describe-project';

/** Reports the files of an archive that could not be opened, if there are any. */
export default function SkippedFilesCallout({count}) {
  if (count === 0) {
    return null;
  }
  return (
    <Callout
      title={`${formatCount(count, 'file')} couldn’t be opened`}
      message="Everything else in the archive is shown here."
    />
  );
}
