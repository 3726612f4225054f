import {useImperativeHandle, useRef, useState} from 'react';
import {View} from 'react-native';

import {fadeInLayer} from '../../lib/renderer/cross-fade';

const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** In a frame's pixels, the blur that makes linear scaling resemble the phone's cubic B-spline. */
const SPLINE_BLUR_RADIUS = 0.4;

function createImage({width, height, pixels}) {
  const image = new OffscreenCanvas(width, height);
  image
    .getContext('2d')
    .putImageData(new ImageData(pixels, width, height), 0, 0);
  return image;
}

/** The canvas takes the size of its widest image, and is hidden while it has none. */
function drawLayers(canvas, allLayers) {
  const layers = allLayers
    .filter(({image}) => image)
    .sort((first, second) => second.image.width - first.image.width);
  canvas.hidden = layers.length === 0;
  canvas.width = layers[0]?.image.width ?? 1;
  canvas.height = layers[0]?.image.height ?? 1;
  const scale = canvas.clientWidth / canvas.width;
  canvas.style.filter =
    scale > 1.1 ? `blur(${SPLINE_BLUR_RADIUS * scale}px)` : '';
  const context = canvas.getContext('2d');
  context.globalCompositeOperation = 'lighter';
  for (const {image, weight} of layers) {
    context.globalAlpha = weight;
    context.drawImage(image, 0, 0, canvas.width, canvas.height);
  }
}

/** @param {import('../../lib/service-types').PixelViewProps} props */
export default function PixelView({ref, style}) {
  const canvasRef = useRef(null);
  const [layers] = useState({value: []});
  useImperativeHandle(ref, () => ({
    drawFrame(frame, blendMs = 0) {
      const canvas = canvasRef.current;
      fadeInLayer(layers, {image: frame && createImage(frame), blendMs}, () =>
        drawLayers(canvas, layers.value),
      );
    },
  }));
  return (
    <View style={style}>
      <canvas
        ref={canvasRef}
        hidden
        width={1}
        height={1}
        style={CANVAS_STYLE}
      />
    </View>
  );
}
