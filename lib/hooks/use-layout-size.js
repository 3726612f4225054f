import {useCallback, useState} from 'react';

/**
 * @returns {[import('../engine/camera').Size | null, Function]} A view's size in points, and
 *   its `onLayout` handler. A hidden view keeps its last size.
 */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const handleLayout = useCallback(({nativeEvent}) => {
    const {width, height} = nativeEvent.layout;
    if (width > 0 && height > 0) {
      setSize((previous) =>
        previous?.width === width && previous.height === height
          ? previous
          : {width, height},
      );
    }
  }, []);
  return [size, handleLayout];
}
