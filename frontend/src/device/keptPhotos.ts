import { Directory, File, Paths } from 'expo-file-system';
import type { KeptPhotos } from './keptPhotos.types';

// Not the cache folder, which the system may empty.
const folderOf = (userId: string): Directory => new Directory(Paths.document, 'kept-photos', userId);
const fileOf = (userId: string, id: string): File => new File(folderOf(userId), `${id}.jpg`);

function removeIfThere(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
  return Promise.resolve();
}

export const keptPhotos: KeptPhotos = {
  async keep(userId, id, uri) {
    folderOf(userId).create({ intermediates: true, idempotent: true });
    const copy = fileOf(userId, id);
    await new File(uri).copy(copy);
    return copy.uri;
  },
  find(userId, id) {
    const file = fileOf(userId, id);
    return Promise.resolve(file.exists ? file.uri : null);
  },
  remove: (userId, id) => removeIfThere(fileOf(userId, id)),
  removeAll: (userId) => removeIfThere(folderOf(userId)),
};
