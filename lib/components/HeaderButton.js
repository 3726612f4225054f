import {useIsNarrowWindow} from '../hooks';
import Button from './Button';
import IconButton from './IconButton';

/** A command in a header. It hides its label where that would truncate the title. */
export default function HeaderButton(props) {
  return useIsNarrowWindow() ? (
    <IconButton {...props} />
  ) : (
    <Button isCompact {...props} />
  );
}
