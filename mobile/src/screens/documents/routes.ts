import type { DocumentCategory } from '@care-binder/core/files';

import type { Area } from '@/navigation/area';

import { AddDocumentsScreen } from './adding/AddDocumentsScreen';
import { ScanScreen } from './adding/ScanScreen';
import { DocumentForm } from './DocumentForm';
import { FailedUploadsCard } from './FailedUploadsCard';
import { DocumentsTab } from './list/DocumentsTab';
import { readDocumentsAhead } from './list/useDocuments';
import { DocumentScreen } from './viewing/DocumentScreen';

export interface AddingParams {
  profileId: string;
  visitId?: string;
  category?: DocumentCategory;
}

export interface DocumentsParams {
  AddDocuments: AddingParams;
  ScanDocument: AddingParams;
}

export const documentsArea: Area<DocumentsParams> = {
  routes: {
    AddDocuments: { path: 'profiles/:profileId/add-documents', screen: () => AddDocumentsScreen, isForm: true },
    ScanDocument: { path: 'profiles/:profileId/scan', screen: () => ScanScreen, isForm: true },
  },
  tabs: { Documents: () => DocumentsTab },
  kinds: { document: { detail: () => DocumentScreen, form: () => DocumentForm } },
  binderCards: [() => FailedUploadsCard],
  readAhead: (profileId) => readDocumentsAhead(profileId),
};
