import type { Kind } from '@care-binder/core/records';

import type { IconName } from '@/components/Icon';

export const kindIcons: Record<Kind, IconName> = {
  profile: 'user',
  diagnosis: 'activity',
  medication: 'droplet',
  allergy: 'alert-triangle',
  carePlan: 'clipboard',
  equipment: 'tool',
  immunization: 'shield',
  contact: 'users',
  escalationStep: 'list',
  visit: 'calendar',
  question: 'help-circle',
  insurance: 'credit-card',
  document: 'file-text',
  journalEntry: 'edit-3',
  assistantMessage: 'message-circle',
  conflict: 'copy',
};
