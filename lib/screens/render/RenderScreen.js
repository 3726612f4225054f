import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useMemo, useState} from 'react';

import {Button, Header, PreviewScreen} from '../../components';
import {
  ExportFooter,
  useFraming,
  useStillProject,
} from '../../components/output';
import {useSetting} from '../../hooks';
import {createFillCamera} from '../../project/framing';
import {TIME_LAPSE_DURATION_RANGE} from '../../renderer/render-time-lapse';
import Backdrop from './Backdrop';
import {
  getOutputSize,
  getPassesByQuality,
  SCREEN_SIZE_ID,
} from './render-sizes';
import RenderControls from './RenderControls';
import RenderPreview from './RenderPreview';

const DEFAULT_OPTIONS = {
  outputType: 'image',
  quality: 'good',
  isTransparent: false,
  durationSec: TIME_LAPSE_DURATION_RANGE.min,
};

const START_LABELS = {
  image: 'Render image',
  timeLapse: 'Render time-lapse',
  wallpaper: 'Render wallpaper',
};

/** A wallpaper starts filled, unless the Editor's view is already closer. */
function getWallpaperCamera(camera, bounds, size) {
  const fillCamera = bounds && createFillCamera(camera, bounds, size);
  return fillCamera?.zoom > camera.zoom ? fillCamera : camera;
}

/** Sets up an image, a time-lapse or a wallpaper. Reframing leaves the Editor's view as it is. */
export default function RenderScreen() {
  const project = useStillProject();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [chosenSizeId] = useSetting('lastRenderSize');
  const {outputType} = options;
  const sizeId = outputType === 'wallpaper' ? SCREEN_SIZE_ID : chosenSizeId;
  const isScreenSize = sizeId === SCREEN_SIZE_ID && outputType !== 'timeLapse';
  const {width, height} = getOutputSize(outputType, sizeId);
  const framing = useFraming({width, height});
  const {storedCamera, bounds} = framing;

  const request = useMemo(() => {
    const size = {width, height};
    const defaultCamera = isScreenSize
      ? getWallpaperCamera(project.camera, bounds, size)
      : project.camera;
    return {
      outputType,
      project: {...project, camera: storedCamera ?? defaultCamera},
      ...size,
      passes: getPassesByQuality(size)[options.quality],
      isTransparent: outputType === 'image' && options.isTransparent,
      durationSec: options.durationSec,
    };
  }, [
    bounds,
    height,
    isScreenSize,
    options,
    outputType,
    project,
    storedCamera,
    width,
  ]);

  const resetButton = storedCamera && (
    <Button
      isCompact
      label="Reset"
      accessibilityLabel="Reset framing"
      icon={RotateCcw}
      onPress={framing.resetFraming}
    />
  );
  return (
    <Backdrop project={project}>
      <PreviewScreen
        header={<Header title="Render" actions={resetButton} />}
        preview={
          <RenderPreview
            request={request}
            framing={framing}
            isScreenSize={isScreenSize}
          />
        }
        footer={
          <ExportFooter label={START_LABELS[outputType]} request={request} />
        }>
        <RenderControls options={options} onChange={setOptions} />
      </PreviewScreen>
    </Backdrop>
  );
}
