import { useEffect, useImperativeHandle, useRef } from 'react';
import { cardPageOrigin } from '../../services/cardPage';
import type { CardPageProps } from '../../types/cardPage';

export function CardPage({ ref, url, label, height, onMessage }: CardPageProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    send: (message) => frame.current?.contentWindow?.postMessage(message, cardPageOrigin),
  }));

  useEffect(() => {
    const listen = (event: MessageEvent) => {
      if (event.source === frame.current?.contentWindow) onMessage(event.origin, event.data);
    };
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [onMessage]);

  // The app's security policy lets a frame show its own origin only.
  return <iframe ref={frame} src={url} title={label} style={{ width: '100%', height, border: 0 }} />;
}
