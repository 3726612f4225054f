import {NumberField} from '../../lib/components';
import {LIMITS} from '../../lib/project/limits';
import {renderScreen} from '../../test/drivers/render-screen';
import {pressControl} from '../../test/drivers/touch';

it.each([
  [0.85, 1, 0.425],
  [0.85, 0.01, 0.84],
  [5, 1, 4],
])(
  'decreases a logarithmic value of %p at the step size %p to %p',
  async (value, stepSize, expectedValue) => {
    const onChange = jest.fn();
    await renderScreen(
      () => (
        <NumberField
          isLogarithmic
          label="Zoom"
          value={value}
          range={LIMITS.zoom}
          onChange={onChange}
        />
      ),
      {settings: {stepSize}},
    );

    await pressControl('Decrease Zoom');

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  },
);
