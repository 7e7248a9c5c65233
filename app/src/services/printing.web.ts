import type { Printable } from '../types/printable';

export const canShare = 'share' in navigator;

/** Prints from a hidden frame, so that the page is the receipt and not the app around it. */
export async function print({ title, html }: Printable) {
  const frame = Object.assign(document.createElement('iframe'), { title, srcdoc: html, hidden: true });
  const loaded = new Promise((resolve) => frame.addEventListener('load', resolve));
  document.body.append(frame);
  await loaded;
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}

export const share = ({ title, text }: Printable) =>
  navigator.share({ title, text }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
