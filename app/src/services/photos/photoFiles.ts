import { Directory, File, Paths } from 'expo-file-system';

// Not the cache folder, which the system empties when the phone is full.
const folder = () => new Directory(Paths.document, 'unsent-photos');
const fileOf = (id: string) => new File(folder(), `${id}.jpg`);

/** Photos that have not reached the server yet. */
export const photoFiles = {
  async keep(id: string, uri: string) {
    folder().create({ idempotent: true });
    await new File(uri).move(fileOf(id));
  },
  uri: async (id: string) => fileOf(id).uri,
  bytes: async (id: string): Promise<Uint8Array> => fileOf(id).bytes(),
  async discard(id: string) {
    if (fileOf(id).exists) fileOf(id).delete();
  },
};
