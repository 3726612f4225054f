import {AlphaType, ColorType, Skia} from '@shopify/react-native-skia';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';

import {fadeInLayer} from '../renderer/cross-fade';

const BYTES_PER_PIXEL = 4;

function createImage({width, height, pixels}) {
  const data = Skia.Data.fromBytes(new Uint8Array(pixels.buffer));
  const image = Skia.Image.MakeImage(
    {
      width,
      height,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    },
    data,
    width * BYTES_PER_PIXEL,
  );
  // The image holds its own reference to the bytes.
  data.dispose();
  return image;
}

/** The canvas can still read a hidden image until the second display frame from now. */
function addLayer(sharedLayers, image, blendMs, onAdded) {
  'worklet';

  fadeInLayer(sharedLayers, {image, blendMs}, (hiddenLayers) =>
    hiddenLayers.forEach((layer) =>
      requestAnimationFrame(() =>
        requestAnimationFrame(() => layer.image?.dispose()),
      ),
    ),
  );
  requestAnimationFrame(() => scheduleOnRN(onAdded));
}

/**
 * Moves frames into a shared value as Skia images, and frees each image once it is hidden.
 * One frame is in flight to the UI runtime at a time; of those that arrive meanwhile, only the
 * latest is drawn.
 * @param {import('react-native-reanimated').SharedValue<import('../renderer/cross-fade').Layer[]>}
 *   sharedLayers
 * @returns {import('../service-types').DrawFrame}
 */
export function createFramePresenter(sharedLayers) {
  let isInFlight = false;
  let pendingCall = null;

  function sendPendingFrame() {
    isInFlight = pendingCall !== null;
    if (pendingCall) {
      const {frame, blendMs} = pendingCall;
      pendingCall = null;
      scheduleOnUI(
        addLayer,
        sharedLayers,
        frame && createImage(frame),
        blendMs,
        sendPendingFrame,
      );
    }
  }

  return function presentFrame(frame, blendMs = 0) {
    pendingCall = {frame, blendMs};
    if (!isInFlight) {
      sendPendingFrame();
    }
  };
}
