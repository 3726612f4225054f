import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {Button, ConfirmDialog, Header, LabelledPixels} from '../../components';
import {ImageBox} from '../../components/output';
import {planOutput} from '../../exporter/output-plan';
import {useIsWallpaperSupported} from '../../hooks';
import ClipPlayer from './ClipPlayer';
import JobFailure from './JobFailure';
import JobProgress from './JobProgress';
import OutputActions from './OutputActions';
import OutputCaption from './OutputCaption';
import ResultLayout from './ResultLayout';
import {useRenderJob} from './use-render-job';

/** While it is mounted, asks before any navigation that would remove the screen. */
function LeaveGuard() {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(true, ({data}) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <ConfirmDialog
        isDestructive
        title="Stop rendering?"
        message="The progress so far will be lost."
        cancelLabel="Keep going"
        confirmLabel="Stop"
        onConfirm={() => navigation.dispatch(blockedAction)}
        onDismiss={() => setBlockedAction(null)}
      />
    )
  );
}

function listDestinations(outputType, isWallpaperSupported) {
  if (outputType === 'wallpaper') {
    return ['wallpaper', 'photos', 'share'];
  }
  return outputType === 'image' && isWallpaperSupported
    ? ['share', 'photos', 'wallpaper']
    : ['share', 'photos'];
}

/**
 * Runs the `RenderRequest` of its route, and then offers the file.
 * Route params: `{request, estimatedSec}`.
 */
export default function ResultScreen({navigation, route}) {
  const {request, estimatedSec} = route.params;
  const {job, isInProgress, pixelViewRef, cancelJob, retryJob} =
    useRenderJob(request);
  const isWallpaperSupported = useIsWallpaperSupported();
  const {format, frameCount} = planOutput(request);
  const file = job.state === 'done' && {
    path: job.outputPath,
    mimeType: format.mimeType,
  };

  useEffect(() => {
    if (job.state === 'cancelled') {
      navigation.goBack();
    }
  }, [job.state, navigation]);

  if (job.state === 'failed') {
    return (
      <JobFailure
        error={job.error}
        isResizable={request.outputType !== 'wallpaper'}
        onRetry={retryJob}
      />
    );
  }
  const doneButton = file && (
    <Button isCompact label="Done" onPress={() => navigation.popTo('Editor')} />
  );
  return (
    <>
      <ResultLayout
        header={
          <Header title={file ? 'Ready' : 'Rendering'} actions={doneButton} />
        }
        image={
          <ImageBox size={request} isTransparent={request.isTransparent}>
            <LabelledPixels
              ref={pixelViewRef}
              label={`Render of ${request.project.name}`}
            />
            {file && frameCount > 1 && <ClipPlayer file={file} />}
          </ImageBox>
        }
        aspectRatio={request.width / request.height}
        caption={<OutputCaption request={request} fileSize={job.fileSize} />}>
        {file ? (
          <OutputActions
            file={file}
            destinations={listDestinations(
              request.outputType,
              isWallpaperSupported,
            )}
          />
        ) : (
          <JobProgress
            job={job}
            estimatedSec={estimatedSec}
            onCancel={cancelJob}
          />
        )}
      </ResultLayout>
      {isInProgress && <LeaveGuard />}
    </>
  );
}
