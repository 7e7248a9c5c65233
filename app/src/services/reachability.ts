import { onlineManager } from '@tanstack/react-query';
import { apiRoot } from './apiRoot';
import { serverClock } from './serverClock';
import { watchNetwork } from './watchNetwork';

const probeEveryMs = 3000;
const probeTimeoutMs = 5000;

async function serverAnswers() {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), probeTimeoutMs);
  try {
    const response = await fetch(`${apiRoot}/health`, { signal: abort.signal });
    // Work that was timed by the phone's own clock may be sent before any other reply has come.
    serverClock.sync(response.headers.get('X-Server-Time'));
    return response.ok;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}

export const markUnreachable = () => onlineManager.setOnline(false);

/** Goes offline with the network or a failed call, and comes back only when the server answers. */
export function watchReachability() {
  let isWatching = true;
  const probe = async () => {
    if (!onlineManager.isOnline() && (await serverAnswers()) && isWatching) onlineManager.setOnline(true);
  };
  // Replaces react-query's own listener, which takes any network for a way to the server.
  onlineManager.setEventListener(() => undefined);
  const timer = setInterval(() => void probe(), probeEveryMs);
  const stopNetwork = watchNetwork((isConnected) => (isConnected ? void probe() : markUnreachable()));
  return () => {
    isWatching = false;
    clearInterval(timer);
    stopNetwork();
  };
}
