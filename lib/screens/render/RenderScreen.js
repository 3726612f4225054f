import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useState} from 'react';
import {useSelector} from 'react-redux';

import {Button, Header, PreviewScreen} from '../../components';
import {ExportFooter} from '../../components/output';
import {useRenderSpeed, useSetting} from '../../hooks';
import {TIME_LAPSE_DURATION_RANGE} from '../../renderer/render-time-lapse';
import {selectProject} from '../../store/editor';
import CropPreview from './CropPreview';
import {getOutputSize, getPassesByQuality} from './render-sizes';
import RenderControls from './RenderControls';

const DEFAULT_OPTIONS = {
  outputType: 'image',
  quality: 'good',
  isTransparent: false,
  durationSec: TIME_LAPSE_DURATION_RANGE.min,
};

/** A wallpaper has fewer controls, which leaves more height for its tall preview. */
const RESERVED_HEIGHTS = {image: 530, timeLapse: 530, wallpaper: 350};

const START_LABELS = {
  image: 'Render image',
  timeLapse: 'Render time-lapse',
  wallpaper: 'Render wallpaper',
};

/** @returns {import('../../exporter/output-plan').RenderRequest} */
function createRequest(project, options, sizeId) {
  const {outputType, quality, durationSec} = options;
  const size = getOutputSize(outputType, sizeId);
  return {
    outputType,
    project,
    ...size,
    passes: getPassesByQuality(size)[quality],
    isTransparent: outputType === 'image' && options.isTransparent,
    durationSec,
  };
}

/** Sets up an image, a time-lapse or a wallpaper. Reframing applies to the export alone. */
export default function RenderScreen() {
  const project = useSelector(selectProject);
  const [sizeId] = useSetting('lastRenderSize');
  const renderSpeed = useRenderSpeed(project, {isEveryCopyPlotted: false});
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [camera, setCamera] = useState(null);
  const request = createRequest(
    camera ? {...project, camera} : project,
    options,
    sizeId,
  );

  const resetButton = camera && (
    <Button
      isCompact
      label="Reset"
      accessibilityLabel="Reset framing"
      icon={RotateCcw}
      onPress={() => setCamera(null)}
    />
  );
  return (
    <PreviewScreen
      reservedHeight={RESERVED_HEIGHTS[options.outputType]}
      header={<Header title="Render" actions={resetButton} />}
      preview={<CropPreview request={request} onCameraChange={setCamera} />}
      footer={
        <ExportFooter
          label={START_LABELS[options.outputType]}
          request={request}
          renderSpeed={renderSpeed}
        />
      }>
      <RenderControls options={options} onChange={setOptions} />
    </PreviewScreen>
  );
}
