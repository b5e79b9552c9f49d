/** Black on white, in the device's own fonts, which cover every script that it can type. */
export const FONT = "-apple-system, Roboto, 'Segoe UI', 'Helvetica Neue', Arial, sans-serif";

export const STYLES = `
* { margin: 0; padding: 0; box-sizing: border-box; }
body { font: 10pt/1.3 ${FONT}; color: #000; -webkit-text-size-adjust: none; }
h1, h2, h3, p, li, th, td { overflow-wrap: anywhere; text-align: left; }
h1 { font-size: 21pt; line-height: 1.2; }
h2 { font-size: 12.5pt; margin: 11pt 0 3pt; padding-bottom: 1pt; border-bottom: 1.25pt solid; }
h3 { font-size: 10.5pt; margin: 6pt 0 2pt; }
h2, h3, thead { break-after: avoid; }
p { margin: 2pt 0; }
ol, ul { padding-left: 20pt; }
li { margin: 2pt 0; }
li::marker { font-weight: bold; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td { padding: 2pt 8pt 2pt 0; vertical-align: top; }
thead th { font-size: 8.5pt; }
thead + tbody td { border-top: 0.5pt solid #888; }
td p { margin: 0; }
tr, li, .together, footer { break-inside: avoid; }
header { margin-bottom: 6pt; }
header .title { display: flex; justify-content: space-between; gap: 12pt; }
header .born { font-size: 12pt; }
footer { margin-top: 12pt; padding-top: 4pt; border-top: 0.5pt solid; font-size: 8pt; }
.facts th { width: 25%; font-weight: normal; color: #333; }
.facts th, .facts td { padding-top: 1pt; padding-bottom: 1pt; }
.note { font-size: 9pt; color: #333; }
.warning, td .warning { margin: 3pt 0; padding: 2pt 5pt; border: 1.25pt solid; font-weight: bold; }
.banner { margin: 6pt 0; padding: 4pt; border: 2.5pt solid; font-size: 14pt; font-weight: bold; text-align: center; }
.rule { height: 22pt; border-bottom: 0.5pt solid #888; }
`;
