import type { Kind } from '../records';
import type { Entry, Listing } from '../summaries';
import type { Content, Html } from './html';
import { paragraph, section, strong, warning } from './parts';

export function cautionsOf({ cautions }: Pick<Entry<Kind>, 'cautions'>): Html[] {
  return cautions.map(warning);
}

/** A section that says so when it is empty or incomplete. */
export function listingSection(title: string, { warnings, whenEmpty }: Listing<Kind>, ...content: Content[]): Html {
  return section(title, warnings.map(warning), whenEmpty && paragraph(strong(whenEmpty)), content);
}
