import { File } from './expo-file-system';

/** What the share sheet has been handed. */
export const shared: { name: string; mimeType?: string; bytes: Uint8Array }[] = [];

export async function shareAsync(uri: string, { mimeType }: { mimeType?: string } = {}): Promise<void> {
  const file = new File(uri);
  shared.push({ name: file.name, mimeType, bytes: await file.bytes() });
}
