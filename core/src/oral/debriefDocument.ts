import type { Standard } from '../content/index.ts';
import { html, printablePage } from '../print/index.ts';
import { formatDate } from '../time/index.ts';
import { debrief } from './debrief.ts';
import type { Oral } from './Oral.ts';

const CSS = `
h2 { display: flex; justify-content: space-between; gap: 1em; font-size: 1.1em; border-bottom-color: #bbb }
.miss { margin: 0.4em 0; break-inside: avoid }`;

const CAVEAT =
  'A practice oral, with spoken answers marked by the student or an instructor. It is not a forecast of the test.';

/** The debrief for an instructor: as a page to print, and as plain text to share. */
export function debriefDocument(
  oral: Oral,
  standard: Standard,
  startedAt: number,
): { html: string; text: string } {
  const { asked, right, unasked, tasks } = debrief(oral, standard);
  const title = `Mock oral debrief, ${formatDate(startedAt)}`;
  const summary = [
    `${right} of ${asked} right${unasked > 0 ? `. Ended early, with ${unasked} not asked` : ''}.`,
    `${standard.name}, ${standard.document}.`,
    CAVEAT,
  ];
  const sections = tasks.map(({ code, title: name, asked: count, misses, reread }) => ({
    heading: `${code} ${name}`,
    score: `${count - misses.length} of ${count}`,
    misses: misses.map(({ question, note, rightAnswer }) => ({
      prompt: question.prompt,
      lines: [
        ...(question.kind === 'computed'
          ? question.given.map(({ label, text }) => `${label}: ${text}`)
          : []),
        ...(note ? [note] : []),
        `Right answer: ${rightAnswer}`,
      ],
    })),
    reread: reread.length > 0 ? [`Reread: ${reread.join('; ')}`] : [],
  }));
  const trip = oral.briefing.map(({ label, text }) => `${label}: ${text}`);
  const paragraphs = (lines: string[]) => lines.map((line) => html`<p>${line}</p>`);

  return {
    html: printablePage({
      title,
      css: CSS,
      body: html`${paragraphs(summary)}
        ${sections.map(
          ({ heading, score, misses, reread }) =>
            html`<h2><span>${heading}</span> <span>${score}</span></h2>
              ${misses.map(({ prompt, lines }) => html`<div class="miss"><b>✗ ${prompt}</b>${paragraphs(lines)}</div>`)}
              <div class="muted">${paragraphs(reread)}</div>`,
        )}
        <h2>The trip</h2>
        ${paragraphs(trip)}`,
    }),
    text: [
      [title, ...summary],
      ...sections.map(({ heading, score, misses, reread }) => [
        `${heading}: ${score}`,
        ...misses.flatMap(({ prompt, lines }) => [
          `✗ ${prompt}`,
          ...lines.map((line) => `  ${line}`),
        ]),
        ...reread,
      ]),
      ['The trip', ...trip],
    ]
      .map((lines) => `${lines.join('\n')}\n`)
      .join('\n'),
  };
}
