import { init } from '@sentry/react-native';
import { startSentry } from './sentry';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

test('a crash report leaves out the person and the address that they were on', () => {
  startSentry('https://key@sentry.example/1');
  const [options] = jest.mocked(init).mock.lastCall ?? [];
  const crash = {
    type: undefined,
    message: 'Crash',
    user: { id: 'owner' },
    request: { url: '/shops?lat=37.5' },
  };
  expect(options?.beforeSend?.(crash, {})).toEqual({ message: 'Crash' });
});
