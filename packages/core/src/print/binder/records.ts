import { describeFields, type CountryCode, type DescribedField } from '../../format';
import { titleOf, type Kind } from '../../records';
import type { Entry } from '../../summaries';
import type { Content, Html } from '../html';
import { cautionsOf } from '../listing';
import { facts, line, subheading, together } from '../parts';

export interface RecordLayout {
  /** Beside the title: what the fields alone do not make plain. */
  standing?: string;
  /** After the record's own fields. */
  extra?: Pick<DescribedField, 'label' | 'value'>[];
  without?: readonly string[];
}

/** Any record: its title over every field that is filled. */
export function recordOnPaper(
  entry: Entry<Kind>,
  homeCountry: CountryCode,
  { standing, extra = [], without = [] }: RecordLayout = {},
): Html {
  const title = titleOf(entry);
  const fields = describeFields(entry.kind, entry.data, homeCountry);
  const titleField = fields.find(({ value }) => value === title);
  const shown = fields.filter((field) => field !== titleField && !without.includes(field.name));
  const heading: Content = line(title, standing?.toUpperCase());
  return together(subheading(heading), cautionsOf(entry), facts([...shown, ...extra]));
}
