import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from './support/render-app';

test('a code filled in by the phone signs in with no further tap, after a wrong one is explained', async () => {
  const { api, stored, pathname } = await renderApp('/', { user: null });
  fireEvent.changeText(await screen.findByLabelText('Mobile number or e-mail'), '010.1234.5678');
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));

  const field = await screen.findByLabelText('Code');
  expect(field.props.autoComplete).toBe('one-time-code');
  fireEvent.changeText(field, '000000');
  await screen.findByText("That code isn't right. Please check it.");
  expect(stored.has('token')).toBe(false);

  fireEvent.changeText(field, api.table('codes').get('+821012345678'));
  await waitFor(() => expect(pathname()).toBe('/welcome'));
  expect(api.table('sessions').has(stored.get('token'))).toBe(true);
});
