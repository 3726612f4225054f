import ImageIcon from 'lucide-react-native/icons/image';
import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {Button} from '../../../../components';
import {applyPhotoPalette} from '../../../../store/project-palette';

/** Gives the project the colors of a photo that the user picks. */
export default function PhotoPaletteButton() {
  const dispatch = useDispatch();
  const [isBusy, setIsBusy] = useState(false);

  async function pickPhoto() {
    setIsBusy(true);
    await dispatch(applyPhotoPalette());
    setIsBusy(false);
  }

  return (
    <Button
      isCompact
      label="From photo"
      icon={ImageIcon}
      isBusy={isBusy}
      onPress={pickPhoto}
    />
  );
}
