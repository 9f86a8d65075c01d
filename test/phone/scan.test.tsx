import { heldAgainst } from '@chageun/domain/rules/quote-flag';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Device } from '../../frontend/src/device';
import { camera } from '../../frontend/src/device/camera';
import type { MemoryApi } from '../memory-api/api';
import { addVehicle } from '../memory-api/garage';
import { addQuote } from '../memory-api/quotes';
import { renderApp } from './support/render-app';

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const rowsOf = (api: MemoryApi, table: string) => [...api.table(table).values()];

function openWithCar(path: string, pick: Device['camera']['pick'] = async () => ['file:///receipt.jpg']) {
  const keptPhotos = {
    keep: jest.fn().mockResolvedValue('file:///kept.jpg'),
    find: jest.fn(),
    remove: jest.fn(),
    removeAll: jest.fn(),
  };
  const shrink = async (uri: string) => ({ uri, width: 600, height: 900 });
  return renderApp(path, {
    arrange: (api, user) => addVehicle(api, user.id),
    device: { keptPhotos, camera: { ...camera, pick, shrink } },
  });
}

test('a scanned receipt is reviewed over its photo and saved with it', async () => {
  const { api } = await openWithCar('/scan');
  await press('Take a photo');
  await screen.findByText(/^Litres: hard to read/);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('71,000');
  fireEvent(screen.getByTestId('receipt-close-up'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 170 } },
  });
  expect(screen.getByTestId('receipt-marker')).toBeOnTheScreen();
  await press('Open the receipt full screen');
  await press('Rotate');
  await press('Close');
  await press('Save');
  await waitFor(() =>
    expect(rowsOf(api, 'expenses')).toMatchObject([
      { amountKrw: 71_000, ocrConfidence: 0.45, receiptImageUrl: expect.any(String) },
    ]),
  );
});

test('a refused camera offers Settings, and manual entry still works', async () => {
  const { api } = await openWithCar('/scan', async () => 'refused');
  await press('Take a photo');
  await screen.findByRole('button', { name: 'Open Settings' });
  await press('Enter by hand');
  await type('Amount', '10000');
  await type('Litres', 'a slip that the next category hides');
  fireEvent.press(screen.getByRole('radio', { name: 'Wash' }));
  await press('Save');
  await waitFor(() =>
    expect(rowsOf(api, 'expenses')).toMatchObject([{ category: 'wash', amountKrw: 10_000, quantity: null }]),
  );
});

test('a lower odometer reading is saved only once confirmed', async () => {
  const { api } = await openWithCar('/odometer-reading');
  await type('Odometer', '41000');
  await press('Save');
  await screen.findByText('Lower than the reading before');
  expect(rowsOf(api, 'odometer')).toEqual([]);
  await press('Save anyway');
  await waitFor(() => expect(rowsOf(api, 'odometer')).toMatchObject([{ km: 41_000 }]));
});

test('a typed quote is sent and shown as pending', async () => {
  await openWithCar('/quotes/new');
  await type('Item 1', 'Rattle under the floor');
  await type('Price', '90000');
  await press('Ask for a review');
  await screen.findByText('Pending');
  expect(screen.getByText('No standard price for this job')).toBeOnTheScreen();
});

test('an engineer must judge a line that has no standard price', async () => {
  const lines = [heldAgainst({ item: 'Rattle', priceKrw: 90_000, quantity: 1 }, null, true)];
  const { api } = await renderApp('/staff-quotes', {
    user: { role: 'engineer' },
    arrange: (memory, user) => addQuote(memory, addVehicle(memory, user.id), { lines }),
  });
  await press(/Rattle/);
  expect(await screen.findByRole('button', { name: '1 line needs a verdict' })).toBeDisabled();
  fireEvent.press(screen.getByRole('radio', { name: 'High' }));
  await press('Send review');
  await screen.findByText('No quotes are waiting.');
  expect(rowsOf(api, 'quotes')).toMatchObject([{ status: 'reviewed', lines: [{ verdict: 'high' }] }]);
});
