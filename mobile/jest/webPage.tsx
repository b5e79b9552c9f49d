import { useImperativeHandle, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';

// Outside a release build, Expo finds a DOM component's page through the development server.
jest.doMock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  default: () => ({ url: 'http://localhost' }),
}));

/** The scripts that the app has sent into any web view. */
export const injected: string[] = [];

export interface WebViewProps {
  injectedJavaScriptObject: object;
  ref?: Ref<object>;
}

/** Runs no page, but reads its first props as Expo's does. A test plays the rest through `onMessage`. */
export function WebPage({ json, ref, ...props }: WebViewProps & { json: string }): ReactElement {
  useImperativeHandle(ref, () => ({ injectJavaScript: (script: string) => injected.push(script) }));
  return <View testID="web-view" {...props} {...{ pageProps: JSON.parse(json).initialProps.props }} />;
}
