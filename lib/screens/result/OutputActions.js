import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import {Button, Row, useServices} from '../../components';
import {ERROR_CODES} from '../../errors';
import {showNotice} from '../../store/notice-slice';
import PhotoPermissionDialog from './PhotoPermissionDialog';

const styles = StyleSheet.create({
  row: {flexWrap: 'wrap'},
  button: {flexGrow: 1},
});

const DESTINATION_BUTTONS = {
  share: {label: 'Share', icon: Share},
  photos: {label: 'Save to Photos', icon: Download},
  wallpaper: {
    label: 'Set as wallpaper',
    shortLabel: 'Wallpaper',
    icon: Smartphone,
  },
};

/** Sends `file` to any of `destinations`: `share`, `photos` or `wallpaper`, the main one first. */
export default function OutputActions({file, destinations}) {
  const dispatch = useDispatch();
  const {photoLibrary, shareSheet, wallpaperManager} = useServices();
  const [isSaving, setIsSaving] = useState(false);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  const createFailureHandler = (subject) => () =>
    dispatch(showNotice(`${subject} couldn’t be opened. Try again.`));
  const shareFile = () =>
    shareSheet.shareFile(file).catch(createFailureHandler('The share sheet'));
  const setWallpaper = () =>
    wallpaperManager
      .openChooser(file.path)
      .catch(createFailureHandler('The wallpaper chooser'));
  const openSettings = () =>
    photoLibrary
      .openPermissionSettings()
      .catch(createFailureHandler('Settings'));

  async function saveFile() {
    setIsSaving(true);
    try {
      await photoLibrary.saveFile(file);
      dispatch(showNotice('Saved to Photos'));
    } catch (error) {
      if (error.code === ERROR_CODES.PERMISSION_DENIED) {
        setIsPermissionDenied(true);
      } else {
        dispatch(
          showNotice(
            'It couldn’t be saved. Check your free space and try again.',
          ),
        );
      }
    }
    setIsSaving(false);
  }

  const handlerProps = {
    share: {onPress: shareFile},
    photos: {onPress: saveFile, isBusy: isSaving},
    wallpaper: {onPress: setWallpaper},
  };
  const [mainButton, ...otherButtons] = destinations.map((destination) => ({
    ...DESTINATION_BUTTONS[destination],
    ...handlerProps[destination],
  }));
  return (
    <>
      <Button variant="primary" {...mainButton} />
      <Row style={styles.row}>
        {otherButtons.map(({label, shortLabel = label, ...props}) => (
          <Button
            key={label}
            label={shortLabel}
            accessibilityLabel={label}
            style={styles.button}
            {...props}
          />
        ))}
      </Row>
      {isPermissionDenied && (
        <PhotoPermissionDialog
          onOpenSettings={openSettings}
          onShare={shareFile}
          onDismiss={() => setIsPermissionDenied(false)}
        />
      )}
    </>
  );
}
