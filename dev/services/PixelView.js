import {useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';

const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** @param {import('../../lib/service-types').PixelViewProps} props */
export default function PixelView({ref, style}) {
  const canvasRef = useRef(null);
  useImperativeHandle(ref, () => ({
    drawFrame({width, height, pixels}) {
      const canvas = canvasRef.current;
      canvas.width = width;
      canvas.height = height;
      canvas
        .getContext('2d')
        .putImageData(new ImageData(pixels, width, height), 0, 0);
    },
  }));
  return (
    <View style={style}>
      <canvas ref={canvasRef} width={1} height={1} style={CANVAS_STYLE} />
    </View>
  );
}
