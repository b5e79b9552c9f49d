import type { CalendarDate } from '../dates';
import { formatAge, formatLongDate, joinParts } from '../format';
import { t } from '../i18n';
import type { RecordData } from '../records';
import { html, isolated, markupOf, type Html } from './html';
import { MARGINS, type Paper } from './paper';
import { line, warning } from './parts';
import { FONT, STYLES } from './styles';

export interface PrintDocument {
  title: string;
  profile: RecordData<'profile'>;
  body: Html;
}

export interface PageSetup {
  paper: Paper;
  today: CalendarDate;
  /** The device's first sync had not finished. */
  isIncomplete?: boolean;
}

/** In points: the room for the line that names the child at the foot of each page. */
export const FOOT = { height: 34, pageNumberWidth: 80, fontSize: 8 };

function born({ dateOfBirth }: RecordData<'profile'>): string {
  return t('emergency.born', { date: formatLongDate(dateOfBirth) });
}

function printed(today: CalendarDate): string {
  return t('print.printed', { date: formatLongDate(today) });
}

/** Loose pages get mixed up, so each one says whose it is. */
function footLine({ profile }: PrintDocument, today: CalendarDate): string {
  return joinParts(isolated(profile.name), born(profile), printed(today));
}

function cssString(text: string): string {
  return `"${text.replace(/[^\w ]/gu, (character) => `\\${character.codePointAt(0)?.toString(16)} `)}"`;
}

function wholeHtml(title: string, paper: Paper, body: Html, pageRules = ''): string {
  const { top, right, bottom, left } = MARGINS;
  return [
    '<!doctype html><html lang="en"><head><meta charset="utf-8">',
    // Escaping is the guard. This is the second one: the page can run and fetch nothing.
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">`,
    `<title>${markupOf(title)}</title>`,
    `<style>@page { size: ${paper.name}; margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; ${pageRules} }${STYLES}</style>`,
    `</head><body>${markupOf(body)}</body></html>`,
  ].join('');
}

function framed({ title, profile, body }: PrintDocument, { today, isIncomplete }: PageSetup): Html {
  return html`
    <header>
      <p class="title"><b>${title}</b><span>${printed(today)}</span></p>
      <h1>${profile.name}</h1>
      <p class="born">${line(born(profile), formatAge(profile.dateOfBirth, today))}</p>
    </header>
    <main>${isIncomplete && warning(t('print.incomplete'))}${body}</main>
    <footer>${t('print.disclaimer')}</footer>
  `;
}

/** For a browser, which draws each page's foot itself. */
export function pagesWithFeet(document: PrintDocument, setup: PageSetup): string {
  const { paper, today } = setup;
  const number = t('print.page', { page: '" counter(page) "', pages: '" counter(pages) "' });
  const font = `font: ${FOOT.fontSize}pt ${FONT};`;
  const feet = [
    `@bottom-left { content: ${cssString(footLine(document, today))}; ${font} }`,
    `@bottom-right { content: "${number}"; width: ${FOOT.pageNumberWidth}pt; ${font} }`,
  ];
  return wholeHtml(document.title, paper, framed(document, setup), feet.join(' '));
}

/** For a phone, whose print engine may draw no feet. `foot` is a page of its own, to be stamped on the others. */
export function pagesAndFoot(document: PrintDocument, setup: PageSetup): { pages: string; foot: string } {
  const { paper, today } = setup;
  const style = `margin: 0 ${FOOT.pageNumberWidth}pt 0 0; font-size: ${FOOT.fontSize}pt`;
  return {
    pages: wholeHtml(document.title, paper, framed(document, setup)),
    foot: wholeHtml(document.title, paper, html`<p style="${style}">${footLine(document, today)}</p>`),
  };
}
