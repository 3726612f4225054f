import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';

import {
  NumberField,
  ScreenScrollView,
  Section,
  SegmentedControl,
  SwitchRow,
} from '../../components';
import {QualityPicker} from '../../components/output';
import {useIsWallpaperSupported, useSetting} from '../../hooks';
import {TIME_LAPSE_DURATION_RANGE} from '../../renderer/render-time-lapse';
import {getOutputSize, getPassesByQuality} from './render-sizes';
import SizePicker from './SizePicker';

const OUTPUT_OPTIONS = [
  {value: 'image', label: 'Image'},
  {value: 'timeLapse', label: 'Time-lapse'},
  {value: 'wallpaper', label: 'Wallpaper'},
  {value: 'clip', label: 'Animate'},
];

/** The controls for `options` and the `lastRenderSize` setting. Reframing does not re-render them. */
function RenderControls({options, onChange}) {
  const navigation = useNavigation();
  const isWallpaperSupported = useIsWallpaperSupported();
  const [sizeId, setSizeId] = useSetting('lastRenderSize');
  const {outputType} = options;
  const passesByQuality = getPassesByQuality(getOutputSize(outputType, sizeId));

  function chooseOutputType(value) {
    if (value === 'clip') {
      navigation.navigate('Animate');
    } else {
      onChange({...options, outputType: value});
    }
  }

  return (
    <ScreenScrollView hasFooter>
      <Section title="Make">
        <SegmentedControl
          label="Make"
          options={OUTPUT_OPTIONS.filter(
            ({value}) => value !== 'wallpaper' || isWallpaperSupported,
          )}
          value={outputType}
          onChange={chooseOutputType}
        />
      </Section>
      {outputType !== 'wallpaper' && (
        <Section
          title={outputType === 'timeLapse' ? 'Size · up to Full HD' : 'Size'}>
          <SizePicker sizeId={sizeId} onChange={setSizeId} />
        </Section>
      )}
      <QualityPicker
        passesByQuality={passesByQuality}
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

export default memo(RenderControls);
