import {useState} from 'react';

import {Row} from '../../components';
import CustomSizeDialog from './CustomSizeDialog';
import {resolveSize, SIZE_PRESETS} from './render-sizes';
import SizeTile from './SizeTile';

const CUSTOM_OUTLINE_SIZE = {width: 5, height: 4};

/** Chooses a size id: one of `SIZE_PRESETS`, or a typed width and height. */
export default function SizePicker({sizeId, onChange}) {
  const [isTyping, setIsTyping] = useState(false);
  return (
    <Row role="radiogroup" aria-label="Size">
      {SIZE_PRESETS.map(({id, label}) => (
        <SizeTile
          key={id}
          label={label}
          size={resolveSize(id)}
          isSelected={id === sizeId}
          onPress={() => onChange(id)}
        />
      ))}
      <SizeTile
        isDashed
        label="Custom"
        size={CUSTOM_OUTLINE_SIZE}
        isSelected={SIZE_PRESETS.every(({id}) => id !== sizeId)}
        onPress={() => setIsTyping(true)}
      />
      {isTyping && (
        <CustomSizeDialog
          initialSize={resolveSize(sizeId)}
          onSubmit={({width, height}) => onChange(`${width}x${height}`)}
          onDismiss={() => setIsTyping(false)}
        />
      )}
    </Row>
  );
}
