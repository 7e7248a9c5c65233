import type { Address, Point } from '@lawn/domain/types/address';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { api } from './api';

const patienceMs = 15_000;

const pointOf = ({ latitude, longitude }: { latitude: number; longitude: number }) => ({
  lat: latitude,
  lng: longitude,
});

/** Null where the user says no, or the device cannot tell in time. */
export async function currentPosition(): Promise<Point | null> {
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
    const position = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
      new Promise<null>((resolve) => setTimeout(() => resolve(null), patienceMs)),
    ]);
    return position && pointOf(position.coords);
  } catch {
    return null;
  }
}

/** The phone's own geocoder knows newer homes. The web has none, and Android's throws without location permission. */
async function locateOnDevice({ line1, city, region, postalCode }: Omit<Address, 'line2'>) {
  if (Platform.OS === 'web') return null;
  const [found] = await Location.geocodeAsync(`${line1}, ${city}, ${region} ${postalCode}`).catch(() => []);
  return found ? pointOf(found) : null;
}

/** Null where the address is not known or no geocoder is in reach: either way, the pin is placed by hand. */
export const locateAddress = async (address: Omit<Address, 'line2'>): Promise<Point | null> =>
  (await locateOnDevice(address)) ??
  api('POST /geocode', { body: address }).then(
    ({ pin }) => pin,
    () => null,
  );
