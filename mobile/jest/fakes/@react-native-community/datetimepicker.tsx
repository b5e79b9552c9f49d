import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Android's picker is a dialog that is opened, never rendered. */
export const DateTimePickerAndroid = { open: jest.fn(), dismiss: jest.fn() };

export default function DateTimePicker(props: object): ReactElement {
  return <View testID="date-time-picker" {...props} />;
}
