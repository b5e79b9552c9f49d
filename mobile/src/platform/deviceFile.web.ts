const addresses = new WeakMap<Blob, string>();

export function uriOf(file: Blob): string {
  if (!addresses.has(file)) addresses.set(file, URL.createObjectURL(file));
  return addresses.get(file)!;
}

export function readBase64(file: Blob, start: number, end: number): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file.slice(start, end));
  });
}

export function discard(file: Blob): void {
  const address = addresses.get(file);
  if (address) URL.revokeObjectURL(address);
  addresses.delete(file);
}
