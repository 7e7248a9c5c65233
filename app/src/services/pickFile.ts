import { getDocumentAsync } from 'expo-document-picker';

/** Any file may be chosen, since phones and browsers disagree about a CSV file's type. Null if none was. */
export async function pickFile(): Promise<{ name: string; content: Blob } | null> {
  const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!picked) return null;
  return { name: picked.name, content: picked.file ?? (await (await fetch(picked.uri)).blob()) };
}
