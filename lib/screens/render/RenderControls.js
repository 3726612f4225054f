import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {
  NumberField,
  ScreenScrollView,
  SegmentedControl,
  SwitchRow,
} from '../../components';
import {QualityPicker} from '../../components/output';
import {useIsWallpaperSupported} from '../../hooks';
import {TIME_LAPSE_DURATION_RANGE} from '../../renderer/render-time-lapse';
import {spacing} from '../../theme';
import SizePicker from './SizePicker';

const OUTPUT_OPTIONS = [
  {value: 'image', label: 'Image'},
  {value: 'timeLapse', label: 'Time-lapse'},
  {value: 'wallpaper', label: 'Wallpaper'},
  {value: 'clip', label: 'Animate'},
];

const styles = StyleSheet.create({
  content: {gap: spacing.sm, paddingBottom: spacing.sm},
});

/** The controls for `options` and for the size. */
export default function RenderControls({options, onChange}) {
  const navigation = useNavigation();
  const isWallpaperSupported = useIsWallpaperSupported();
  const {outputType} = options;

  function chooseOutputType(value) {
    if (value === 'clip') {
      navigation.navigate('Animate');
    } else {
      onChange({...options, outputType: value});
    }
  }

  return (
    <ScreenScrollView hasFooter contentContainerStyle={styles.content}>
      <SegmentedControl
        label="Make"
        options={OUTPUT_OPTIONS.filter(
          ({value}) => value !== 'wallpaper' || isWallpaperSupported,
        )}
        value={outputType}
        onChange={chooseOutputType}
      />
      {outputType !== 'wallpaper' && (
        <SizePicker isVideo={outputType === 'timeLapse'} />
      )}
      <QualityPicker
        value={options.quality}
        onChange={(quality) => onChange({...options, quality})}
      />
      {outputType === 'image' && (
        <SwitchRow
          label="Transparent background"
          value={options.isTransparent}
          onChange={(isTransparent) => onChange({...options, isTransparent})}
        />
      )}
      {outputType === 'timeLapse' && (
        <NumberField
          label="Length"
          value={options.durationSec}
          range={TIME_LAPSE_DURATION_RANGE}
          format={{isInteger: true, unit: ' s'}}
          onChange={(durationSec) => onChange({...options, durationSec})}
        />
      )}
    </ScreenScrollView>
  );
}
