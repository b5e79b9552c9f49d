import { useImperativeHandle, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';

// Outside a release build, Expo finds a DOM component's page through the development server.
jest.doMock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  default: () => ({ url: 'http://localhost' }),
}));

/** The scripts that the app has sent into any web view. */
export const injected: string[] = [];

/** Runs no page. A test plays the page's part through `onMessage`. */
export function WebView({ ref, ...props }: { ref?: Ref<object> }): ReactElement {
  useImperativeHandle(ref, () => ({ injectJavaScript: (script: string) => injected.push(script) }));
  return <View testID="web-view" {...props} />;
}
