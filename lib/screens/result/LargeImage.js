import {useCallback, useEffect, useRef, useState} from 'react';
import {Image, PixelRatio, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {waitForDuration} from '../../cancellation';
import {Spinner} from '../../components';
import {fitSize} from '../../components/output';
import {readPngRegion} from '../../exporter/read-png-region';
import {useJob, useServices} from '../../hooks';
import {colors, radii, sizes, spacing} from '../../theme';
import ZoomArea from './ZoomArea';

/** The whole image is decoded to fit these bounds. */
const REDUCED_BOUNDS = {width: 2048, height: 2048};

/** A region is decoded once the view has been still for this long. */
const DEBOUNCE_MS = 150;

const styles = StyleSheet.create({
  layer: {position: 'absolute'},
  hidden: {opacity: 0},
  spinner: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
});

const getRegionStyle = ({x = 0, y = 0, width, height}) => ({
  left: x / PixelRatio.get(),
  top: y / PixelRatio.get(),
  width: width / PixelRatio.get(),
  height: height / PixelRatio.get(),
});

/** `Image` decodes no more than its view holds, so a small view is scaled up to cover `pixelSize`. */
function getReducedStyle(pixelSize) {
  const reducedSize = fitSize(pixelSize, REDUCED_BOUNDS);
  return {
    ...getRegionStyle(reducedSize),
    transformOrigin: [0, 0, 0],
    transform: [
      {scaleX: pixelSize.width / reducedSize.width},
      {scaleY: pixelSize.height / reducedSize.height},
    ],
  };
}

/**
 * A `ZoomArea` for the PNG of `request`, which is too large to decode whole. It shows a reduced
 * copy, and from 100% on the visible region of the file over it.
 */
export default function LargeImage({size, request, path, rowGroups, onError}) {
  const insets = useSafeAreaInsets();
  const services = useServices();
  const {fileSystem, PixelView} = services;
  const pixelViewRef = useRef(null);
  const [region, setRegion] = useState(null);
  const [drawnRegion, setDrawnRegion] = useState(null);

  const drawRegion = useCallback(
    async (signal) => {
      await waitForDuration(DEBOUNCE_MS, signal);
      const {width, height, isTransparent: hasAlpha} = request;
      const png = {path, rowGroups, format: {width, height, hasAlpha}};
      const frame = await readPngRegion(services, png, region, signal);
      pixelViewRef.current?.drawFrame(frame);
      setDrawnRegion(region);
    },
    [path, region, request, rowGroups, services],
  );
  const {error} = useJob(drawRegion, region !== null);
  useEffect(() => {
    if (error) {
      onError();
    }
  }, [error, onError]);

  const isSharp = region !== null && region === drawnRegion;
  // Two transparent layers would add up, so only one of them is visible at a time.
  return (
    <>
      <ZoomArea size={size} pixelSize={request} onRegionChange={setRegion}>
        <Image
          accessibilityLabel={request.project.name}
          source={{uri: fileSystem.getFileUri(path)}}
          resizeMethod="resize"
          onError={onError}
          style={[
            styles.layer,
            getReducedStyle(request),
            request.isTransparent && isSharp && styles.hidden,
          ]}
        />
        {region && (
          <PixelView
            ref={pixelViewRef}
            style={[
              styles.layer,
              getRegionStyle(drawnRegion ?? region),
              request.isTransparent && !isSharp && styles.hidden,
            ]}
          />
        )}
      </ZoomArea>
      {region && !isSharp && (
        <Spinner
          label="Sharpening"
          style={[
            styles.spinner,
            {
              top: insets.top + spacing.sm,
              right: insets.right + spacing.screen,
            },
          ]}
        />
      )}
    </>
  );
}
