import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { NativeCanvas } from './NativeCanvas';
import { PlainCanvas } from './PlainCanvas';

// Google's map ends the app when it has no key.
const lacksKey = Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasGoogleMapsKey;

export const MapCanvas = lacksKey ? PlainCanvas : NativeCanvas;
