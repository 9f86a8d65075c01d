import { getStringAsync } from 'expo-clipboard';
import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

test('the clipboard gives what was copied, and nothing when pasting is refused', async () => {
  jest
    .mocked(getStringAsync)
    .mockResolvedValueOnce('승인 50,000원')
    .mockRejectedValueOnce(new Error('Refused.'));
  expect(await clipboard.readText()).toBe('승인 50,000원');
  expect(await clipboard.readText()).toBe('');
});
