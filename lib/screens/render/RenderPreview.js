import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';

import {Text} from '../../components';
import {Chip, fitSize, FramingPreview} from '../../components/output';
import {useLayoutSize} from '../../hooks';
import {createFillCamera, createFitCamera} from '../../project/framing';
import {sizes, spacing} from '../../theme';
import ClockGuide from './ClockGuide';

const TOOLBAR_EXTENT = sizes.touchTarget + spacing.sm;

const FRAMING_OPTIONS = [
  {
    label: 'Fit',
    createCamera: (camera, bounds, size) =>
      createFitCamera(camera, [bounds], size),
  },
  {label: 'Fill', createCamera: createFillCamera},
];

const styles = StyleSheet.create({
  area: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  // Absolute, so that its size cannot feed back into the area that it is fitted to.
  content: {position: 'absolute', gap: spacing.sm},
  hint: {flex: 1},
});

/** Puts the toolbar beside or below the image, whichever leaves the larger image. */
function getLayout(imageSize, {width, height}) {
  const beside = fitSize(imageSize, {
    width: width - 2 * TOOLBAR_EXTENT,
    height,
  });
  const above = fitSize(imageSize, {width, height: height - TOOLBAR_EXTENT});
  return beside.width > above.width
    ? {
        content: {
          flexDirection: 'row',
          width: Math.min(width, beside.width + 4 * TOOLBAR_EXTENT),
          height: beside.height,
          paddingLeft: TOOLBAR_EXTENT,
        },
        toolbar: {justifyContent: 'flex-end', gap: spacing.sm},
        hasHint: false,
      }
    : {
        content: {
          width: above.width,
          height: Math.max(above.height + TOOLBAR_EXTENT, height / 2),
        },
        toolbar: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
        hasHint: true,
      };
}

/** The crop of `request` and the tools that frame it. `framing` is the result of `useFraming`. */
export default function RenderPreview({request, framing, isScreenSize}) {
  const {project, isTransparent} = request;
  const {bounds, storeCamera} = framing;
  const [areaSize, handleLayout] = useLayoutSize();
  const [isClockShown, setIsClockShown] = useState(true);
  const layout = areaSize && getLayout(request, areaSize);

  function renderFramingOption({label, createCamera}) {
    const camera = bounds && createCamera(project.camera, bounds, request);
    return (
      <Chip
        key={label}
        isRound
        role="radio"
        label={label}
        isChecked={shallowEqual(camera, project.camera)}
        disabledReason={!camera && 'There is no picture to frame yet.'}
        onPress={() => storeCamera(camera)}
      />
    );
  }

  return (
    <View onLayout={handleLayout} style={styles.area}>
      {layout && (
        <View style={[styles.content, layout.content]}>
          <FramingPreview
            project={project}
            size={request}
            bounds={bounds}
            isTransparent={isTransparent}
            onCameraChange={storeCamera}>
            {isScreenSize && isClockShown && (
              <ClockGuide background={project.background} />
            )}
          </FramingPreview>
          <View style={layout.toolbar}>
            {layout.hasHint && (
              <Text variant="caption" color="secondary" style={styles.hint}>
                Drag or pinch to reframe
              </Text>
            )}
            {isScreenSize && (
              <Chip
                isRound
                role="switch"
                label="Clock guide"
                icon={Clock}
                isChecked={isClockShown}
                onPress={() => setIsClockShown(!isClockShown)}
              />
            )}
            <View role="radiogroup" aria-label="Framing" style={layout.toolbar}>
              {FRAMING_OPTIONS.map(renderFramingOption)}
            </View>
          </View>
        </View>
      )}
    </View>
  );
}
