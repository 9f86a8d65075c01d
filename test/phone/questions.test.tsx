import { randomUUID } from 'node:crypto';
import { questionRoutes } from '@chageun/domain/contracts/questions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addQuestion } from '../memory-api/advice';
import { refuse } from '../memory-api/api';
import { addVehicle } from '../memory-api/garage';
import { renderApp } from './support/render-app';

const TOKEN = 'ExponentPushToken[sample]';
const id = randomUUID();
const withQuestion = (api, user) => addQuestion(api, addVehicle(api, user.id), { id, body: 'It squeals' });
const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

function phonePush(permission, tapped?) {
  return {
    permission: async () => permission,
    askPermission: jest.fn(async () => void (permission = 'granted')),
    token: async () => TOKEN,
    listen({ opened }) {
      if (tapped) opened(tapped);
      return () => undefined;
    },
  };
}

test('a double tap sends one question, and only then is permission for push asked', async () => {
  const push = phonePush('unasked');
  const { api, pathname } = await renderApp('/ask', {
    device: { push },
    arrange: (api, user) => addVehicle(api, user.id),
  });
  await press('Brakes', 'radio');
  fireEvent.changeText(screen.getByLabelText('Symptoms'), 'The pedal sinks');
  await screen.findByText('Pull over safely now');
  expect(push.askPermission).not.toHaveBeenCalled();

  const send = screen.getByText('Send question');
  fireEvent.press(send);
  fireEvent.press(send);
  await waitFor(() => expect(api.table('devices').has(TOKEN)).toBe(true));
  expect([...api.table('questions').keys()].map((asked) => `/questions/${asked}`)).toEqual([pathname()]);
});

test('a push that started the app opens its thread, where an answer shows within three seconds', async () => {
  const push = phonePush('granted', { notificationId: randomUUID(), link: `/questions/${id}` });
  const { api } = await renderApp('/', { device: { push }, arrange: withQuestion });
  await screen.findByLabelText('Add more detail');

  api.table('questions').get(id).status = 'answered';
  await screen.findByText('Answered', {}, { timeout: 3_000 });
});

test('a notification opens its thread, and a follow-up that fails is kept', async () => {
  const { api } = await renderApp('/advice', {
    arrange(api, user) {
      const { createdAt } = withQuestion(api, user);
      api.table('notifications').set(id, {
        id,
        kind: 'answers',
        title: 'Advice',
        body: 'An answer',
        link: `/questions/${id}`,
        read: false,
        createdAt,
      });
      api.on(questionRoutes.reply, () => refuse('unavailable'));
    },
  });
  fireEvent.press(await screen.findByLabelText('Notifications, 1 unread'));
  fireEvent.press(await screen.findByText('An answer'));
  fireEvent.changeText(await screen.findByLabelText('Add more detail'), 'Now there is smoke');
  await screen.findByText("Don't wait for an answer: pull over safely");
  fireEvent.press(screen.getByLabelText('Send'));
  await screen.findByText(/busy or unavailable/);
  expect(screen.getByLabelText('Add more detail').props.value).toBe('Now there is smoke');
  expect(api.table('notifications').get(id).read).toBe(true);
});

test('an engineer answers on a phone', async () => {
  const { api } = await renderApp('/staff-questions', { user: { role: 'engineer' }, arrange: withQuestion });
  fireEvent.press(await screen.findByText('It squeals'));
  fireEvent.press(await screen.findByText('Urgency and cause'));
  fireEvent.press(await screen.findByText('Check this week'));
  await press('Done');
  fireEvent.changeText(await screen.findByLabelText('Answer'), 'Have the pads checked');
  fireEvent.press(screen.getByLabelText('Send'));
  await screen.findByText('Answered');
  expect(api.table('questions').get(id).messages).toMatchObject([
    { body: 'Have the pads checked', urgency: 'this_week' },
  ]);
});
