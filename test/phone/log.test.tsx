import { randomUUID } from 'node:crypto';
import { expenseSchema, logRoutes } from '@chageun/domain/contracts/log';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { logBook, syncLog, useLogSnapshot } from '../../frontend/src/data/log/accountLog';
import { startSession } from '../../frontend/src/data/session';
import { today } from '../../frontend/src/utils/dates';
import { refuse } from '../memory-api/api';
import { openSession } from '../memory-api/auth';
import { addVehicle } from '../memory-api/garage';
import { renderApp } from './support/render-app';

const vehicleId = randomUUID();
const wash = () => ({ vehicleId, date: today(), category: 'wash' as const, amountKrw: 7_000 });

function arrange(api, user) {
  addVehicle(api, user.id, { id: vehicleId, startOdometerKm: 10_000, startOdometerDate: '2020-01-01' });
  for (const fields of [
    { category: 'fuel', amountKrw: 50_000, odometerKm: 10_000, quantity: 30, merchant: 'Corner Fuel' },
    { category: 'fuel', amountKrw: 40_000, odometerKm: 10_300, quantity: 25, merchant: 'Corner Fuel' },
    { category: 'wash', amountKrw: 10_000 },
  ]) {
    const at = new Date(1e12 + api.table('expenses').size).toISOString();
    const record = {
      id: randomUUID(),
      vehicleId,
      date: today(),
      merchant: null,
      note: null,
      createdAt: at,
      editedAt: at,
    };
    api.table('expenses').set(record.id, expenseSchema.parse({ ...record, ...fields }));
  }
}

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

test('the Log sums a month, shares its CSV and opens a category', async () => {
  const shareFile = jest.fn(async () => 'offered');
  await renderApp(`/cars/${vehicleId}?tab=log`, { arrange, device: { sharing: { shareFile } } });
  expect(await screen.findByTestId('period-total')).toHaveTextContent('₩100,000');
  await press('Export as CSV');
  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ mimeType: 'text/csv', text: expect.stringContaining(',Wash,10000,') }),
    ),
  );
  await press('Fuel, ₩90,000, 90%');
  expect(await screen.findByText('2 visits')).toBeOnTheScreen();
});

test('running costs give each fill its figure', async () => {
  await renderApp(`/spending/driving?vehicleId=${vehicleId}`, { arrange });
  expect(await screen.findByText('12.00 km/L')).toBeOnTheScreen();
});

test('a log that was never fetched shows the failure, not a total of nothing', async () => {
  await renderApp('/spending', {
    arrange: (api, user) => {
      arrange(api, user);
      api.on(logRoutes.listExpenses, () => refuse('unavailable'));
    },
  });
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByTestId('period-total')).toBeNull();
});

test('a refused entry counts until it is discarded', async () => {
  const { api } = await renderApp('/spending', { arrange });
  await screen.findByTestId('period-total');
  api.on(logRoutes.putExpense, () => refuse('log_full'));
  await act(() => logBook().saveExpense(wash()).then(syncLog));
  expect(screen.getByTestId('period-total')).toHaveTextContent('₩107,000');
  await press("1 entry couldn't be synced");
  await screen.findByText(/limit of 50,000 entries/);
  await press('Discard');
  await screen.findByText('Discard this change?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1)!);
  expect(await screen.findByText('Nothing needs your attention.')).toBeOnTheScreen();
});

test('after a 401 the queue waits for its own account, unseen by the next', async () => {
  const { api, user } = await renderApp('/spending', { arrange });
  await screen.findByTestId('period-total');
  const signIn = (details) => {
    const session = openSession(api, details);
    return act(() => startSession(session.token, session.user).then(syncLog));
  };
  api.table('sessions').clear();
  await act(() => logBook().saveExpense(wash()).then(syncLog));

  await signIn({});
  expect(useLogSnapshot.getState()).toMatchObject({ complete: true, cars: new Map(), unsent: new Map() });
  expect(api.table('expenses').size).toBe(3);
  await signIn(user);
  expect(api.table('expenses').size).toBe(4);
});
