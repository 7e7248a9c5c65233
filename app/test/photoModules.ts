// Stand-ins for the camera, the image converter and the file system, with the calls that their references document.

const heic = Buffer.from('\0\0\0\x18ftypheic', 'latin1');
/** Eight green pixels square. */
const jpeg = Buffer.from(
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAf/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAABv/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AJwAHgL/2Q==',
  'base64',
);

export const phoneFiles = new Map<string, Uint8Array>();

export const imagePicker = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({ canceled: false, assets: [{ uri: 'camera/IMG_0001.HEIC' }] })),
};

async function saveAsync({ format }) {
  phoneFiles.set('cache/converted', Uint8Array.from(format === 'jpeg' ? jpeg : heic));
  return { uri: 'cache/converted' };
}

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({ release() {}, renderAsync: async () => ({ release() {}, saveAsync }) }),
  },
};

class Entry {
  uri: string;
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get paths() {
    return [...phoneFiles.keys()].filter((path) => path.startsWith(this.uri));
  }
  get exists() {
    return this.paths.length > 0;
  }
  create() {}
  delete() {
    this.paths.forEach((path) => phoneFiles.delete(path));
  }
  async bytes() {
    return phoneFiles.get(this.uri);
  }
  async move(to: Entry) {
    phoneFiles.set(to.uri, phoneFiles.get(this.uri));
    this.delete();
  }
}

export const fileSystem = { File: Entry, Directory: Entry, Paths: { document: 'documents', cache: 'cache' } };
