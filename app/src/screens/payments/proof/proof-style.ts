import { Markup } from './markup';

// The system's own fonts cover every script that the device can type.
export const PROOF_STYLE = new Markup(`
@page { margin: 14mm }
* { box-sizing: border-box; margin: 0 }
body { font: 10pt/1.4 -apple-system, Roboto, 'Segoe UI', Helvetica, Arial, sans-serif; color: #18181b; overflow-wrap: anywhere }
header { padding-bottom: 10pt; border-bottom: 2pt solid #0067d8 }
h1 { font-size: 22pt; line-height: 1.2 }
h2 { font-size: 13pt; margin-top: 18pt; padding-bottom: 4pt; border-bottom: 1pt solid #18181b; break-after: avoid }
h2 + p, table + p { margin-top: 4pt }
h3 { font-size: 11pt }
.spread { display: flex; justify-content: space-between; align-items: baseline; gap: 16pt }
.spread > :last-child:not(:first-child) { flex: none; text-align: right }
.large { font-size: 13pt; font-weight: 600 }
.quiet, th, figcaption { color: #5f5f69; font-size: 9pt; font-weight: 400 }
.reading { margin-top: 12pt; break-inside: avoid }
table { width: 100%; margin-top: 4pt; border-collapse: collapse; font-variant-numeric: tabular-nums }
.reading table { table-layout: fixed }
th, td { padding: 2.5pt 0 2.5pt 8pt; border-bottom: 0.5pt solid #d4d4d8; text-align: right; vertical-align: top }
th:first-child, td:first-child, .text { text-align: left }
th:first-child, td:first-child { padding-left: 0 }
tr { break-inside: avoid }
.days td { padding-top: 8pt }
.subtotal td { font-weight: 600 }
.sum td { font-weight: 600; border-bottom: 0 }
figure { margin-top: 14pt; break-inside: avoid }
figure svg { display: block; width: 100%; max-height: 236mm; margin-top: 4pt }
.missing { margin-top: 12pt; padding: 8pt 10pt; border: 1pt dashed #874d00; color: #874d00 }
`);
