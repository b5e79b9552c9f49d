'use dom';

// A web view that is loaded from a file can start no worker and fetch no chunk, so pdf.js runs in the page itself.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import type { DOMProps } from 'expo/dom';
import type { ReactElement } from 'react';

import { openPdf } from './openPdf';
import type { ViewerProps } from './types';
import { Viewer } from './Viewer';

interface PhoneViewerProps extends Omit<ViewerProps, 'password'> {
  encodedPassword?: string;
  dom?: DOMProps;
}

export default function PhoneViewer({ encodedPassword, ...props }: PhoneViewerProps): ReactElement {
  return <Viewer {...props} password={encodedPassword && decodeURIComponent(encodedPassword)} openPdf={openPdf} />;
}
