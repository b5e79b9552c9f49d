import type { ReactElement } from 'react';

import PhoneViewer from './viewer/PhoneViewer';
import type { ViewerProps } from './viewer/types';

/** Fills its parent. Android's web view cannot show a PDF by itself, so both phones run pdf.js in one. */
export function FileViewer(props: ViewerProps): ReactElement {
  return (
    <PhoneViewer
      {...props}
      dom={{
        useExpoDOMWebView: false,
        style: { flex: 1 },
        bounces: false,
        setBuiltInZoomControls: false,
        contentInsetAdjustmentBehavior: 'never',
      }}
    />
  );
}
