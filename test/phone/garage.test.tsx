import { lookupReportRoutes } from '@chageun/domain/contracts/lookup-reports';
import { vehicleRoutes } from '@chageun/domain/contracts/vehicles';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { refuse } from '../memory-api/api';
import { openSession } from '../memory-api/auth';
import { addPost, writingBy } from '../memory-api/community';
import { addVehicle } from '../memory-api/garage';
import { renderApp } from './support/render-app';

const tap = async (text: string) => fireEvent.press(await screen.findByText(text));
const tapLabel = async (label: string | RegExp) => fireEvent.press(await screen.findByLabelText(label));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test('a car is added by its plate, which is never rewritten while Hangul is composed', async () => {
  const { api, pathname } = await renderApp('/garage');
  await tap('Add car');
  await type('Plate number', '123 ㄱ');
  expect(screen.getByLabelText('Plate number').props.value).toBe('123 ㄱ');
  await type('Plate number', '123 가-4567');
  await tap('Look up');
  await type('Odometer', '42000');
  expect(screen.getByLabelText('Odometer').props).toMatchObject({ value: '42,000', inputMode: 'numeric' });
  await tap('Add this car');
  await screen.findByText('42,000 km');
  expect(pathname()).toBe('/garage');
  expect([...api.table('vehicles').values()]).toMatchObject([{ plate: '123가4567', specSource: 'lookup' }]);
});

test('a garage that fails to load offers Retry and does not look empty', async () => {
  await renderApp('/garage', { arrange: (api) => api.on(vehicleRoutes.list, () => refuse('internal')) });
  await screen.findByText('Retry');
  expect(screen.queryByText('Add car')).toBeNull();
});

test('making a car electric drops its engine size', async () => {
  const { api } = await renderApp('/garage', {
    arrange: (api, user) => addVehicle(api, user.id, { displacementCc: 1598 }),
  });
  const [id] = api.table('vehicles').keys();
  act(() => router.push(`/cars/${id}`));
  await screen.findByText('1,598 cc');
  await tap('Edit car');
  await tap('Electric');
  await type('Battery', '64,8');
  await tap('Save');
  await screen.findByText('64.8 kWh');
  expect(screen.queryByText('1,598 cc')).toBeNull();
});

test('a report leads on to manual entry with the plate and model filled in', async () => {
  const { api } = await renderApp(`/reports/new?plate=${encodeURIComponent('99가9999')}`);
  await tap('Choose a model');
  await tap('Avante CN7');
  await tap('Send report');
  await screen.findByDisplayValue('99가9999');
  expect(screen.getByText('Hyundai Avante CN7')).toBeOnTheScreen();
  const [id] = api.table('lookupReports').keys();
  act(() => router.push(`/reports/${id}`));
  await screen.findByText("An engineer will check it, and we'll tell you the result.");
});

test('an engineer rejects a report, and must say why', async () => {
  const { api } = await renderApp('/staff-reports', {
    user: { role: 'engineer' },
    arrange: (api) =>
      api.handle({
        ...lookupReportRoutes.create,
        token: openSession(api).token,
        body: { plate: '123가4567', correctModel: 'Lotus Elise' },
      }),
  });
  await tap('Lotus Elise');
  await tap('Reject');
  const reject = await screen.findByRole('button', { name: 'Reject this report' });
  fireEvent.press(reject);
  await screen.findByText('Please fill this in.');
  await type('Reason, shown to the owner', 'The record is right');
  fireEvent.press(reject);
  await screen.findByText('No reports are waiting.');
  expect([...api.table('lookupReports').values()]).toMatchObject([{ status: 'rejected' }]);
});

test("a post is written and edited, and a first comment waits for the rules under a deleted user's post", async () => {
  const { api } = await renderApp('/community', {
    arrange: (api) => addPost(api, writingBy(null, 'They judder'), 'Wipers'),
  });
  await tap('Deleted user');
  await type('Write a comment', 'Clean the glass');
  await tapLabel('Send');
  await screen.findByText('Be kind');
  expect(api.table('comments').size).toBe(0);
  await tap('Agree and continue');
  await screen.findByText('1 comment');

  await tapLabel('Back');
  const write = await screen.findByLabelText('Write a post');
  await act(async () => fireEvent.press(write));
  await type('Title', 'Tyres');
  await type('Your question or tip', 'Which ones?');
  await tap('Post');
  await tapLabel('Post options');
  await tap('Edit');
  await type('Title', 'Winter tyres');
  await tap('Save');
  await screen.findByText('Winter tyres');
});

test('a blocked member is unblocked', async () => {
  await renderApp('/blocked-users', {
    arrange: (api, { id }) => api.table('blocked').set(id, { id, displayName: 'Loud' }),
  });
  await tap('Unblock');
  await waitFor(() => expect(screen.queryByText('Loud')).toBeNull());
});

test('an engineer reads why a post was reported and removes it', async () => {
  const writing = writingBy(null, 'Cheap cars');
  const reported = {
    ...writing,
    kind: 'post',
    title: 'Sale',
    images: [],
    flaggedAt: writing.createdAt,
    reasons: ['spam', 'A scam'],
  };
  await renderApp('/staff-moderation', {
    user: { role: 'engineer' },
    arrange: (api) => api.table('cases').set(reported.id, reported),
  });
  await screen.findByText('Spam or advertising');
  expect(screen.getByText('A scam')).toBeOnTheScreen();
  await tap('Remove');
  await screen.findByText('Nothing has been reported.');
});
