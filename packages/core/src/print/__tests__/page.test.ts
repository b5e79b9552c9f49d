import fc from 'fast-check';
import { expect, it } from 'vitest';

import { html, pagesWithFeet, paperOf, section, table } from '..';

const setup = { paper: paperOf('US'), today: '2027-01-06' };
const pageFor = (name: string, more = {}) =>
  pagesWithFeet(
    { title: name, profile: { name, dateOfBirth: '2019-03-02' }, body: html`${name}` },
    { ...setup, ...more },
  );

it('treats every value as text, and markup that it made as markup', () => {
  expect(html`<p>${['<b> & "', html`<i>${1}</i>`, false, undefined, 0]}</p>`.markup).toBe(
    '<p>&lt;b&gt; &amp; &quot;<i>1</i>0</p>',
  );
});

it('keeps typed line breaks and indents', () => {
  expect(html`${'one\n  two'}`.markup).toBe('one<br>&nbsp; two');
});

it('keeps a right-to-left name from reordering the dose after it', () => {
  expect(html`${'دواء'} ${'2.5 mL'}`.markup).toBe('\u2068دواء\u2069 2.5 mL');
});

it('lets no name add a tag to the page or end a string in its styles', () => {
  const shape = (page: string) => page.replaceAll('<br>', '').replace(/[^<>"]/g, '');
  const hostile = fc.string({ unit: fc.constantFrom('</style>', '<script>', '"', "'", '\\', '\n', '}', '&', 'a') });
  fc.assert(
    fc.property(hostile, (name) => shape(pageFor(`x${name}`)) === shape(pageFor('Sam'))),
    { seed: 1 },
  );
});

it('leaves out a section with nothing in it', () => {
  expect(section('Notes', table(['A'], []), undefined).markup).toBe('');
});

it('says when the device had not received the whole binder', () => {
  expect(pageFor('Sam', { isIncomplete: true })).toContain('may be incomplete');
  expect(pageFor('Sam')).not.toContain('may be incomplete');
});

it('takes Letter in North America and A4 elsewhere', () => {
  expect(['US', 'CA', 'GB', 'NZ'].map((country) => paperOf(country).name)).toEqual(['letter', 'letter', 'A4', 'A4']);
});
