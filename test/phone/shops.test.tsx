import { randomUUID } from 'node:crypto';
import type { Booking } from '@chageun/domain/contracts/bookings';
import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { location } from '../../frontend/src/device/location';
import { planLocator } from '../../frontend/src/utils/locator';
import { addVehicle } from '../memory-api/garage';
import { addBooking, SAMPLE_SHOP } from '../memory-api/shops';
import { renderApp } from './support/render-app';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

function phoneAnswers(
  granted: boolean,
  fix: Promise<unknown> = Promise.resolve({ coords: { latitude: 37.497942, longitude: 127.027621 } }),
) {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted });
  jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(fix);
}

const press = async (words: string) => fireEventAsync.press(await screen.findByText(words));

test('iOS shows the street map, and Android with no map key the locator', async () => {
  phoneAnswers(true);
  await renderApp('/shops');
  await screen.findByText('0.9 km');
  const locator = screen.queryByLabelText('Shops by direction and distance');
  expect(locator !== null).toBe(Platform.OS === 'android');
  if (locator) fireEvent(locator, 'layout', { nativeEvent: { layout: { width: 366, height: 250 } } });
  expect(screen.getByLabelText(locator ? 'Pin 1: 한결모터스' : '한결모터스')).toBeTruthy();
});

test('a refusal leads to a district, then to the shop and its dialler', async () => {
  phoneAnswers(false);
  await renderApp('/shops');
  await press('Gangnam-gu, Seoul');
  await press('한결모터스');
  await fireEventAsync.press(await screen.findByLabelText('Call'));
  expect(Linking.openURL).toHaveBeenCalledWith('tel:0200000101');
});

test('an owner requests a visit', async () => {
  const { api } = await renderApp(`/bookings/new?shopId=${SAMPLE_SHOP.id}&services=brakes`, {
    arrange: (memory, user) => void addVehicle(memory, user.id),
  });
  await press('17:00');
  await press('Request booking');
  await screen.findByText('Waiting for the shop');
  expect([...api.table<Booking>('bookings').values()]).toMatchObject([{ services: ['브레이크'] }]);
});

test('past bookings lead to the offer of a log entry', async () => {
  await renderApp('/bookings', {
    arrange: (api, user) =>
      void addBooking(api, addVehicle(api, user.id), { status: 'completed', endedBy: 'shop' }),
  });
  await screen.findByText(/No visits coming up/);
  await press('Past');
  await press('한결모터스');
  expect(await screen.findByText('Add to log')).toBeTruthy();
});

test('a shop declines with a reason', async () => {
  const id = randomUUID();
  await renderApp(`/bookings/${id}`, {
    user: { role: 'shop' },
    arrange: (api) => void addBooking(api, addVehicle(api, randomUUID()), { id }),
  });
  await press('Decline');
  await press("We don't have the parts");
  await fireEventAsync.press(screen.getAllByText('Decline').at(-1));
  expect(await screen.findByText("Reason: We don't have the parts")).toBeTruthy();
});

test('a position is rounded, and one that never comes is given up on', async () => {
  phoneAnswers(true);
  expect(await location.find()).toEqual({ lat: 37.498, lng: 127.028 });
  jest.useFakeTimers();
  phoneAnswers(true, new Promise(() => undefined));
  const finding = location.find();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await finding).toBe('lost');
});

test('the locator draws true bearings and distances', () => {
  const [centre, north, east] = [
    { lat: 37.5, lng: 127 },
    { lat: 37.518, lng: 127 },
    { lat: 37.5, lng: 127.01134 },
  ];
  const { pointOf, rings } = planLocator(centre, [north, east], { width: 360, height: 260, margin: 30 });
  expect(pointOf(north)).toEqual({ x: 0, y: expect.closeTo(-100) });
  expect(pointOf(east)).toEqual({ x: expect.closeTo(50, 0), y: expect.closeTo(0, 0) });
  expect(pointOf({ lat: 37.6, lng: 127 })).toBeNull();
  expect(rings[0]).toEqual({ km: 1, radius: expect.closeTo(50, 0) });
});
