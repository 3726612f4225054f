import {Callout} from '../../components';
import {describeCounts} from '../../project/describe-project';

/** Reports the files and palettes of an `ImportResult` that could not be opened, if there are any. */
export default function SkippedItemsCallout({result}) {
  const description = describeCounts({
    file: result.skippedFileCount,
    palette: result.skippedPaletteCount,
  });
  if (description === '') {
    return null;
  }
  return (
    <Callout
      title={`${description} couldn’t be opened`}
      message="Everything else is shown here."
    />
  );
}
