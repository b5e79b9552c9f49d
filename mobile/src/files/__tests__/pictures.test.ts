import { randomUUID } from 'expo-crypto';
import { ImageManipulator } from 'expo-image-manipulator';

import { phone } from '@jest-support/fakes/expo-file-system';

import { fileStore } from '@/platform/fileStore';

import { pictureOf } from '../pictures';

test('a picture that is being drawn when its file is wiped does not stay on the device', async () => {
  const id = randomUUID();
  await fileStore.put(id, Uint8Array.of(1, 2, 3));
  const { manipulate } = ImageManipulator;
  jest.spyOn(ImageManipulator, 'manipulate').mockImplementationOnce((uri) => {
    const context = manipulate(uri);
    const decoded = context.renderAsync();
    return { ...context, renderAsync: () => decoded.finally(() => fileStore.remove([id])) };
  });

  const picture = await pictureOf(id, 'card');

  expect([...phone.files.keys()]).toEqual([]);
  expect(picture).toBeNull();
});
