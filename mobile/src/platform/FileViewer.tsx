import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import PhoneViewer from './viewer/PhoneViewer';
import type { ViewerProps } from './viewer/types';

/** Fills its parent. Android's web view cannot show a PDF by itself, so both phones run pdf.js in one. */
export function FileViewer({ password, ...props }: ViewerProps): ReactElement {
  return (
    <PhoneViewer
      {...props}
      // react-native-webview pastes the props into a script, which a quote or a backslash in them breaks.
      encodedPassword={password && encodeURIComponent(password)}
      dom={{
        // On Android react-native-webview hands over the props only after the page has asked for them.
        useExpoDOMWebView: Platform.OS === 'android',
        style: { flex: 1 },
        bounces: false,
        nestedScrollEnabled: !props.isPreview,
        contentInsetAdjustmentBehavior: 'never',
      }}
    />
  );
}
