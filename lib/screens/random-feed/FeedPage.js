import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {LabelledPixels, StatusMessage, TopScrim} from '../../components';
import PageCaption from './PageCaption';
import {useRandomProject} from './use-random-project';

const styles = StyleSheet.create({
  page: {...StyleSheet.absoluteFill, justifyContent: 'flex-end'},
});

/**
 * The random project of `seed`, at `distance` pages from the current one. Only the current page and
 * its neighbors have a view. `scrollPosition` is a shared value in pages.
 */
export default function FeedPage({
  pageIndex,
  distance,
  seed,
  size,
  scrollPosition,
  canRefine,
  limitConcurrency,
  registerPage,
}) {
  const hasView = distance <= 1;
  const {project, hasFailed, pixelViewRef, retryJob} = useRandomProject(seed, {
    size,
    hasView,
    shouldRefine: distance === 0 && canRefine,
    limitConcurrency,
  });
  const {width} = size;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateX: (pageIndex - scrollPosition.get()) * width}],
  }));

  useEffect(
    () =>
      project || hasFailed
        ? registerPage(pageIndex, {project, retryJob})
        : undefined,
    [hasFailed, pageIndex, project, registerPage, retryJob],
  );

  function renderContent() {
    if (project) {
      return (
        <>
          <LabelledPixels
            ref={pixelViewRef}
            label={`Preview of ${project.name}`}
          />
          <TopScrim background={project.background} />
          <PageCaption project={project} hasHint={pageIndex === 0} />
        </>
      );
    }
    return hasFailed ? (
      <StatusMessage
        icon={TriangleAlert}
        color="warning"
        title="This piece couldn’t be made"
        message="If this keeps happening, close other apps."
      />
    ) : (
      <StatusMessage isBusy title="Making something new" />
    );
  }

  return (
    <Animated.View aria-hidden={distance > 0} style={[styles.page, slideStyle]}>
      {hasView && renderContent()}
    </Animated.View>
  );
}
