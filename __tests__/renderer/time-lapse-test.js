import {
  fitVideoSize,
  renderTimeLapse,
} from '../../lib/renderer/render-time-lapse';
import {buildProject} from '../../test/builders/project';
import {
  measureDifference,
  measureSteps,
  recordFrames,
} from '../../test/drivers/clip-frames';
import {renderProject} from '../../test/drivers/render-project';

describe('renderTimeLapse', () => {
  const project = buildProject({background: '#102030'});
  const options = {width: 64, height: 64, passes: 60};
  let frames;

  beforeAll(async () => {
    frames = await recordFrames(renderTimeLapse, project, {
      ...options,
      durationSec: 10,
    });
  });

  it('has 30 frames for each second', () => {
    expect(frames).toHaveLength(300);
  });

  it('starts with only the background', () => {
    expect(new Set(frames[0].pixels)).toEqual(new Set([0x10, 0x20, 0x30, 255]));
  });

  it('ends on the pixels of the still image', async () => {
    const image = await renderProject(project, options);

    expect(measureDifference(frames.at(-1), image)).toBe(0);
  });

  it('repeats no frame of a symmetric image at 322×402', async () => {
    const symmetricFrames = await recordFrames(
      renderTimeLapse,
      buildProject({symmetry: 12}),
      {width: 322, height: 402, passes: 15, durationSec: 10},
    );

    const repeatedFrames = symmetricFrames.filter((frame, index) =>
      Buffer.from(frame.pixels.buffer).equals(
        Buffer.from(symmetricFrames.at(index - 1).pixels.buffer),
      ),
    );

    expect(repeatedFrames.length).toBe(0);
  });

  it('fades in without a flash', () => {
    const totalDifference = measureDifference(frames[0], frames.at(-1));

    expect(Math.max(...measureSteps(frames).slice(1))).toBeLessThan(
      totalDifference / 5,
    );
  });

  it('is recognizable after 2 s', () => {
    const totalDifference = measureDifference(frames[0], frames.at(-1));

    expect(measureDifference(frames[60], frames.at(-1))).toBeLessThan(
      totalDifference,
    );
  });

  it('gains detail in every second', () => {
    const errors = [2, 3, 4, 5, 6, 7, 8, 9].map((timeSec) =>
      measureDifference(frames[30 * timeSec], frames.at(-1)),
    );

    expect(errors).toEqual([...errors].sort((first, second) => second - first));
    expect(errors.at(-1)).toBeGreaterThan(0);
  });
});

describe('fitVideoSize', () => {
  it.each([
    [1080, 1350, 1080, 1350],
    [3840, 2160, 1920, 1080],
    [1170, 2532, 888, 1920],
    [1001, 777, 1002, 778],
    [8192, 16, 1920, 128],
  ])('turns %d×%d into %d×%d', (width, height, videoWidth, videoHeight) => {
    expect(fitVideoSize({width, height})).toEqual({
      width: videoWidth,
      height: videoHeight,
    });
  });
});
