import ImageOff from 'lucide-react-native/icons/image-off';
import {memo, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {createJobControl} from '../../renderer/job-control';
import {renderFrame} from '../../renderer/render-frame';
import {useIsScreenVisible} from '../hooks/use-is-screen-visible';
import Icon from '../Icon';
import {useServices} from '../services-context';

/** A low-resolution picture first, so that a whole grid of tiles fills quickly. */
const RENDER_STAGES = [
  {width: 96, height: 96, passes: 4},
  {width: 288, height: 288, passes: 8},
];

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

/** A small square picture of `project`, cheap enough for a grid. */
function FlameTile({project, style}) {
  const {PixelView, workerPool} = useServices();
  const isVisible = useIsScreenVisible();
  const pixelViewRef = useRef(null);
  const renderedProjectRef = useRef(null);
  const [failedProject, setFailedProject] = useState(null);

  useEffect(() => {
    if (!isVisible || renderedProjectRef.current === project) {
      return undefined;
    }
    const control = createJobControl();
    async function renderStages() {
      renderedProjectRef.current = null;
      for (const stage of RENDER_STAGES) {
        const frame = await renderFrame(workerPool, project, {
          ...stage,
          control,
        });
        pixelViewRef.current?.drawFrame(frame);
      }
      renderedProjectRef.current = project;
      setFailedProject(null);
    }
    renderStages().catch(() => {
      if (!control.isCancelled()) {
        setFailedProject(project);
      }
    });
    return control.cancel;
  }, [isVisible, project, workerPool]);

  return (
    <View style={[styles.tile, style]}>
      <PixelView ref={pixelViewRef} style={StyleSheet.absoluteFill} />
      {failedProject === project && <Icon icon={ImageOff} color="secondary" />}
    </View>
  );
}

export default memo(FlameTile);
