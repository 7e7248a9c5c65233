import type { Point } from '@lawn/domain/types/address';
import { Linking, Platform } from 'react-native';

/** Drives to the pin and not to the address, since the homeowner placed it where the lawn is. */
export function openDirections({ lat, lng }: Point) {
  // Each of these opens its maps app where that is installed, and a web page where it is not.
  return Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=driving`,
  );
}
