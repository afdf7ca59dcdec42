import '../../support/native/nativeModules';
import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Marker } from 'react-native-maps';
import { DirectionalView } from '../../../src/device/native/DirectionalView';
import { PinMap } from '../../../src/device/native/PinMap';
import { VideoPlayer } from '../../../src/device/native/VideoPlayer';

describe('PinMap', () => {
  const DUBAI = { lat: 25.2, lng: 55.3 };
  const ABU_DHABI = { lat: 24.5, lng: 54.4 };
  const coordinate = { latitude: 24.5, longitude: 54.4 };

  test.each([
    ['press', MapView],
    ['poiClick', MapView],
    ['dragEnd', Marker],
  ])('a %s event moves the pin', (eventName, Component) => {
    const onPin = jest.fn();
    render(<PinMap center={DUBAI} pin={DUBAI} onPin={onPin} label="Map" />);
    fireEvent(screen.getByLabelText('Map'), 'mapReady');

    fireEvent(screen.UNSAFE_getByType(Component), eventName, { nativeEvent: { coordinate } });

    expect(onPin.mock.calls).toEqual([[ABU_DHABI]]);
  });

  test('a center that changes while the map loads is applied once it is ready', () => {
    const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera').mockImplementation();
    render(<PinMap center={DUBAI} label="Map" />);
    screen.rerender(<PinMap center={ABU_DHABI} label="Map" />);

    fireEvent(screen.getByLabelText('Map'), 'mapReady');

    expect(animateCamera.mock.calls).toEqual([[{ center: coordinate }]]);
  });
});

describe('VideoPlayer', () => {
  const uri = 'https://api.example.com/media/1';
  const getVideoView = () => screen.UNSAFE_getByType('RCTVideo');

  test('streams the URL', () => {
    render(<VideoPlayer uri={uri} />);

    expect(getVideoView().props.src).toMatchObject({ uri, isNetwork: true });
  });

  test('reports a playback error', () => {
    const onError = jest.fn();
    render(<VideoPlayer uri={uri} onError={onError} />);

    fireEvent(getVideoView(), 'videoError', { nativeEvent: { error: { code: -11828 } } });

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

test('DirectionalView sets the layout direction', () => {
  render(<DirectionalView direction="rtl" />);

  expect(screen.root).toHaveStyle({ direction: 'rtl' });
});
