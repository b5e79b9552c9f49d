import type { Endpoint } from '@care-binder/core/api';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface OutgoingFile {
  /** With its extension. `fileNameOf` makes one from a title. */
  name: string;
  mimeType: string;
  /** Text, bytes, a file on the device (which is copied), or something to fetch from the server. */
  content: string | Uint8Array | { uri: string } | Endpoint;
}

/** What `shareFile` does here, for the words on its button. */
export const SHARE_ACTION: 'share' | 'download' = 'share';

const outgoingFolder = (): Directory => new Directory(Paths.cache, 'outgoing');

/** Opens the share sheet. The copy outlives the call, since the receiving app may read it later. */
export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  outgoingFolder().create({ idempotent: true });
  const file = new File(outgoingFolder(), name);
  if (file.exists) file.delete();
  if (typeof content === 'string' || content instanceof Uint8Array) file.write(content);
  else if ('uri' in content) await new File(content.uri).copy(file);
  else await File.downloadFileAsync(content.url, file, { headers: content.headers });
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export function clearSharedFiles(): void {
  if (outgoingFolder().exists) outgoingFolder().delete();
}
