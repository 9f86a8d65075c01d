import { File, Paths } from 'expo-file-system';
import { keptPhotos } from './keptPhotos';

function takePhoto(content: string): File {
  const photo = new File(Paths.cache, `${content}.jpg`);
  photo.create();
  photo.write(content);
  return photo;
}

test('a kept photo outlives the cache that it came from', async () => {
  const photo = takePhoto('receipt');
  const kept = await keptPhotos.keep('owner', 'fuel', photo.uri);
  photo.delete();
  expect(kept.startsWith(Paths.document.uri)).toBe(true);
  expect(await keptPhotos.find('owner', 'fuel')).toBe(kept);
  expect(await new File(kept).text()).toBe('receipt');
});

test('removing a photo leaves the others, and may be done twice', async () => {
  await keptPhotos.keep('owner', 'toll', takePhoto('toll').uri);
  const wash = await keptPhotos.keep('owner', 'wash', takePhoto('wash').uri);
  await keptPhotos.remove('owner', 'toll');
  await keptPhotos.remove('owner', 'toll');
  expect(await keptPhotos.find('owner', 'toll')).toBeNull();
  expect(await keptPhotos.find('owner', 'wash')).toBe(wash);
});

test('signing out erases the photos of that account alone', async () => {
  await keptPhotos.keep('leaving', 'parking', takePhoto('first').uri);
  const other = await keptPhotos.keep('staying', 'parking', takePhoto('second').uri);
  await keptPhotos.removeAll('leaving');
  await keptPhotos.removeAll('one-who-kept-none');
  expect(await keptPhotos.find('leaving', 'parking')).toBeNull();
  expect(await keptPhotos.find('staying', 'parking')).toBe(other);
});
