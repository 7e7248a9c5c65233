import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const fadeOutMs = 500;

let lastFadeOut: Promise<void> | undefined;

/** iOS refuses to present a dialog while another is fading out, and never tries again. False until its turn comes. */
export function useTurnToPresent() {
  const [isTurn, setIsTurn] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    void Promise.resolve(lastFadeOut).then(() => setIsTurn(true));
    return () => {
      lastFadeOut = new Promise((resolve) => setTimeout(resolve, fadeOutMs));
    };
  }, []);
  return isTurn;
}
