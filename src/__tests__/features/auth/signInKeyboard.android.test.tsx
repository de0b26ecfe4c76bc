import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, ScrollView} from 'react-native';
import {renderApp} from '../../support/renderApp';

it('scrolls to the form once the keyboard has shrunk the view', async () => {
  await renderApp({isSignedIn: false});
  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: {screenY: 300},
    }),
  );
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout');

  expect(scrollTo).toHaveBeenCalledTimes(1);
});
