import { calendarDateOf } from '@care-binder/core/dates';
import { DOCUMENT_CATEGORIES, problemsOf, type Problems } from '@care-binder/core/records';
import { visitDate } from '@care-binder/core/visits';

import type { DocumentDetails } from '@/files/drafts';
import { toData, toFormValues, type FormValues } from '@/forms/formValues';
import { useRecord } from '@/hooks/useBinder';

import type { AddingParams } from '../routes';

/** What a new document's form starts with. Undefined while its visit is being read. */
export function useStartingValues({ visitId, category }: AddingParams): FormValues | undefined {
  const { data: visit, isPending } = useRecord('visit', visitId);
  if (isPending) return undefined;
  const today = calendarDateOf(new Date());
  return toFormValues('document', {
    category: DOCUMENT_CATEGORIES.find((one) => one === category) ?? 'other',
    docDate: visit && visitDate(visit.data) < today ? visitDate(visit.data) : today,
    visitId: visit?.id,
  });
}

/** A form for several documents has a title field for each. */
export function detailsOf(values: FormValues, titleField = 'title'): DocumentDetails {
  const { category, docDate, notes, pinned, visitId } = values;
  return toData({ title: values[titleField], category, docDate, notes, pinned, visitId }) as DocumentDetails;
}

export function detailProblems(values: FormValues, titleField = 'title'): Problems {
  const { title, mimeType, sizeBytes, ...shared } = problemsOf('document', detailsOf(values, titleField)) ?? {};
  return { ...shared, ...(title && { [titleField]: title }) };
}
