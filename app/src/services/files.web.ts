import type { ImageURISource } from 'react-native';
import { callApi, type ApiRequest } from './api';

const blobUrlOf = async (request: ApiRequest) =>
  URL.createObjectURL(await callApi({ timeoutMs: 120_000, ...request }, (response) => response.blob()));

export async function saveDownload({ fileName, ...request }: ApiRequest & { fileName: string }) {
  const href = await blobUrlOf(request);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** A browser sends no token for an image, so the picture is fetched first. */
export const imageSource = async (path: string): Promise<ImageURISource> => ({
  uri: await blobUrlOf({ path }),
});
