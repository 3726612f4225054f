import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {planOutput} from '../../exporter/output-plan';
import {useFontScale, useRenderSpeed} from '../../hooks';
import {spacing} from '../../theme';
import {Button, Text} from '..';
import {describeFile, formatEstimate} from './output-text';
import {useStillProject} from './use-framing';

const styles = StyleSheet.create({
  summary: {marginBottom: spacing.sm, textAlign: 'center'},
});

const preventLineBreaks = (text) => text.replace(/ /g, '\u00a0');

/** Sums up `request`, with a time estimate if `renderSpeed` is known, and starts it. */
export default function ExportFooter({request, ...buttonProps}) {
  const renderSpeed = useRenderSpeed(useStillProject(), {
    isEveryCopyPlotted: request.outputType === 'clip',
  });
  const navigation = useNavigation();
  const measuredRequest = {...request, sampleCost: renderSpeed?.sampleCost};
  const {frameCount, workSize} = planOutput(measuredRequest);
  const estimatedSec = renderSpeed && workSize / renderSpeed.workRate;
  const isTextEnlarged = useFontScale() > 1;
  const countText =
    frameCount > 1 ? `${frameCount} frames` : `${request.passes} passes`;
  // A second line would take its height from the controls.
  const summaryParts = [
    describeFile(request),
    !isTextEnlarged && countText,
    estimatedSec && formatEstimate(estimatedSec),
  ];
  return (
    <>
      <Text variant="caption" color="secondary" style={styles.summary}>
        {summaryParts.filter(Boolean).map(preventLineBreaks).join(' · ')}
      </Text>
      <Button
        variant="primary"
        onPress={() =>
          navigation.navigate('Result', {
            request: measuredRequest,
            estimatedSec,
          })
        }
        {...buttonProps}
      />
    </>
  );
}
