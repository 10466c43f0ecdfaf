import { markup } from './markup';

/**
 * The printer sets the page size and margins. Nothing relies on a background, which a printer may drop. A strength is
 * an inline block, so that "25-100 mg" does not break at its hyphen.
 */
const PAGE_STYLES = markup`
* { box-sizing: border-box; margin: 0; }
html { background: #fff; color-scheme: light; -webkit-text-size-adjust: 100%; }
body { font: 9pt/1.32 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; color: #111; overflow-wrap: anywhere;
  font-variant-ligatures: none; font-variant-numeric: tabular-nums; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
b { font-weight: 600; }
.quiet, .zero { color: #555; }
.strength { display: inline-block; }
.typed { white-space: pre-line; text-align: left; }
.block, tr { break-inside: avoid; page-break-inside: avoid; }
.block { padding-top: .7em; }
.new-page { break-before: page; page-break-before: always; }

header { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: flex-end; gap: .4em 2em;
  padding-bottom: .9em; border-bottom: 2pt solid #0b6e66; }
.kicker { font-weight: 700; letter-spacing: .1em; text-transform: uppercase; color: #0b6e66; }
h1 { font-size: 2.6em; line-height: 1.2; letter-spacing: -.01em; }
.facts { display: flex; gap: 2.2em; font-size: 1.15em; }
.facts dt { font-size: .8em; color: #555; }
.facts dd { font-weight: 600; }
.allergies { display: flex; gap: 1em; margin-top: .9em; padding: .55em .8em; border: 1.2pt solid #111; border-radius: 3pt; font-size: 1.15em; }
.allergies > b { flex: none; font-weight: 700; }
.disclaimer { margin-top: .9em; font-size: .89em; color: #444; break-inside: avoid; }

.heading { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: baseline; gap: 0 1.5em; padding: .9em 0 .45em; }
h2 { font-size: 1.4em; }
.empty { padding-top: .5em; border-top: 1pt solid #111; }
.summary { display: flex; align-items: center; gap: 1.2em; padding-bottom: .7em; }
.total { flex: none; font-size: 2.9em; font-weight: 700; line-height: 1; color: #0b6e66; }
.summary b { font-size: 1.15em; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 1em; }
th, td { padding: .22em .6em .22em 0; text-align: left; vertical-align: top; }
thead th { font-size: .84em; font-weight: 600; color: #444; vertical-align: bottom; border-bottom: 1pt solid #111; }
tbody tr { border-top: .5pt solid #ccc; }
tbody { border-bottom: .5pt solid #ccc; }
.number { padding-right: 0; text-align: right; }
.list td { padding: .42em 1.2em .42em 0; }
.list td:last-child { padding-right: 0; }
.list .name { font-size: 1.12em; line-height: 1.2; }
.mark { width: fit-content; margin-top: .25em; padding: 0 .4em; border: 1pt solid #111; border-radius: 2pt; font-size: .92em; font-weight: 700; }
.percent { display: inline-block; width: 2.9em; }
.missed { padding: 0 .2em; border: 1pt solid #111; border-radius: 1.5pt; font-weight: 700; }
.late, .skipped, .notLogged { font-weight: 700; }
.notLogged { font-style: italic; }

.screen-only { display: none; }
.legend { display: flex; flex-wrap: wrap; gap: .1em 1.4em; padding: .5em 0 .3em; font-size: .84em; color: #444; }
.grid { width: var(--grid-width); font-size: .86em; }
.grid th, .grid td { padding: .1em 0; text-align: center; }
.grid td { border-left: .5pt solid #ddd; white-space: nowrap; }
.grid thead th { font-size: .9em; white-space: nowrap; }
.grid thead i { display: block; font-style: normal; font-weight: 400; }
.grid .name { width: 14em; padding-right: .4em; font-weight: 600; text-align: left; }
.grid thead .name { font-size: 1em; color: #111; }
.grid .time { width: 5.6em; padding-right: .4em; font-size: 1em; font-weight: 400; text-align: right; white-space: nowrap; }
.grid .flag { background: #e8e8e8; }
.grid .missed { padding: 0 .08em; line-height: 1; }
.grid tr, .doses tbody tr { border-top-color: #e6e6e6; }
.grid tbody .first, .doses tbody .first { border-top-color: #aaa; }

.doses { font-size: .94em; line-height: 1.2; }
.doses td { padding-top: .14em; padding-bottom: .14em; }
.doses td:first-child { font-weight: 600; }
.doses b { font-weight: 400; }
.doses .wide-note { border-top: 0; color: #333; }
.doses .wide-note .typed { font-style: italic; }

@page { @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 7.5pt Roboto, Arial, sans-serif; color: #555; } }
`;

/**
 * The in-app preview shows the same document, with each table row as a stack that fits a phone.
 * `-apple-system-body` follows the text size on iOS; Android's web view does so by itself.
 */
const SCREEN_STYLES = markup`
@media screen { body { padding: 20px 16px 32px; font-size: 15px; font: -apple-system-body; } .frame { overflow-x: auto; } }
@media screen and (max-width: 760px) {
  h1 { font-size: 2em; }
  header { display: block; }
  .facts { margin-top: .4em; font-size: 1em; }
  .allergies { display: block; font-size: 1em; }
  .heading { display: block; padding-top: 1.2em; }
  .summary { display: block; }
  .summary .quiet { font-size: .89em; }
  table:not(.grid), table:not(.grid) > tbody { display: block; border-bottom: 0; }
  table:not(.grid) > thead, .zero, .doses td:empty { display: none; }
  table:not(.grid) > tbody > tr { display: flex; flex-wrap: wrap; gap: .1em .8em; padding: .6em 0; }
  table:not(.grid) td { padding: 0; }
  .list td, .regimen, .doses td:first-child, .doses td:last-child { width: 100%; }
  .adherence .name { width: 100%; }
  .percent { width: auto; }
  [data-label]::before { content: attr(data-label) ' '; color: #555; }
  .block + .block > .frame:first-child { margin-top: -.7em; }
  .doses { font-size: 1em; line-height: inherit; }
  .doses b { font-weight: 600; }
  .doses td:first-child { margin: .5em 0 .4em; color: #0b6e66; font-weight: 700; }
  .doses td:nth-child(2):not(.typed) { width: 4.6em; }
  .doses td:nth-child(3) { width: calc(100% - 5.5em); }
  .doses td:nth-child(4), .doses td:last-child { margin-left: 5.4em; }
  .doses td:nth-child(6) { color: #555; }
  table.doses > tbody > tr.wide-note { margin-top: -.5em; padding-top: 0; }
  .screen-only { display: inline; }
  .grid { width: auto; }
  .grid .time { min-width: 5.2em; }
  .grid .name { position: sticky; left: 0; width: 7.5em; min-width: 7.5em; background: #fff; }
  .grid thead th { min-width: 1.9em; white-space: normal; overflow-wrap: normal; }
}
`;

export const STYLES = markup`<style>${PAGE_STYLES}${SCREEN_STYLES}</style>`;
