import {AlphaType, ColorType, Skia} from '@shopify/react-native-skia';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';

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

/** The canvas can still read the previous image until the second display frame from now. */
function replaceImage(sharedImage, nextImage, onReplaced) {
  'worklet';

  const previousImage = sharedImage.value;
  sharedImage.value = nextImage;
  requestAnimationFrame(() => {
    scheduleOnRN(onReplaced);
    requestAnimationFrame(() => previousImage?.dispose());
  });
}

/**
 * Moves frames into a shared value as Skia images, and frees each image once it is replaced.
 * One frame is in flight to the UI runtime at a time; of those that arrive meanwhile, only the
 * latest is drawn.
 * @param {import('react-native-reanimated').SharedValue} sharedImage Holds an image or `null`.
 * @returns {(frame: import('../service-types').Frame | null) => void} Presents `frame`, or
 *   frees the current image if it is `null`.
 */
export function createFramePresenter(sharedImage) {
  let isInFlight = false;
  let hasPendingFrame = false;
  let pendingFrame = null;

  function sendPendingFrame() {
    isInFlight = hasPendingFrame;
    if (hasPendingFrame) {
      const image = pendingFrame && createImage(pendingFrame);
      hasPendingFrame = false;
      pendingFrame = null;
      scheduleOnUI(replaceImage, sharedImage, image, sendPendingFrame);
    }
  }

  return function presentFrame(frame) {
    hasPendingFrame = true;
    pendingFrame = frame;
    if (!isInFlight) {
      sendPendingFrame();
    }
  };
}
