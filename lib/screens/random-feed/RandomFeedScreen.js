import Dices from 'lucide-react-native/icons/dices';
import Undo from 'lucide-react-native/icons/undo-2';
import {useEffect, useMemo} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button, Header, IconButton, Row} from '../../components';
import {insetViewport} from '../../engine/camera';
import {useFooterInset, useLayoutSize, useStartProject} from '../../hooks';
import {sizes, typography} from '../../theme';
import {BUTTON_ROW_HEIGHT, feedStyles} from './feed-styles';
import FeedPager from './FeedPager';
import {useFeed} from './use-feed';

const styles = StyleSheet.create({
  screen: {flex: 1, justifyContent: 'space-between', overflow: 'hidden'},
  nextButton: {flexGrow: 1},
  primaryButton: {flexGrow: 3},
});

/** A full-screen feed of random projects. Only Keep stores one. */
export default function RandomFeedScreen() {
  const marginTop = useSafeAreaInsets().top;
  const marginBottom = useFooterInset();
  const [screenSize, handleLayout] = useLayoutSize();
  const {startProject, isStarting} = useStartProject();
  const feed = useFeed();
  const {project, retryJob} = feed.currentPage ?? {};
  const topInset = marginTop + sizes.header;
  const bottomInset =
    marginBottom + BUTTON_ROW_HEIGHT + typography.display.lineHeight;
  const size = useMemo(
    () => screenSize && insetViewport(screenSize, topInset, bottomInset),
    [bottomInset, screenSize, topInset],
  );

  useEffect(() => {
    if (project) {
      AccessibilityInfo.announceForAccessibility(project.name);
    }
  }, [project]);

  function keepProject() {
    feed.requestStep(0);
    startProject(project);
  }

  const previousButton = (
    <IconButton
      isRepeatable
      label="Previous piece"
      icon={Undo}
      disabledReason={feed.index === 0 && 'This is the first piece.'}
      onPress={() => feed.requestStep(-1)}
    />
  );

  return (
    <View onLayout={handleLayout} style={styles.screen}>
      {size && <FeedPager feed={feed} size={size} />}
      <View style={{marginTop}}>
        <Header title="Surprise me" actions={previousButton} />
      </View>
      <Row style={[feedStyles.column, {marginBottom}]}>
        <Button
          isRepeatable
          label="Another"
          icon={Dices}
          isBusy={feed.pendingStep > 0}
          onPress={() => feed.requestStep(1)}
          style={styles.nextButton}
        />
        {project === null ? (
          <Button
            variant="primary"
            label="Retry"
            onPress={retryJob}
            style={styles.primaryButton}
          />
        ) : (
          <Button
            variant="primary"
            label="Keep and edit"
            isBusy={isStarting}
            disabledReason={!project && 'The piece is still being made.'}
            onPress={keepProject}
            style={styles.primaryButton}
          />
        )}
      </Row>
    </View>
  );
}
