import {Platform} from 'react-native';

import {roundToDecimals} from '../../math/scalar';
import InputDialog from '../dialogs/InputDialog';
import {parseNumber} from './number-text';

/** The decimal pad of iOS has no minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

/** Asks for an exact number within `range`. `format` is a `NumberFormat`. */
export default function NumberDialog({value, range, format, ...props}) {
  return (
    <InputDialog
      label="Value"
      initialText={String(roundToDecimals(value, 6))}
      keyboardType={range.min < 0 ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
      submitLabel="Set"
      parseText={(text) => parseNumber(text, range, format)}
      {...props}
    />
  );
}
