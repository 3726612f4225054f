import Button from './Button';
import {useIsNarrowWindow} from './hooks/use-is-narrow-window';
import IconButton from './IconButton';

/** A command in a header. It hides its label where that would truncate the title. */
export default function HeaderButton(props) {
  return useIsNarrowWindow() ? (
    <IconButton {...props} />
  ) : (
    <Button isCompact {...props} />
  );
}
