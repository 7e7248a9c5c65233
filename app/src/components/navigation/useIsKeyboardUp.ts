import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android has no "will" events.
const moment = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useIsKeyboardUp() {
  const [isUp, setIsUp] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${moment}Show`, () => setIsUp(true)),
      Keyboard.addListener(`keyboard${moment}Hide`, () => setIsUp(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isUp;
}
