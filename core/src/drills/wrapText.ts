/** Advance widths of Inter Bold in ems, rounded up. The lighter weights are no wider. */
const WIDTHS: [number, string][] = [
  [0.28, ' ijl'],
  [0.32, 'I’'],
  [0.36, ',.:;'],
  [0.4, '()/ft'],
  [0.44, '1r'],
  [0.48, '-°'],
  [0.6, '7FJLaceksvxz'],
  [0.64, '25Ebdghnopquy'],
  [0.68, '034689BPRSTZ'],
  [0.76, 'ACDGHKUVXY'],
  [0.8, 'NOQ'],
  [0.92, 'mw'],
];
const WIDEST = 1.04;

/** SVG text neither wraps nor measures itself, so the layout reckons its widths. */
export function widthOf(words: string, size: number): number {
  return [...words].reduce(
    (sum, letter) =>
      sum + size * (WIDTHS.find(([, letters]) => letters.includes(letter))?.[0] ?? WIDEST),
    0,
  );
}

export function wrapText(words: string, size: number, width: number): string[] {
  const lines: string[] = [];
  for (const word of words.split(' ')) {
    const last = lines.at(-1);
    if (last !== undefined && widthOf(`${last} ${word}`, size) <= width)
      lines[lines.length - 1] = `${last} ${word}`;
    else lines.push(word);
  }
  return lines;
}
