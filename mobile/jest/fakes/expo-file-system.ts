import { posix } from 'node:path';

import { Platform } from 'react-native';

export interface Reply {
  status: number;
  body: string | Uint8Array;
}

export interface Request {
  url: string;
  headers: Record<string, string>;
  /** Of an upload. */
  fields?: Record<string, string>;
  bytes?: Uint8Array;
}

const unreachable = (): Promise<Reply> => Promise.reject(new Error('The network is unreachable'));

/** The phone's disk by address, and the network as its file transfers see it. */
export const phone = {
  container: 'file:///containers/first',
  files: new Map<string, Uint8Array>(),
  folders: new Set<string>(),
  isFull: false,
  answer: unreachable as (request: Request) => Promise<Reply>,

  reset(): void {
    Object.assign(phone, { files: new Map(), folders: new Set(), isFull: false, answer: unreachable });
  },

  /** As iOS does at an update: every file keeps its place within the container, and no address stays valid. */
  moveContainer(): void {
    const [from, to] = [phone.container, `${phone.container}-moved`];
    phone.files = new Map([...phone.files].map(([uri, bytes]) => [uri.replace(from, to), bytes]));
    phone.folders = new Set([...phone.folders].map((uri) => uri.replace(from, to)));
    phone.container = to;
  },
};

export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    if (!/^\w+:\/\//.test(this.uri)) throw new Error(`Not an absolute address: ${this.uri}`);
    // The library leaves square brackets unescaped, and Java's URI refuses them.
    if (Platform.OS === 'android' && /[[\]]/.test(this.uri)) throw new Error('Illegal character in path');
  }

  get name(): string {
    return posix.basename(this.uri);
  }
}

export class Directory extends Entry {
  private get inside(): string[] {
    return [...phone.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }

  get exists(): boolean {
    return phone.folders.has(this.uri) || this.inside.length > 0 || /\/(Documents|Caches)$/.test(this.uri);
  }

  create({ idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error('The folder exists');
    phone.folders.add(this.uri);
  }

  list(): File[] {
    if (!this.exists) throw new Error('No such folder');
    return this.inside.map((uri) => new File(uri));
  }

  delete(): void {
    for (const file of this.list()) file.delete();
    phone.folders.delete(this.uri);
  }
}

interface TransferOptions {
  headers?: Record<string, string>;
  uploadType?: number;
  fieldName?: string;
  parameters?: Record<string, string>;
}

export class File extends Entry {
  /** Unlike an upload, it rejects on a refusal. */
  static async downloadFileAsync(url: string, to: File, { headers = {} }: TransferOptions = {}): Promise<File> {
    if (to.exists) throw new Error('The destination exists');
    const { status, body } = await phone.answer({ url, headers });
    if (status >= 300) throw new Error(`response has status ${status}`);
    to.write(body);
    return to;
  }

  get exists(): boolean {
    return phone.files.has(this.uri);
  }

  get size(): number {
    return phone.files.get(this.uri)?.length ?? 0;
  }

  async bytes(): Promise<Uint8Array> {
    const bytes = phone.files.get(this.uri);
    if (!bytes) throw new Error(`No such file: ${this.uri}`);
    return Uint8Array.from(bytes);
  }

  async arrayBuffer(): Promise<ArrayBufferLike> {
    return (await this.bytes()).buffer;
  }

  /** A full disk takes the beginning, and then fails. */
  write(content: string | Uint8Array): void {
    if (!new Directory(this.uri.slice(0, this.uri.lastIndexOf('/'))).exists) throw new Error('No such folder');
    const bytes = Uint8Array.from(Buffer.from(content));
    phone.files.set(this.uri, phone.isFull ? bytes.slice(0, 10) : bytes);
    if (phone.isFull) throw new Error('No space left on device');
  }

  delete(): void {
    if (!phone.files.delete(this.uri)) throw new Error(`No such file: ${this.uri}`);
  }

  async copy(to: File, { overwrite = false } = {}): Promise<void> {
    if (to.exists && !overwrite) throw new Error('The destination exists');
    to.write(await this.bytes());
  }

  async move(to: File, options?: { overwrite?: boolean }): Promise<void> {
    await this.copy(to, options);
    this.delete();
    this.uri = to.uri;
  }

  /** Resolves on a 4xx or a 5xx too. It sends a form only when told to, which iOS first writes to the cache. */
  async upload(url: string, { headers = {}, uploadType, fieldName, parameters }: TransferOptions = {}): Promise<Reply> {
    const isForm = uploadType === UploadType.MULTIPART && fieldName === 'file';
    const bytes = await this.bytes();
    const form = isForm && Platform.OS === 'ios' ? leaveInCache(`uploads/${this.name}`, bytes) : '';
    return phone
      .answer({ url, headers, bytes, fields: isForm ? parameters : undefined })
      .finally(() => phone.files.delete(form));
  }
}

export const Paths = {
  get document(): Directory {
    return new Directory(phone.container, 'Documents');
  },
  get cache(): Directory {
    return new Directory(phone.container, 'Caches');
  },
};

/** Leaves a file in the cache, as a picker or the print engine does, and gives its address. */
export function leaveInCache(path: string, bytes: Uint8Array): string {
  const { uri } = new File(Paths.cache, path);
  phone.files.set(uri, bytes);
  return uri;
}
