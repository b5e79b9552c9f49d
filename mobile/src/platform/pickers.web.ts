import type { Picked, Source } from './pickers';

/** expo-image-picker's own input throws on a photo whose type the browser does not know, as with HEIC on Windows. */
export function pick(source: Source, multiple: boolean): Promise<Picked[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  input.multiple = multiple && source !== 'camera';
  if (source !== 'files') input.accept = source === 'camera' ? 'image/*' : 'image/*,.heic,.heif';
  if (source === 'camera') input.setAttribute('capture', 'environment');
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].map((file) => ({ name: file.name, file })));
      input.remove();
    };
    input.click();
  });
}
