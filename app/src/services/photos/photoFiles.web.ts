import { createStore, del, get, set } from 'idb-keyval';

// Local storage would be full after a few photos.
const store = createStore('unsent-photos', 'photos');

async function bytesOf(id: string) {
  const bytes = await get<ArrayBuffer>(id, store);
  if (!bytes) throw new Error('The browser has dropped this photo');
  return bytes;
}

export const photoFiles = {
  async keep(id: string, uri: string) {
    await set(id, await (await fetch(uri)).arrayBuffer(), store);
    URL.revokeObjectURL(uri);
  },
  uri: async (id: string) => URL.createObjectURL(new Blob([await bytesOf(id)], { type: 'image/jpeg' })),
  bytes: async (id: string) => new Uint8Array(await bytesOf(id)),
  discard: (id: string) => del(id, store),
};
