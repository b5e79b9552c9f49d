import { OfflineError, type Endpoint } from '@care-binder/core/api';

import type { TransferWatch } from './transfer';

/** `fetch` reports no progress for what it sends. */
function exchange(
  { url, headers }: Endpoint,
  body: FormData | null,
  { signal, onProgress }: TransferWatch,
): Promise<XMLHttpRequest> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(body ? 'POST' : 'GET', url);
    request.responseType = body ? 'text' : 'arraybuffer';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    (body ? request.upload : request).addEventListener('progress', (event) =>
      onProgress((event as ProgressEvent).loaded),
    );
    request.onload = () => resolve(request);
    request.onerror = request.onabort = () => reject(new OfflineError());
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

export async function upload(
  endpoint: Endpoint,
  id: string,
  file: Blob,
  watch: TransferWatch,
): Promise<{ status: number; body: string }> {
  const form = new FormData();
  form.set('id', id);
  form.set('file', file, id);
  const { status, responseText } = await exchange(endpoint, form, watch);
  return { status, body: responseText };
}

export async function download(endpoint: Endpoint, watch: TransferWatch): Promise<Uint8Array<ArrayBuffer>> {
  const { status, response } = await exchange(endpoint, null, watch);
  if (status !== 200) throw new Error(`The reply has status ${status}`);
  return new Uint8Array(response);
}
