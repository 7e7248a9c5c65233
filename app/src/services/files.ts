import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ImageURISource } from 'react-native';
import { apiUrl, authHeaders, callApi, type ApiRequest } from './api';

/** Fetches a file as the signed-in user, and offers it in the share sheet. */
export async function saveDownload({ fileName, ...request }: ApiRequest & { fileName: string }) {
  const bytes = await callApi({ timeoutMs: 120_000, ...request }, (response) => response.arrayBuffer());
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  await file.write(new Uint8Array(bytes));
  await shareAsync(file.uri);
}

/** An Image source for a picture that only its owner may fetch. */
export const imageSource = (path: string): Promise<ImageURISource> =>
  Promise.resolve({ uri: apiUrl(path), headers: authHeaders() });
