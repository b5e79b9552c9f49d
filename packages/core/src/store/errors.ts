import { t } from '../i18n';
import { LIMITS, type Problems } from '../records';

export class InvalidRecordError extends Error {
  override name = 'InvalidRecordError';
  readonly problems: Problems;

  constructor(problems: Problems) {
    super(Object.values(problems).join(' '));
    this.problems = problems;
  }
}

export class RecordTooLargeError extends Error {
  override name = 'RecordTooLargeError';

  constructor() {
    super(t('store.tooLarge', { kilobytes: LIMITS.recordBytes / 1024 }));
  }
}

/** The record's profile was deleted, or the binder was wiped, while its form was open. */
export class RecordGoneError extends Error {
  override name = 'RecordGoneError';

  constructor() {
    super(t('store.gone'));
  }
}

export class StorageFullError extends Error {
  override name = 'StorageFullError';

  constructor(cause: unknown) {
    super(t('store.full'), { cause });
  }
}

export class ForeignBinderError extends Error {
  override name = 'ForeignBinderError';

  constructor() {
    super(t('store.foreign'));
  }
}

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';

  constructor() {
    super(t('store.newer'));
  }
}
