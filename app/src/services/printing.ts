import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Printable } from '../types/printable';

export const canShare: boolean = true;

// iOS rejects when the person closes the print sheet, which is no failure.
export const print = ({ html }: Printable) =>
  printAsync({ html }).catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });

export async function share({ title, html }: Printable) {
  const { uri } = await printToFileAsync({ html });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
}
