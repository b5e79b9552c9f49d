import { OfflineError, type Endpoint } from '@care-binder/core/api';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { readBase64 } from './deviceFile';
import { temporaryFile } from './temporaryFiles';

export interface OutgoingFile {
  /** With its extension. `fileNameOf` makes one from a title. */
  name: string;
  mimeType: string;
  /** Text, bytes, a file on the device (which is copied), or a ZIP archive to fetch from the server. */
  content: string | Uint8Array | { uri: string } | Endpoint;
}

/** What `shareFile` does here, for the words on its button. */
export const SHARE_ACTION: 'share' | 'download' = 'share';

const ZIP_START = 'PK';

/** A download's headers are not to be had, so the archive is told from a Wi-Fi portal's page by how it begins. */
async function fetchInto(file: File, { url, headers }: Endpoint): Promise<void> {
  await File.downloadFileAsync(url, file, { headers });
  if (atob(await readBase64(file, 0, ZIP_START.length)) !== ZIP_START) throw new OfflineError();
}

/** Opens the share sheet. The copy outlives the call, since the receiving app may read it later. */
export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const file = temporaryFile(name);
  if (typeof content === 'string' || content instanceof Uint8Array) file.write(content);
  else if ('uri' in content) await new File(content.uri).copy(file);
  else await fetchInto(file, content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
