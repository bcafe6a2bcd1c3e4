import { Parser } from 'htmlparser2';

import { addToSheet, problemAt } from './addToSheet.ts';
import type { CardSheet, FoundCard } from './CardSheet.ts';

const BREAKS_LINE = new Set(['div', 'p', 'li', 'tr', 'hr', 'h1', 'h2', 'h3', 'h4']);
const HOLDS_NO_TEXT = new Set(['script', 'style']);
/** What stands in for a tag whose loss would change the meaning, as 10² becoming 102 would. */
const MARKS: Record<string, string> = { br: '\n', img: ' [picture] ', sup: '^', td: ' ', th: ' ' };
const ONLY_MEDIA = /^(\[(picture|sound)\]\s*)+$/;
const CLOZE = /\{\{c\d+::([^{}]*?)(?:::([^{}]*))?\}\}/g;

function htmlToText(html: string): string {
  let text = '';
  let hidden = false;
  let lineOpen = false;
  const write = (part: string): void => {
    text += part;
    if (part !== ' ') lineOpen = part !== '\n';
  };
  const onTag = (name: string, opening: boolean): void => {
    if (HOLDS_NO_TEXT.has(name)) hidden = opening;
    if (BREAKS_LINE.has(name) && lineOpen) write('\n');
    if (opening && Object.hasOwn(MARKS, name)) write(MARKS[name] ?? '');
  };
  new Parser({
    onopentag: (name) => onTag(name, true),
    onclosetag: (name) => onTag(name, false),
    ontext: (part) => hidden || write(part.replace(/[^\S\n]+/g, ' ')),
  }).end(html.replace(/\[sound:[^[\]]*\]/g, ' [sound] '));
  return text
    .replace(/ +/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .trim();
}

/** Adds a note whose fields are Anki's HTML. A cloze note asks for all of its gaps at once. */
export function addAnkiNote(sheet: CardSheet, note: FoundCard, html = true): void {
  const [front = '', back = ''] = [note.question, note.answer].map((field) =>
    html ? htmlToText(field) : field,
  );
  if (ONLY_MEDIA.test(front) || ONLY_MEDIA.test(back)) {
    sheet.problems.push(
      problemAt(note.line, 'One side is only a picture or a sound', `${front} ${back}`),
    );
    return;
  }
  const gaps = [...front.matchAll(CLOZE)].map(([, hidden]) => hidden);
  addToSheet(sheet, {
    line: note.line,
    question: front.replace(CLOZE, (_gap, _hidden, hint?: string) => `[${hint ?? '…'}]`),
    answer: `${gaps.join('; ')}\n${back}`,
    category: note.category?.split(/::|\p{Cc}/u).join(' / '),
  });
}
