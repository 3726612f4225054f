import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {Row} from '../../components';
import CustomSizeDialog from './CustomSizeDialog';
import {resolveSize, SIZE_PRESETS} from './render-sizes';
import SizeTile from './SizeTile';

const CUSTOM_OUTLINE_SIZE = {width: 5, height: 4};

const styles = StyleSheet.create({
  tiles: {flexWrap: 'wrap'},
});

/** Chooses a size id: one of `SIZE_PRESETS`, or a typed width and height. */
export default function SizePicker({sizeId, onChange}) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Row role="radiogroup" aria-label="Size" style={styles.tiles}>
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
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <CustomSizeDialog
          initialSize={resolveSize(sizeId)}
          onSubmit={({width, height}) => onChange(`${width}x${height}`)}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </Row>
  );
}
