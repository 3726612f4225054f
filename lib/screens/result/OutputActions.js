import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {StyleSheet} from 'react-native';

import {Button, Row} from '../../components';
import {useFontScale} from '../../hooks';
import PhotoPermissionDialog from './PhotoPermissionDialog';

const styles = StyleSheet.create({
  row: {flexWrap: 'wrap'},
  button: {flexGrow: 1},
});

/**
 * A button for each of `destinations`: `share`, `photos` or `wallpaper`, the main one first.
 * `commands` come from `useDestinations`.
 */
export default function OutputActions({commands, destinations}) {
  const {
    saveState,
    saveFile,
    resetSaveState,
    shareFile,
    setWallpaper,
    openSettings,
  } = commands;
  const needsShortLabel = useFontScale() > 1 && destinations.length > 2;
  const buttons = {
    share: {label: 'Share', icon: Share, onPress: shareFile},
    photos: {
      label: 'Save to Photos',
      shortLabel: needsShortLabel ? 'Save' : undefined,
      icon: saveState === 'saved' ? Check : Download,
      isBusy: saveState === 'saving',
      onPress: saveFile,
    },
    wallpaper: {
      label: 'Set as wallpaper',
      shortLabel: 'Wallpaper',
      icon: Smartphone,
      onPress: setWallpaper,
    },
  };
  const [mainButton, ...otherButtons] = destinations.map(
    (destination) => buttons[destination],
  );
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
      {saveState === 'denied' && (
        <PhotoPermissionDialog
          onOpenSettings={openSettings}
          onShare={shareFile}
          onDismiss={resetSaveState}
        />
      )}
    </>
  );
}
