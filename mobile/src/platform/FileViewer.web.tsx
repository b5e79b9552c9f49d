import type { ReactElement } from 'react';

import type { OpenPaper, ViewerProps } from './viewer/types';
import { Viewer } from './viewer/Viewer';

const openPdf: OpenPaper = async (props, signal) =>
  (await import('./viewer/openPdfInWorker')).openPdfInWorker(props, signal);

export function FileViewer(props: ViewerProps): ReactElement {
  return <Viewer {...props} openPdf={openPdf} />;
}
