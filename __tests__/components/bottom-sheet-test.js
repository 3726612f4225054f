import {renderHook} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

// The whole sheet does not render under Jest, so this tests the file that patches/ changes.
const {useAnimatedLayout} = jest.requireActual(
  '@gorhom/bottom-sheet/src/hooks/useAnimatedLayout',
);

it('a sheet removes its window listener when it unmounts', async () => {
  // The library passes Reanimated a dependency list, which Reanimated warns about.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const remove = jest.fn();
  jest.spyOn(Dimensions, 'addEventListener').mockReturnValue({remove});
  const {unmount} = await renderHook(() => useAnimatedLayout(undefined, 0, 0));

  await unmount();

  expect(remove).toHaveBeenCalledTimes(1);
});
