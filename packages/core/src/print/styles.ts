/** Black on white, in the device's own fonts, which cover every script that it can type. */
export const FONT = "-apple-system, Roboto, 'Segoe UI', 'Helvetica Neue', Arial, sans-serif";

export const STYLES = `
* { margin: 0; padding: 0; box-sizing: border-box; }
body { font: 9.5pt/1.25 ${FONT}; color: #000; -webkit-text-size-adjust: none; }
h1, h2, h3, p, li, th, td { overflow-wrap: anywhere; text-align: left; }
h1 { font-size: 21pt; line-height: 1.2; }
h2 { font-size: 12.5pt; margin: 9pt 0 3pt; padding-bottom: 1pt; border-bottom: 1.25pt solid; }
h3 { font-size: 10.5pt; margin: 6pt 0 2pt; }
h2, h3, h2 + .note, thead { break-after: avoid; }
p { margin: 2pt 0; }
ol, ul { padding-left: 20pt; }
li { margin: 2pt 0; }
li::marker { font-weight: bold; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td { padding: 1.5pt 8pt 1.5pt 0; vertical-align: top; }
thead th { font-size: 8.5pt; vertical-align: bottom; }
th h3 { margin: 3pt 0 0; }
thead ~ tbody tr:first-child td { border-top: 0.5pt solid #888; }
td p { margin: 0; }
thead ~ tbody, tr, li, .together, footer { break-inside: avoid; }
header { margin-bottom: 6pt; }
header .title { display: flex; justify-content: space-between; gap: 12pt; }
header .born { font-size: 12pt; }
footer { orphans: 9; margin-top: 10pt; padding-top: 4pt; border-top: 0.5pt solid; font-size: 8pt; }
.facts tr { break-inside: auto; }
.facts th { width: 25%; font-weight: normal; color: #333; }
.facts th, .facts td { padding-top: 1pt; padding-bottom: 1pt; }
.note { font-size: 9pt; color: #333; }
.warning, td .warning { margin: 3pt 0; padding: 2pt 5pt; border: 1.25pt solid; font-weight: bold; }
.banner { margin: 6pt 0; padding: 4pt; border: 2.5pt solid; font-size: 14pt; font-weight: bold; text-align: center; }
.record + .record { margin-top: 4pt; border-top: 0.5pt solid #888; }
.record h3 { margin-top: 4pt; }
.field { display: inline-block; margin-right: 12pt; }
.label { font-size: 9pt; color: #333; }
.rule { height: 22pt; border-bottom: 0.5pt solid #888; }
`;
