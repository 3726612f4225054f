import {useState} from 'react';

import {SegmentedControl} from '../../components';
import {useSetting} from '../../hooks';
import CustomSizeDialog from './CustomSizeDialog';
import {resolveSize, SIZE_PRESETS} from './render-sizes';

const CUSTOM_OPTION = {value: 'custom', label: 'Custom'};

/** Sets `lastRenderSize` to one of `SIZE_PRESETS`, or to a typed width and height. */
export default function SizePicker({isVideo}) {
  const [sizeId, setSizeId] = useSetting('lastRenderSize');
  const [customSizeId, setCustomSizeId] = useSetting('customRenderSize');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isCustom = SIZE_PRESETS.every(({id}) => id !== sizeId);
  const presetOptions = SIZE_PRESETS.map(({id, label, videoLabel = label}) => ({
    value: id,
    label: isVideo ? videoLabel : label,
  }));

  function chooseOption(value) {
    if (value === CUSTOM_OPTION.value) {
      setIsDialogOpen(true);
      return;
    }
    if (isCustom) {
      setCustomSizeId(sizeId);
    }
    setSizeId(value);
  }

  return (
    <>
      <SegmentedControl
        label="Size"
        options={[...presetOptions, CUSTOM_OPTION]}
        value={isCustom ? CUSTOM_OPTION.value : sizeId}
        onChange={chooseOption}
      />
      {isDialogOpen && (
        <CustomSizeDialog
          initialSize={resolveSize(
            isCustom ? sizeId : (customSizeId ?? sizeId),
          )}
          onSubmit={({width, height}) => setSizeId(`${width}x${height}`)}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
