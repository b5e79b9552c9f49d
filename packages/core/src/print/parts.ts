import { html, markupOf, type Content, type Html } from './html';

function isThere(content: Content): boolean {
  return markupOf(content) !== '';
}

/** Nothing at all when it has no content. */
export function section(title: string, ...content: Content[]): Html {
  return content.some(isThere)
    ? html`<section>
        <h2>${title}</h2>
        ${content}
      </section>`
    : html``;
}

export function subheading(title: Content): Html {
  return html`<h3>${title}</h3>`;
}

export function strong(content: Content): Html {
  return html`<b>${content}</b>`;
}

/** The parts that are there, on one line. */
export function line(...parts: Content[]): Html {
  return html`${parts.filter(isThere).map((part, index) => [index > 0 && ' · ', part])}`;
}

export function paragraph(content: Content): Html {
  return isThere(content) ? html`<p>${content}</p>` : html``;
}

export function note(content: Content): Html {
  return isThere(content) ? html`<p class="note">${content}</p>` : html``;
}

/** Boxed, so that it stands out without colour. */
export function warning(content: Content): Html {
  return html`<p class="warning">${content}</p>`;
}

export function list(items: readonly Content[], { numbered = false } = {}): Html {
  const rows = items.map((item) => html`<li>${item}</li>`);
  if (rows.length === 0) return html``;
  return numbered
    ? html`<ol>
        ${rows}
      </ol>`
    : html`<ul>
        ${rows}
      </ul>`;
}

/** `widths` are percentages; without them the columns are equal. A cell past the last column goes under its row. */
export function table(
  headings: readonly Content[],
  rows: readonly (readonly Content[])[],
  widths: readonly number[] = [],
): Html {
  if (rows.length === 0) return html``;
  const head = headings.map(
    (heading, index) => html`<th style="width:${widths[index] ?? 100 / headings.length}%">${heading}</th>`,
  );
  const body = rows.map((cells) => {
    const under = cells.slice(headings.length);
    return html`<tbody>
      <tr>
        ${cells.slice(0, headings.length).map((cell) => html`<td>${cell}</td>`)}
      </tr>
      ${
        isThere(under) &&
        html`<tr>
          <td colspan="${headings.length}">${under}</td>
        </tr>`
      }
    </tbody>`;
  });
  return html`<table>
    <thead>
      <tr>
        ${head}
      </tr>
    </thead>
    ${body}
  </table>`;
}

/** Labels beside their values. */
export function facts(all: readonly { label: string; value: Content }[]): Html {
  const rows = all
    .filter(({ value }) => isThere(value))
    .map(
      ({ label, value }) =>
        html`<tr>
          <th>${label}</th>
          <td>${value}</td>
        </tr>`,
    );
  return rows.length > 0
    ? html`<table class="facts">
        ${rows}
      </table>`
    : html``;
}

/** Stays on one page, unless it is longer than a page. */
export function together(...content: Content[]): Html {
  return html`<div class="together">${content}</div>`;
}

export function writingLines(count: number): Html {
  return html`${Array.from({ length: count }, () => html`<div class="rule"></div>`)}`;
}
