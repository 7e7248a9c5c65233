import { Fragment } from 'react';

// The browser itself shrinks the page above its keyboard.
export const KeyboardRoot = Fragment;
export const AboveKeyboard = Fragment;
