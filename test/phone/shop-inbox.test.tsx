import { enquiryRoutes } from '@chageun/domain/contracts/enquiries';
import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { refuse } from '../memory-api/api';
import { addVehicle } from '../memory-api/garage';
import { addBooking, SAMPLE_SHOP } from '../memory-api/shops';
import { renderApp } from './support/render-app';

const press = async (words: string) => fireEventAsync.press(await screen.findByText(words));

test('an owner with no car enquires, and a follow-up that fails keeps its words', async () => {
  const { api } = await renderApp(`/enquiries/new?shopId=${SAMPLE_SHOP.id}`);
  await press('Send enquiry');
  screen.getByText('Please fill this in.');
  fireEvent.changeText(screen.getByLabelText('Your message'), 'Are you open on Saturday?');
  await press('Send enquiry');

  const field = await screen.findByLabelText('Write a message');
  api.on(enquiryRoutes.reply, () => refuse('unavailable'));
  fireEvent.changeText(field, 'And Sunday?');
  await fireEventAsync.press(screen.getByLabelText('Send'));
  await screen.findByText(/busy or unavailable/);
  expect(field.props.value).toBe('And Sunday?');

  await fireEventAsync.press(screen.getByLabelText('Back'));
  await screen.findByText('Sent');
});

test('a shop confirms a request from its inbox and closes today', async () => {
  await renderApp('/shop-requests', {
    user: { role: 'shop', shopId: SAMPLE_SHOP.id },
    arrange: (api, user) => addBooking(api, addVehicle(api, user.id)),
  });
  await press('Avante CN7');
  await fireEventAsync.press(await screen.findByRole('button', { name: /^Confirm/ }));
  await fireEventAsync.press(screen.getByLabelText('Back'));
  await press('See the schedule');
  await press('Close this date');
  await screen.findByText('You have closed this date.');
});
