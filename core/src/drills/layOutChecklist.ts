import type { Rect } from './panelSchema.ts';
import type { Procedure, Step } from './procedureSchema.ts';
import { branchOpenedBy } from './routes.ts';
import { widthOf, wrapText } from './wrapText.ts';

interface Type {
  size: number;
  bold: boolean;
  tone: 'text' | 'muted' | 'reversed' | 'condition';
}

export type ChecklistMark =
  | ({ kind: 'text'; x: number; y: number; words: string; anchor: 'start' | 'end' } & Type)
  | { kind: 'leader'; y: number; from: number; to: number }
  | { kind: 'memory-frame' | 'memory-tab'; box: Rect };

/** A procedure as a picture: marks to draw in order, on a page. */
export interface Checklist {
  bounds: Rect;
  marks: ChecklistMark[];
}

const WIDTH = 400;
const MARGIN = 14;
const NUMBER_END = 40;
const STEP_START = 48;
const STEP_END = WIDTH - MARGIN - 10;
const STEP_SIZE = 14;
const SHORTEST_LEADER = 14;

const TITLE: Type = { size: 20, bold: true, tone: 'text' };
const SMALL: Type = { size: 11.5, bold: false, tone: 'muted' };
const CONDITION: Type = { size: 14, bold: true, tone: 'condition' };

/** A page that is written from the top down. */
class Page {
  marks: ChecklistMark[] = [];
  y = 10;

  newLine({ size }: Type): void {
    this.y += size * 1.3;
  }

  write(words: string, x: number, type: Type, anchor: 'start' | 'end' = 'start'): void {
    this.marks.push({ kind: 'text', x, y: this.y, words, anchor, ...type });
  }

  paragraph(words: string, x: number, type: Type): void {
    for (const line of wrapText(words, type.size, STEP_END - x)) {
      this.newLine(type);
      this.write(line, x, type);
    }
  }
}

function writeStep(page: Page, { number, control, action, detail, memory }: Step): void {
  const type: Type = { size: STEP_SIZE, bold: memory, tone: 'text' };
  const controlEnd = STEP_START + widthOf(control, STEP_SIZE);
  const room = STEP_END - controlEnd - SHORTEST_LEADER;
  const lines = action.split('; ').flatMap((clause) => wrapText(clause, STEP_SIZE, room));

  page.y += 5;
  lines.forEach((line, index) => {
    page.newLine(type);
    if (index === 0) {
      page.write(String(number), NUMBER_END, type, 'end');
      page.write(control, STEP_START, type);
      page.marks.push({
        kind: 'leader',
        y: page.y,
        from: controlEnd + 3,
        to: STEP_END - widthOf(line, STEP_SIZE) - 3,
      });
    }
    page.write(line, STEP_END, type, 'end');
  });
  if (detail) page.paragraph(detail, STEP_START, SMALL);
}

function writeMemorySteps(page: Page, steps: Step[]): void {
  page.y += 10;
  const top = page.y;
  page.marks.push({ kind: 'memory-tab', box: { x: MARGIN, y: top, width: 112, height: 18 } });
  page.y += 13;
  page.write('FROM MEMORY', MARGIN + 10, { size: 11, bold: true, tone: 'reversed' });
  page.y += 2;
  for (const step of steps) writeStep(page, step);
  page.y += 11;
  page.marks.push({
    kind: 'memory-frame',
    box: { x: MARGIN, y: top, width: WIDTH - 2 * MARGIN, height: page.y - top },
  });
}

interface Run {
  /** The branch's condition, on the run that opens it. */
  condition: string | undefined;
  memory: boolean;
  steps: Step[];
}

/** Neighbouring steps of one branch and one kind. A note ends a run. */
function runsOf(procedure: Procedure): Run[] {
  const runs: Run[] = [];
  procedure.steps.forEach((step, index, steps) => {
    const previous = steps[index - 1];
    const condition = branchOpenedBy(procedure, step)?.condition;
    if (previous?.memory === step.memory && !previous.note && !condition)
      runs.at(-1)?.steps.push(step);
    else runs.push({ condition, memory: step.memory, steps: [step] });
  });
  return runs;
}

export function layOutChecklist(procedure: Procedure): Checklist {
  const page = new Page();
  page.paragraph(procedure.title, MARGIN, TITLE);
  page.y += 3;
  page.paragraph(procedure.subtitle, MARGIN, { ...SMALL, size: 13 });
  page.y += 4;

  for (const { condition, memory, steps } of runsOf(procedure)) {
    if (condition) {
      page.y += 12;
      page.paragraph(condition, MARGIN, CONDITION);
    }
    if (memory) writeMemorySteps(page, steps);
    else for (const step of steps) writeStep(page, step);

    const note = steps.at(-1)?.note;
    if (note) {
      page.y += 5;
      page.paragraph(`Note: ${note}`, STEP_START, { size: 13, bold: false, tone: 'text' });
    }
  }

  page.y += 8;
  for (const note of [...procedure.notes, `${procedure.source}. For study, not for flight.`]) {
    page.y += 5;
    page.paragraph(note, MARGIN, SMALL);
  }
  return {
    bounds: { x: 0, y: 0, width: WIDTH, height: Math.ceil(page.y + MARGIN + 4) },
    marks: page.marks,
  };
}
