import {renderFrameSync} from '../../../lib/engine/frame-render';
import {getDamping} from '../../../lib/project/generator/mutations/damping';
import {PRESETS} from '../../../lib/project/presets';
import {
  buildProjectWithMoveFields,
  mutateWithEachSeed,
} from '../../../test/drivers/mutation';

describe('subtle color mutations', () => {
  const renderPixels = (project) =>
    renderFrameSync(project, {width: 24, height: 24, sampleCount: 8000}).frame
      .pixels;

  /** Returns the fraction of the pixels in which a channel differs by at least 32 of 255. */
  function measureChangedFraction(first, second) {
    const changes = Array.from({length: first.length / 4}, (_, index) =>
      [0, 1, 2].some(
        (channel) =>
          Math.abs(first[4 * index + channel] - second[4 * index + channel]) >=
          32,
      ),
    );
    return changes.filter(Boolean).length / changes.length;
  }

  it.each(['Elliptic Flower', 'Kingfisher', 'Delft', 'Sumi'])(
    'of %s differ from it and from each other',
    (presetName) => {
      const preset = PRESETS.find(({name}) => name === presetName);

      const images = [
        preset,
        ...mutateWithEachSeed(preset, {strength: 0, aspect: 'color'}),
      ].map(renderPixels);

      const changedFractions = images.flatMap((image, index) =>
        images
          .slice(0, index)
          .map((other) => measureChangedFraction(image, other)),
      );
      expect(Math.min(...changedFractions)).toBeGreaterThan(0.1);
    },
  );
});

describe('getDamping', () => {
  it.each([
    [{}, 2 / 3],
    [{'move-1': 0}, 1],
    [{'move-1': 8}, 0.2],
  ])(
    'for the first of three Moves with transitionWeights %j is %d',
    (transitionWeights, expected) => {
      const {moves} = buildProjectWithMoveFields({transitionWeights});

      expect(getDamping(moves[0], moves)).toBeCloseTo(expected);
    },
  );
});
