import {useEffect, useState} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';

import {Row, TouchArea} from '../../components';
import {Chip} from '../../components/output';
import {useCameraListeners, useFooterInset} from '../../hooks';
import {clampToRange} from '../../math/scalar';

/** At zoom 1 the content fits the area. */
const FITTED_CAMERA = {cx: 0, cy: 0, zoom: 1, rotation: 0};

/** The largest zoom, relative to the larger of the fitted size and the actual size. */
const MAX_MAGNIFICATION = 4;

/** The size of the area in points is rounded, so zooms that differ by less count as equal. */
const ZOOM_TOLERANCE = 1e-3;

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  content: {position: 'absolute', pointerEvents: 'none'},
  options: {position: 'absolute', alignSelf: 'center'},
});

/** Returns the pixels of an image of `pixelSize` that an area of `size` points shows. */
function getVisibleRegion(size, pixelSize, {translateX, translateY, scale}) {
  const pixelsPerPoint = PixelRatio.get() / scale;
  function getVisibleRange(imageSide, areaSide, translation) {
    const center = imageSide / 2 - translation * pixelsPerPoint;
    const radius = (areaSide / 2) * pixelsPerPoint;
    const start = Math.max(Math.floor(center - radius), 0);
    return [start, Math.min(Math.ceil(center + radius), imageSide) - start];
  }
  const [x, width] = getVisibleRange(pixelSize.width, size.width, translateX);
  const [y, height] = getVisibleRange(
    pixelSize.height,
    size.height,
    translateY,
  );
  return {x, y, width, height};
}

/**
 * Fills an area of `size` points with `children`, an image of `pixelSize`, which a drag, a pinch and a
 * double tap move. At "100%", one of its pixels covers one pixel of the screen. `onRegionChange`
 * receives the visible `PixelRegion` at 100% or more, and `null` below that.
 */
export default function ZoomArea({size, pixelSize, onRegionChange, children}) {
  const bottom = useFooterInset();
  const [camera, setCamera] = useState(FITTED_CAMERA);
  // The content is laid out at its actual size, because `Image` decodes no more than its view holds.
  const width = pixelSize.width / PixelRatio.get();
  const height = pixelSize.height / PixelRatio.get();
  const actualZoom = Math.max(width / size.width, height / size.height);
  const zoomRange = {
    min: Math.min(1, actualZoom),
    max: MAX_MAGNIFICATION * Math.max(1, actualZoom),
  };
  const getPointsPerUnit = (zoom) =>
    (zoom * Math.min(size.width, size.height)) / 2;

  function constrainCamera({cx, cy, zoom}) {
    const clampCenter = (center, contentSide, areaSide) => {
      const overflow = Math.max(
        0,
        (contentSide * zoom) / actualZoom - areaSide,
      );
      const max = overflow / 2 / getPointsPerUnit(zoom);
      return clampToRange(center, {min: -max, max});
    };
    return {
      cx: clampCenter(cx, width, size.width),
      cy: clampCenter(cy, height, size.height),
      zoom,
      rotation: 0,
    };
  }

  const {onDragStart, onTap} = useCameraListeners({
    size,
    getCamera: () => camera,
    // Only a double tap can pass the largest zoom, and then starts again.
    onChange: (moved) =>
      setCamera(
        moved.zoom > 1.01 * zoomRange.max
          ? FITTED_CAMERA
          : constrainCamera(moved),
      ),
  });

  function startDrag() {
    const handleMotion = onDragStart();
    return (motion) => {
      const zoom = clampToRange(camera.zoom * motion.scale, zoomRange);
      handleMotion({...motion, scale: zoom / camera.zoom, angle: 0});
    };
  }

  // At 100%, a translation by a fraction of a pixel would blur the content.
  const getTranslation = (center) =>
    PixelRatio.roundToNearestPixel(-center * getPointsPerUnit(camera.zoom));
  const translateX = getTranslation(camera.cx);
  const translateY = getTranslation(camera.cy);
  const scale = camera.zoom / actualZoom;
  const transform = [{translateX}, {translateY}, {scale}];

  useEffect(() => {
    onRegionChange?.(
      scale >= 1
        ? getVisibleRegion(size, pixelSize, {translateX, translateY, scale})
        : null,
    );
  }, [onRegionChange, pixelSize, scale, size, translateX, translateY]);

  const isFitActualSize = Math.abs(actualZoom - 1) < ZOOM_TOLERANCE;
  const getOptionProps = (zoom) => ({
    role: 'radio',
    isChecked: Math.abs(camera.zoom - zoom) < ZOOM_TOLERANCE,
    onPress: () => setCamera(constrainCamera({...camera, zoom})),
  });
  return (
    <>
      <TouchArea
        testID="zoom-area"
        listeners={{onDragStart: startDrag, onTap}}
        style={styles.area}>
        <View
          testID="zoom-content"
          style={[styles.content, {width, height, transform}]}>
          {children}
        </View>
      </TouchArea>
      <Row
        role="radiogroup"
        aria-label="Zoom"
        style={[styles.options, {bottom}]}>
        {!isFitActualSize && <Chip label="Fit" {...getOptionProps(1)} />}
        <Chip label="100%" {...getOptionProps(actualZoom)} />
      </Row>
    </>
  );
}
