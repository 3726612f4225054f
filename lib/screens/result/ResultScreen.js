import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button, Header} from '../../components';
import {planOutput} from '../../exporter/output-plan';
import {useIsWallpaperSupported} from '../../hooks';
import JobFailure from './JobFailure';
import JobProgress from './JobProgress';
import LeaveGuard from './LeaveGuard';
import OutputActions from './OutputActions';
import OutputCaption from './OutputCaption';
import OutputImage from './OutputImage';
import OutputViewer from './OutputViewer';
import ResultLayout from './ResultLayout';
import {useDestinations} from './use-destinations';
import {useRenderJob} from './use-render-job';

const STOP_PROMPT = {
  title: 'Stop rendering?',
  message: 'The progress so far will be lost.',
  cancelLabel: 'Keep going',
  confirmLabel: 'Stop',
};

const DISCARD_PROMPT = {
  title: 'Discard this render?',
  message: 'You haven’t saved or shared it. Your piece is kept.',
  confirmLabel: 'Discard',
};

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
  const {format} = planOutput(request);
  const file = job.state === 'done' && {
    path: job.outputPath,
    mimeType: format.mimeType,
  };
  const {isDelivered, ...commands} = useDestinations(file);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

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
      {/* The viewer's `aria-modal` hides this view only on iOS. */}
      <View
        importantForAccessibility={
          isViewerOpen ? 'no-hide-descendants' : 'auto'
        }
        collapsable={false}
        style={StyleSheet.absoluteFill}>
        <ResultLayout
          header={
            <Header title={file ? 'Ready' : 'Rendering'} actions={doneButton} />
          }
          image={
            <OutputImage
              request={request}
              file={file}
              pixelViewRef={pixelViewRef}
              isCovered={isViewerOpen}
              onOpen={() => setIsViewerOpen(true)}
            />
          }
          aspectRatio={request.width / request.height}
          caption={<OutputCaption request={request} fileSize={job.fileSize} />}>
          {file ? (
            <OutputActions
              commands={commands}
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
      </View>
      {isViewerOpen && (
        <OutputViewer
          file={file}
          request={request}
          rowGroups={job.rowGroups}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
      {(isInProgress || (file && !isDelivered)) && (
        <LeaveGuard {...(file ? DISCARD_PROMPT : STOP_PROMPT)} />
      )}
    </>
  );
}
