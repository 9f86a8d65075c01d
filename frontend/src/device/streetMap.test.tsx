import type { Shop } from '@chageun/domain/contracts/shops';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { streetMap } from './streetMap';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasAndroidMapKey: true } } }));

const SHOPS = [
  { id: 'near', name: 'Near', lat: 37.5, lng: 127.03 },
  { id: 'far', name: 'Far', lat: 37.58, lng: 126.9 },
] as Shop[];

test('the map frames the owner and every shop, and a pin chooses its shop', () => {
  if (!streetMap) throw new Error('A build with a key has a map.');
  const origin = { lat: 37.49, lng: 127.04 };
  const onChoose = jest.fn();
  render(
    <streetMap.View shops={SHOPS} origin={origin} chosenId="near" onChoose={onChoose} drawPin={() => null} />,
  );

  const region = screen.root.props.initialRegion;
  for (const { lat, lng } of [origin, ...SHOPS]) {
    expect(Math.abs(lat - region.latitude)).toBeLessThan(region.latitudeDelta / 2);
    expect(Math.abs(lng - region.longitude)).toBeLessThan(region.longitudeDelta / 2);
  }
  fireEvent.press(screen.getByLabelText('Far'));
  expect(onChoose).toHaveBeenCalledWith('far');
});

test('a build with no Google key has a map on iOS alone', () => {
  const onIos = Platform.OS === 'ios';
  jest
    .resetModules()
    .doMock('expo-constants', () => ({ expoConfig: { extra: { hasAndroidMapKey: false } } }));
  expect(require('./streetMap').streetMap !== null).toBe(onIos);
});
