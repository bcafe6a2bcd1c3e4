import { describe, expect, test } from 'vitest';

import procedures from '../../../content/aircraft/cessna-162/procedures.json' with { type: 'json' };
import { layOutChecklist } from './layOutChecklist.ts';
import { widthOf } from './wrapText.ts';

describe.each(procedures)('$title', (procedure) => {
  const { bounds, marks } = layOutChecklist(procedure);
  const texts = marks.filter((mark) => mark.kind === 'text');

  test('prints every word of every step, in order', () => {
    let rest = texts.map(({ words }) => words).join(' ');
    for (const { number, control, action, detail } of procedure.steps) {
      const printed = [number, control, action.replace(';', ''), detail ?? ''].join(' ').trim();
      expect(rest).toContain(printed);
      rest = rest.slice(rest.indexOf(printed) + printed.length);
    }
  });

  test('frames the memory steps, in bold, and no others', () => {
    const frames = marks.filter((mark) => mark.kind === 'memory-frame');
    const numbers = texts.filter(({ words }) => /^\d+$/.test(words));
    const framed = numbers.map(({ y }) =>
      frames.some(({ box }) => y > box.y && y < box.y + box.height),
    );
    const memory = procedure.steps.map((step) => step.memory);
    expect(framed).toEqual(memory);
    expect(numbers.map(({ bold }) => bold)).toEqual(memory);
  });

  test('keeps all text on the page and clear of its neighbours', () => {
    const spans = texts.map(({ x, y, words, size, anchor }) => {
      const left = anchor === 'end' ? x - widthOf(words, size) : x;
      return { y, left, right: left + widthOf(words, size) };
    });
    spans.forEach(({ y, left, right }, index) => {
      const before = spans[index - 1];
      expect(left).toBeGreaterThan(before?.y === y ? before.right : 0);
      expect(right).toBeLessThan(bounds.width);
      expect(y).toBeLessThan(bounds.height);
    });
  });
});
