import type { ReactElement } from 'react';

import { WebPage, type WebViewProps } from '../../webPage';

export function WebView(props: WebViewProps): ReactElement {
  return <WebPage {...props} json={JSON.stringify(props.injectedJavaScriptObject)} />;
}
