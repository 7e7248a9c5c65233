import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';
import './base.css';

// In react-native-web, StyleSheet is also the function that turns styles into class names and an inline style.
const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

/** For the web twins: React Native styles as an element's attributes, on top of a class in `base.css`. */
export function styleAttributes(baseClass: string, style: unknown) {
  const [classes, inline] = resolve([style]);
  return { className: `${baseClass} ${classes}`, style: inline ?? undefined };
}
