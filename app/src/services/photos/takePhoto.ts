import { photoLimits } from '@lawn/domain/types/photo';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';
export type PhotoProblem = 'cameraDenied' | 'noCamera' | 'unreadable';
type Taken = { uri: string } | { problem: PhotoProblem } | null;

/** Upright, small enough for a weak signal, and a JPEG whatever it was: iPhones keep HEIC, which the server can't read. */
async function shrinkToJpeg(uri: string) {
  const side = photoLimits.sidePixels;
  const context = ImageManipulator.manipulate(uri, { maxWidth: side, maxHeight: side });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  image.release();
  context.release();
  return saved.uri;
}

/** A photo from the camera or the library. Null when the person backs out. */
export async function takePhoto(source: PhotoSource): Promise<Taken> {
  const isCamera = source === 'camera';
  if (isCamera && !(await requestCameraPermissionsAsync()).granted) return { problem: 'cameraDenied' };
  const launch = isCamera ? launchCameraAsync : launchImageLibraryAsync;
  const picked = await launch({ mediaTypes: 'images' }).catch(() => null);
  if (!picked) return { problem: isCamera ? 'noCamera' : 'unreadable' };
  const asset = picked.assets?.[0];
  if (!asset) return null;
  return shrinkToJpeg(asset.uri).then(
    (uri) => ({ uri }),
    () => ({ problem: 'unreadable' }),
  );
}
