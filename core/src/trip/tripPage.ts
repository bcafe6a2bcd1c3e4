import { html, printablePage, type Html } from '../print/index.ts';
import { formatDate } from '../time/index.ts';
import type { Finding, Stage, Table, Worksheet } from '../worksheet/index.ts';
import { envelopeChart } from './loading/envelopeChart.ts';
import {
  TRANSCRIPTION_NOTICE,
  workLoading,
  workNavLog,
  workRunway,
  type Trip,
} from './workTrip.ts';

const CSS = `
body { font-size: 7pt; line-height: 1.2 }
.columns { display: flex; gap: 1.6em }
.columns > * { flex: 1; min-width: 0 }
h2 { display: flex; justify-content: space-between; gap: 1em }
.bad, .caution, .total { font-weight: 700 }
table, .working { margin: 0.25em 0 }
svg { display: block; height: 1.5in; margin: auto }
th, td { padding-top: 0 }
th + th, td + td { text-align: right }
footer { font-size: 6pt; margin-top: 0.7em; border-top: 1pt solid; padding-top: 0.3em }`;

const INK = {
  fontFamily: 'sans-serif',
  text: '#111',
  grid: '#777',
  envelope: '#444',
  outside: '#111',
};
const MARKS = { good: '✓', caution: '!', bad: '✗' };
/** With more legs than this, only the first one's working fits on the sheet. */
const MOST_LEGS_WORKED = 3;

const marked = ({ standing, text }: Finding) => `${MARKS[standing]} ${text}`;
const finding = (found: Finding) => html`<p class="${found.standing}">${marked(found)}</p>`;
const working = (stages: Stage[]) =>
  stages.map(
    ({ title, lines }) =>
      html`<p class="working">
        <i>${title}.</i>
        ${lines.map(({ label, text }) => html`<span class="muted">${label}:</span> ${text}. `)}
      </p>`,
  );

function table(content: Table | undefined) {
  if (!content) return null;
  const rows = content.rows.map(
    ({ cells, total }) =>
      html`<tr class="${total && 'total'}">
        ${cells.map((cell) => html`<td>${cell}</td>`)}
      </tr>`,
  );
  return html`<table>
    <tr>
      ${content.columns.map((name) => html`<th>${name}</th>`)}
    </tr>
    ${rows}
  </table>`;
}

function section(title: string, sheet: Worksheet | undefined, detail: Html | undefined) {
  const facts =
    sheet &&
    [...sheet.given, ...sheet.figures].map(({ label, text }) => html`${label}: <b>${text}</b>. `);
  return html`<section>
    <h2><span>${title}</span> <span>${sheet && marked(sheet.verdict)}</span></h2>
    <p>${facts ?? 'Not worked out yet.'}</p>
    ${detail}
  </section>`;
}

function loadingSection(trip: Trip) {
  const { value } = workLoading(trip);
  if (!value) return undefined;

  const { sheet, load } = value;
  return html` <div class="columns">
      <div>${table(sheet.table)}</div>
      <div>${envelopeChart(trip.aircraft, load, INK)}</div>
      <div>${sheet.findings.map(finding)}</div>
    </div>
    ${working(sheet.working)}`;
}

function runwaySection(sheet: Worksheet | undefined) {
  return sheet && html`${sheet.findings.map(finding)}${working(sheet.working)}`;
}

function navLogSection(sheet: Worksheet | undefined, legCount: number) {
  if (!sheet) return undefined;
  // The stages are the cruise, each leg, and then the fuel.
  const isCut = legCount > MOST_LEGS_WORKED;
  const stages = sheet.working.filter((_, index) => !isCut || index <= 1 || index > legCount);
  return html`${table(sheet.table)}${sheet.findings.map(finding)}${working(stages)}
  ${isCut && html`<p class="muted">The other legs are worked like the first.</p>`}`;
}

/** The whole assignment on one sheet, as HTML. A part with a bad field prints no figures. */
export function tripPage(trip: Trip, now: number): string {
  const [loading, takeoff, landing, navLog] = [
    workLoading(trip),
    workRunway(trip, 'takeoff'),
    workRunway(trip, 'landing'),
    workNavLog(trip),
  ].map(({ value }) => value?.sheet);
  const sheets = [loading, takeoff, landing, navLog].filter((sheet) => sheet !== undefined);
  const gathered = (part: 'assumptions' | 'sources') => [
    ...new Set(sheets.flatMap((sheet) => sheet[part])),
  ];

  return printablePage({
    title: `${trip.aircraft.name} trip plan, ${formatDate(now)}`,
    css: CSS,
    body: html`${section('Weight and balance', loading, loadingSection(trip))}
      <div class="columns">
        ${section('Takeoff', takeoff, runwaySection(takeoff))}
        ${section('Landing', landing, runwaySection(landing))}
      </div>
      ${section('Navigation log', navLog, navLogSection(navLog, trip.legs.length))}
      <footer>
        <p><b>${TRANSCRIPTION_NOTICE}</b></p>
        <p class="muted">${gathered('assumptions').join(' ')}</p>
        <p class="muted">${gathered('sources').join('. ')}</p>
      </footer>`,
  });
}
