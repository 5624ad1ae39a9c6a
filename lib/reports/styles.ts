import { LIGHT } from '@/lib/theme/colors';

const { text, muted, outline, card, grey, red } = LIGHT;

/** Paper is always light. Marks have a border and capitals, so that they survive a black-and-white copy. */
export const REPORT_STYLES = `
* { box-sizing: border-box }
html { background: ${card}; -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { margin: 0; padding-inline: 1px; color: ${text}; font: 9.5pt/1.3 Helvetica, Arial, Roboto, sans-serif; overflow-wrap: break-word }
h1 { margin: 0 0 6pt; padding-bottom: 4pt; border-bottom: 1.5pt solid ${text}; font-size: 16pt }
h2 { margin: 8pt 0 4pt; padding-bottom: 2pt; border-bottom: 0.5pt solid ${outline}; font-size: 8.5pt;
  text-transform: uppercase; break-after: avoid }
p { margin: 0 0 6pt }
.code { font-family: 'JetBrains Mono', Menlo, 'DejaVu Sans Mono', Consolas, monospace; font-size: 0.94em;
  font-variant-numeric: slashed-zero; font-variant-ligatures: none }
.quiet, .label, .note { color: ${muted} }
.label, .note { font-size: 7.5pt }
.label { break-after: avoid }
.strong { font-weight: bold }
.prose { white-space: pre-line }
.fact { display: inline-block; max-width: 100%; padding: 0 20pt 5pt 0; vertical-align: top }
.fact.wide { display: block; padding-right: 0 }
.mark { display: inline-block; padding: 1pt 3pt; border: 1pt solid; color: ${red.ink}; font-weight: bold }
.whole { break-inside: avoid }

table { width: 100%; table-layout: fixed; border-collapse: collapse }
th, td { padding: 0; text-align: start; vertical-align: top }
.grid { font-size: 8pt }
.grid th, .grid td { padding: 2.5pt 3pt; border: 0.5pt solid ${outline} }
.grid th { background: ${grey.tint}; font-size: 7.5pt }
.grid tr { break-inside: avoid }
.grid tr.long { break-inside: auto }
.grid tr.band { break-after: avoid; background: ${grey.tint} }
.grid tr.total { break-before: avoid; font-weight: bold }
.grid .blank { height: 30pt }

.record + .record { break-before: page }
.record .fact:not(.wide) { width: 25%; padding-right: 8pt }
.running { padding-bottom: 6pt; color: ${muted}; font-size: 8pt }
.record h1 .mark { float: right; font-size: 11pt }
.record .space { height: 46pt }
.record .note { margin: 5pt 0 0 }
`;
