import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

/** The component draws in place on iOS alone; on Android it would open a dialog at every render. */
export default function DateTimePicker(props: object): ReactElement {
  if (Platform.OS !== 'ios') throw new Error('Use DateTimePickerAndroid.open');
  return <View testID="calendar" {...props} />;
}

export const DateTimePickerAndroid = { open: jest.fn() };
