import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';
import './base.css';

type Resolved = [classes: string, inline: CSSProperties | null];

// In react-native-web, StyleSheet is also the function that turns styles into class names and an inline style.
const resolve = StyleSheet as unknown as (styles: unknown[]) => Resolved;

/** A screen uses the same few runs of styles over and over, and `resolve` remembers none of them. */
type Run = { resolved?: Resolved; longer: WeakMap<object, Run> };

const emptyRun: Run = { longer: new WeakMap() };

function followedBy(run: Run, style: unknown): Run {
  if (!style) return run;
  if (Array.isArray(style)) return style.reduce(followedBy, run);
  const longer = run.longer.get(style) ?? { longer: new WeakMap() };
  run.longer.set(style, longer);
  return longer;
}

/** For the web twins: React Native styles as an element's attributes, on top of a class in `base.css`. */
export function styleAttributes(baseClass: string, style: unknown) {
  const [classes, inline] = (followedBy(emptyRun, style).resolved ??= resolve([style]));
  return { className: `${baseClass} ${classes}`, style: inline ?? undefined };
}
