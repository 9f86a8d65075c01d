import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share, type View } from 'react-native';
import { sharing } from './sharing';

const mockFiles = new Map<string, Buffer>();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((folder: string, name: string) => {
    const uri = `${folder}/${name}`;
    return {
      uri,
      create({ overwrite = false }) {
        if (mockFiles.has(uri) && !overwrite) throw new Error('The file exists.');
      },
      write: (content: string, { encoding }: { encoding: BufferEncoding }) =>
        mockFiles.set(uri, Buffer.from(content, encoding)),
    };
  }),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ base64: btoa('%PDF') })) }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => btoa('PNG') }));

function lastShared() {
  const [uri = '', options] = jest.mocked(shareAsync).mock.lastCall ?? [];
  return [uri, options?.mimeType, mockFiles.get(uri)?.toString()];
}

test('a file keeps its byte order mark, gets a safe name, and replaces an earlier export', async () => {
  const file = { name: '../K5 [1/2]^.csv', mimeType: 'text/csv' };
  await sharing.shareFile({ ...file, text: 'earlier' });
  await sharing.shareFile({ ...file, text: '\uFEFF날짜' });
  expect(lastShared()).toEqual(['file:///cache/..-K5 -1-2--.csv', 'text/csv', '\uFEFF날짜']);
});

test('a picture and an A4 PDF are shared under their own names', async () => {
  await sharing.sharePicture({ name: 'car.png', view: {} as View });
  expect(lastShared()).toEqual(['file:///cache/car.png', 'image/png', 'PNG']);
  await sharing.sharePdf({ name: 'car.pdf', html: '<p>car</p>' });
  expect(lastShared()).toEqual(['file:///cache/car.pdf', 'application/pdf', '%PDF']);
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>car</p>', width: 595, height: 842 }),
  );
});

test('text goes to the share sheet as words, not as a file', async () => {
  const sheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await expect(sharing.shareText('아반떼')).resolves.toBe('offered');
  expect(sheet).toHaveBeenCalledWith({ message: '아반떼' });
});
