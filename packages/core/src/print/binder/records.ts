import { describeFields, type CountryCode, type DescribedField } from '../../format';
import { titleOf, type Kind } from '../../records';
import type { Entry } from '../../summaries';
import { html, type Html } from '../html';
import { cautionsOf } from '../listing';
import { line, paragraph, subheading } from '../parts';

type LabelledValue = Pick<DescribedField, 'label' | 'value'>;

export interface RecordLayout {
  /** Beside the title: what the fields alone do not make plain. */
  standing?: string;
  /** After the record's own fields. */
  extra?: LabelledValue[];
  without?: readonly string[];
}

function labelled({ label, value }: LabelledValue): Html {
  return html`<span class="label">${label}:</span> ${value}`;
}

/** Any record: its title, its short fields side by side, then its paragraphs. */
export function recordOnPaper(
  entry: Entry<Kind>,
  homeCountry: CountryCode,
  { standing, extra = [], without = [] }: RecordLayout = {},
): Html {
  const title = titleOf(entry);
  const fields = describeFields(entry.kind, entry.data, homeCountry);
  const titleField = fields.find(({ value }) => value === title);
  const shown = fields.filter((field) => field !== titleField && !without.includes(field.name));
  const short = [...shown.filter(({ type }) => type !== 'paragraph'), ...extra.filter(({ value }) => value)];
  const content = [
    subheading(line(title, standing?.toUpperCase())),
    cautionsOf(entry),
    paragraph(short.map((field) => html`<span class="field">${labelled(field)}</span> `)),
    shown.filter(({ type }) => type === 'paragraph').map((field) => paragraph(labelled(field))),
  ];
  return html`<div class="record together">${content}</div>`;
}
