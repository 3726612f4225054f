import '../../test/fakes/native/mock-device-libraries';

import {screen} from '@testing-library/react-native';
import Share from 'react-native-share';

import {shareSheet} from '../../lib/native/share-sheet';
import ResultScreen from '../../lib/screens/result/ResultScreen';
import {buildProject} from '../../test/builders/project';
import {renderScreen} from '../../test/drivers/render-screen';
import {pressControl} from '../../test/drivers/touch';
import {createScreenServices} from '../../test/fakes/services';

it('shows no error after a dismissed share sheet', async () => {
  Share.open.mockImplementationOnce(({failOnCancel = true}) =>
    failOnCancel
      ? Promise.reject(new Error('User did not share'))
      : Promise.resolve({success: false, dismissedAction: true}),
  );
  const request = {
    outputType: 'image',
    project: buildProject(),
    width: 16,
    height: 16,
    passes: 60,
  };
  await renderScreen(ResultScreen, {
    services: createScreenServices({shareSheet}),
    params: {request},
  });

  await pressControl('Share');

  expect(Share.open).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/didn’t open/)).not.toBeOnTheScreen();
});
