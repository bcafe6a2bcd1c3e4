import { html, printablePage, type Html } from '../print/index.ts';
import { formatDate } from '../time/index.ts';
import { figure, type Finding, type Line, type Table, type Worksheet } from '../worksheet/index.ts';
import { envelopeChart } from './loading/envelopeChart.ts';
import {
  TRANSCRIPTION_NOTICE,
  workLoading,
  workNavLog,
  workRunway,
  type Trip,
} from './workTrip.ts';

const CSS = `
body { font-size: 7pt; line-height: 1.25 }
.columns { display: flex; gap: 1.6em }
.columns > * { flex: 1; min-width: 0 }
.verdict { font-size: 1.15em; font-weight: 700; margin: 0.15em 0 }
.bad, .caution, .total { font-weight: 700 }
table, .working { margin: 0.3em 0 }
th + th, td + td { text-align: right }
footer { margin-top: 0.7em; border-top: 1pt solid; padding-top: 0.3em }`;

const INK = {
  fontFamily: 'sans-serif',
  text: '#111',
  grid: '#777',
  envelope: '#444',
  outside: '#111',
};
const MARKS = { good: '✓', caution: '!', bad: '✗' };
/** The working for more legs than this would run onto a second sheet. */
const MOST_LEGS_WORKED = 3;

const finding = ({ standing, text }: Finding) =>
  html`<p class="${standing}">${MARKS[standing]} ${text}</p>`;
const inline = (lines: Line[]) =>
  html`<p>${lines.map(({ label, text }) => html`${label}: <b>${text}</b>. `)}</p>`;
const working = (lines: Line[]) =>
  html`<div class="working">
    ${lines.map(({ label, text }) => html`<p><span class="muted">${label}:</span> ${text}</p>`)}
  </div>`;
const summary = ({ given, verdict, figures }: Worksheet) =>
  html`<div class="verdict">${finding(verdict)}</div>
    ${inline([...given, ...figures])}`;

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

function section(title: string, content: Html | undefined) {
  return html`<section>
    <h2>${title}</h2>
    ${content ?? html`<p>Not worked out yet.</p>`}
  </section>`;
}

function loadingSection(trip: Trip) {
  const { value } = workLoading(trip);
  if (!value) return undefined;

  const { sheet, load } = value;
  const loggedGal = workNavLog(trip).value?.burnGal ?? load.burnGal;
  const mismatch =
    loggedGal !== load.burnGal &&
    finding({
      standing: 'caution',
      text: `The navigation log burns ${figure(loggedGal)} gal, not ${figure(load.burnGal)}`,
    });
  return html`${summary(sheet)}
    <div class="columns">
      <div>${table(sheet.table)}</div>
      <div>${sheet.findings.map(finding)}${mismatch}</div>
      <div>${working(sheet.working)}</div>
      <div>${envelopeChart(trip.aircraft, load, INK)}</div>
    </div>`;
}

function runwaySection(sheet: Worksheet | undefined) {
  return sheet && html`${summary(sheet)}${sheet.findings.map(finding)}${working(sheet.working)}`;
}

function navLogSection(sheet: Worksheet | undefined, legCount: number) {
  if (!sheet) return undefined;
  const unworked =
    sheet.table?.rows.slice(MOST_LEGS_WORKED, legCount).map(({ cells }) => cells[0]) ?? [];
  return html`${summary(sheet)}${table(sheet.table)}${sheet.findings.map(finding)}
  ${working(sheet.working.filter(({ label }) => !unworked.includes(label)))}
  ${unworked.length > 0 && html`<p class="muted">The other legs are worked in the same way.</p>`}`;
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
    body: html`${section('Weight and balance', loadingSection(trip))}
      <div class="columns">
        ${section('Takeoff', runwaySection(takeoff))} ${section('Landing', runwaySection(landing))}
      </div>
      ${section('Navigation log', navLogSection(navLog, trip.legs.length))}
      <footer>
        <p><b>${TRANSCRIPTION_NOTICE}</b></p>
        <p class="muted">${gathered('assumptions').join(' ')}</p>
        <p class="muted">${gathered('sources').join('. ')}</p>
      </footer>`,
  });
}
