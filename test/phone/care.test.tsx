import { randomUUID } from 'node:crypto';
import { maintenanceRoutes, type ServiceItem } from '@chageun/domain/contracts/maintenance';
import { vehicleRoutes } from '@chageun/domain/contracts/vehicles';
import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { Device } from '../../frontend/src/device';
import { refuse } from '../memory-api/api';
import { addVehicle } from '../memory-api/garage';
import { renderApp } from './support/render-app';

const OIL: ServiceItem = {
  id: randomUUID(),
  model: 'avante-cn7',
  key: 'engine-oil',
  name: '엔진오일',
  nameEn: 'Engine oil',
  intervalKm: 10_000,
  intervalMonths: 12,
  priceLowKrw: 60_000,
  priceHighKrw: 80_000,
  guideText: '필터도 함께 바꿔요.',
  guideTextEn: null,
  fuelTypes: [],
  aliases: [],
};

function renderCar(rest: string, device?: Partial<Device>) {
  const id = randomUUID();
  return renderApp(`/cars/${id}${rest}`, {
    device,
    arrange(api, user) {
      addVehicle(api, user.id, { id, startOdometerKm: 20_000 });
      api.table('service-items').set(OIL.id, OIL);
      for (const millions of [15, 16, 17, 18, 20])
        api.table('sales').set(String(millions), { km: 60_000, priceKrw: millions * 1e6 });
    },
  });
}

const press = async (words: string) => fireEventAsync.press(await screen.findByText(words));

test('the Value tab prices the car and plots its sales', async () => {
  await renderCar('?tab=value');
  await screen.findByText('₩17,680,000');
  const plot = screen.getByLabelText(/Sale prices against mileage/);
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 330 } } });
  expect(plot.findAll(({ type }) => String(type) === 'RNSVGCircle')).toHaveLength(5 + 1);
});

test('a last service that fails to save is kept, and then resets the item', async () => {
  const { api } = await renderCar('?tab=maintenance');
  await press('Engine oil');
  await screen.findByText(OIL.guideText);
  await press('Add when it was last done');
  await press('1 month ago');
  const odometer = screen.getByLabelText('Odometer (optional)');
  fireEvent.changeText(odometer, '15000');

  api.on(maintenanceRoutes.mark, () => refuse('unavailable'));
  await press('Save');
  await screen.findByText(/busy or unavailable/);
  expect(odometer.props).toMatchObject({ value: '15,000', inputMode: 'numeric' });

  api.on(maintenanceRoutes.mark, ({ params: { key }, body }) => ({ key, ...body }));
  await press('Save');
  await screen.findByText('In 5,000 km');
});

test('the Sell tab hands its summary to the phone, and says when sharing or undoing a sale fails', async () => {
  const offer = () => jest.fn().mockResolvedValue('offered');
  const sharing = {
    shareFile: offer(),
    shareText: offer(),
    sharePicture: offer(),
    sharePdf: jest.fn().mockRejectedValue(new Error('No space')),
  };
  const { api } = await renderCar('?tab=sell', { sharing });
  await press('PDF');
  await screen.findByText(/Couldn't share that/);
  await press('Share image');
  await waitFor(() =>
    expect(sharing.sharePicture.mock.lastCall?.[0].name).toBe('Avante CN7 sale summary.png'),
  );

  await press('Mark as sold');
  await screen.findByText('This car is sold');
  api.on(vehicleRoutes.update, () => refuse('duplicate_plate'));
  await press('Undo the sale');
  await screen.findByText(/already/);
});
