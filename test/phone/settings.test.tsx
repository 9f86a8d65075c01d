import { accountRoutes } from '@chageun/domain/contracts/account';
import { authRoutes } from '@chageun/domain/contracts/auth';
import { logRoutes } from '@chageun/domain/contracts/log';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { logBook } from '../../frontend/src/data/log/accountLog';
import { refuse } from '../memory-api/api';
import { addVehicle } from '../memory-api/garage';
import { renderApp } from './support/render-app';

const press = async (words: string) => fireEvent.press((await screen.findAllByText(words)).at(-1)!);

test('signing out warns of an unsent entry, and clears the phone even when the server is away', async () => {
  const { api, user, stored, pathname } = await renderApp('/settings');
  api.on(logRoutes.putExpense, () => refuse('unavailable'));
  api.on(authRoutes.signOut, () => refuse('unavailable'));
  await screen.findByText('help@example.com');
  const vehicleId = addVehicle(api, user.id).id;
  await act(() =>
    logBook().saveExpense({ vehicleId, date: '2025-10-26', category: 'wash', amountKrw: 10_000 }),
  );

  await press('Sign out');
  await screen.findByText(/1 entry hasn't been sent yet/);
  await press('Sign out');
  await waitFor(() => expect([...stored.keys()]).toEqual([]));
  await waitFor(() => expect(pathname()).toBe('/sign-in'));
});

test('a deletion that fails says so and keeps the session', async () => {
  const { api, stored } = await renderApp('/delete-account');
  const remove = jest.fn(() => refuse('unavailable'));
  api.on(accountRoutes.remove, remove);
  await press('Erase my posts and comments too');
  await press('Delete my account');
  await press('Delete for good');
  await screen.findByText(/busy or unavailable/);
  expect(remove).toHaveBeenCalledWith(
    expect.objectContaining({ query: { erasePosts: true } }),
    expect.anything(),
  );
  expect(stored.has('token')).toBe(true);
});
