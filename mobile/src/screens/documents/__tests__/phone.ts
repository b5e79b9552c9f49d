import { createHash } from 'node:crypto';

import { LETTER, onePagePdf } from '@care-binder/core/demo';
import { create } from '@care-binder/core/records';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';

import { nextFiles } from '@jest-support/fakes/expo-document-picker';
import { phone } from '@jest-support/fakes/expo-file-system';
import { encoder } from '@jest-support/fakes/expo-image-manipulator';
import { camera } from '@jest-support/fakes/expo-image-picker';
import { library } from '@jest-support/fakes/expo-media-library';
import { renderApp } from '@jest-support/renderApp';
import axios from 'axios';

import { binder } from '@/db';
import { syncNow } from '@/sync';

export const sam = randomUUID();
export const pdf = onePagePdf('Blood count', ['Invented for a test'], LETTER);
export const heic = Uint8Array.from(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic GPS 47.6062 N', 'latin1'));

export const tap = async (name) => fireEventAsync.press(await screen.findByRole('button', { name }));
export const documents = async () => (await binder.list(sam, 'document')).records;
export const sync = () => act(() => syncNow().then(() => new Promise((next) => setImmediate(next))));
export const filesIn = (folder) =>
  [...phone.files].filter(([uri]) => uri.includes(`/${folder}/`)).map(([, bytes]) => bytes);
export const factsOf = (bytes) => ({
  sizeBytes: bytes.length,
  sha256: createHash('sha256').update(bytes).digest('hex'),
});

const offline = axios.defaults.adapter;

export async function launch(path, changes = []) {
  axios.defaults.adapter = offline;
  phone.reset();
  camera.isAllowed = true;
  encoder.bytesPerPixel = 0;
  Object.assign(library, { isAllowed: true, photos: [] });
  const profile = create('profile', sam, sam, { name: 'Sam', dateOfBirth: '2019-03-02' });
  await renderApp({ changes: [profile, ...changes], path: `/profiles/${sam}/${path}` });
}

export async function addFile(name, bytes) {
  nextFiles.push({ name, bytes });
  await tap('Add document');
  await tap(/Choose files/);
  await screen.findByLabelText('Title');
  await tap('Save');
  await screen.findByText('Document saved');
}

/** Just enough of a server to drive the phone's own transfers. The browser tests use the real one. */
export function goOnline() {
  const records = new Map();
  const files = new Map();
  const news = new Set();
  const withFile = (id) => ({ ...records.get(id), ...(files.has(id) && { file: factsOf(files.get(id)) }) });

  axios.defaults.adapter = async ({ url, data }) => {
    if (!url.endsWith('/sync')) throw new Error('Network Error');
    // React Native compresses text itself. Bytes that were compressed already lose their label on Android.
    if (typeof data !== 'string') return { status: 400, data: '' };
    const { changes } = JSON.parse(data);
    for (const record of changes) records.set(record.id, record);
    const reply = {
      results: changes.map(({ id }) => ({ id, status: 'stored' })),
      changes: [...news].map(withFile),
      cursor: 'latest',
      more: false,
      serverTime: new Date().toISOString(),
    };
    news.clear();
    return { status: 200, data: JSON.stringify(reply) };
  };

  const server = {
    records,
    files,
    receive(id, bytes) {
      files.set(id, bytes);
      news.add(id);
    },
    async answer({ url, headers, fields, bytes }) {
      if (headers.Authorization !== 'Bearer test-token') return { status: 401, body: '' };
      if (!bytes) return { status: 200, body: files.get(url.split('/').at(-2)) };
      server.receive(fields.id, bytes);
      return { status: 200, body: '{}' };
    },
  };
  phone.answer = server.answer;
  return server;
}
