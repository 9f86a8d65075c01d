import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import type { KeptPhotos } from './keptPhotos.types';

// A blob: address dies on reload, so the bytes themselves are kept.
const photos = createStore('chageun-photos', 'photos');

export const keptPhotos: KeptPhotos = {
  async keep(userId, id, uri) {
    await set(`${userId}/${id}`, await (await fetch(uri)).arrayBuffer(), photos);
    return uri;
  },
  async find(userId, id) {
    const bytes = await get<ArrayBuffer>(`${userId}/${id}`, photos);
    return bytes ? URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })) : null;
  },
  remove: (userId, id) => del(`${userId}/${id}`, photos),
  async removeAll(userId) {
    const own = (await keys<string>(photos)).filter((key) => key.startsWith(`${userId}/`));
    await delMany(own, photos);
  },
};
