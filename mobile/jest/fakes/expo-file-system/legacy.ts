import { File } from '../expo-file-system';

export async function readAsStringAsync(
  uri: string,
  {
    encoding = 'utf8',
    position = 0,
    length = Infinity,
  }: { encoding?: BufferEncoding; position?: number; length?: number },
): Promise<string> {
  return Buffer.from((await new File(uri).bytes()).subarray(position, position + length)).toString(encoding);
}
