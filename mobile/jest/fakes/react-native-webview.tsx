import { runInNewContext } from 'node:vm';

import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { WebPage, type WebViewProps } from '../webPage';

export function WebView(props: WebViewProps): ReactElement {
  // There it is defined by a script that runs once the page has loaded, which is after the page has called it.
  if (Platform.OS === 'android') throw new Error('injectedObjectJson is not a function');
  // The real one puts the JSON between backticks, and escapes nothing.
  return <WebPage {...props} json={runInNewContext(`\`${JSON.stringify(props.injectedJavaScriptObject)}\``)} />;
}
