import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {planOutput} from '../../exporter/output-plan';
import {useFontScale} from '../../hooks';
import {spacing} from '../../theme';
import {Button, Text} from '..';
import {describeFile, formatEstimate} from './output-text';
import {useEstimate} from './use-estimate';

const styles = StyleSheet.create({
  summary: {marginBottom: spacing.sm, textAlign: 'center'},
});

const preventLineBreaks = (text) => text.replace(/ /g, '\u00a0');

/** Sums up the memoized `request`, with its estimated time once that is known, and starts it. */
export default function ExportFooter({request, label, disabledReason}) {
  const navigation = useNavigation();
  const {passes, estimatedSec, pixelCost} = useEstimate(request);
  const isHidden = request.project.moves.every(({opacity}) => opacity === 0);
  const isClip = request.outputType === 'clip';
  // With enlarged text, a second line would take its height from the preview.
  const hasRoomForPasses = useFontScale() <= 1 || isClip;
  const summaryParts = [
    isClip ? `${planOutput(request).frameCount} frames` : describeFile(request),
    hasRoomForPasses && `${passes} passes`,
    estimatedSec && formatEstimate(estimatedSec),
  ];
  return (
    <>
      <Text variant="caption" color="secondary" style={styles.summary}>
        {summaryParts.filter(Boolean).map(preventLineBreaks).join(' · ')}
      </Text>
      <Button
        variant="primary"
        label={label}
        disabledReason={
          isHidden
            ? 'Every Move is hidden. Show one in Moves first.'
            : disabledReason
        }
        onPress={() =>
          navigation.navigate('Result', {
            request: {...request, pixelCost},
            estimatedSec,
          })
        }
      />
    </>
  );
}
