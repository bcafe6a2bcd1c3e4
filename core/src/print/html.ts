/** Markup that is safe to put in a page as it is. */
export interface Html {
  readonly markup: string;
}

type Content = Html | string | number | false | null | undefined | readonly Content[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function markupOf(content: Content): string {
  if (content === false || content == null) return '';
  if (typeof content !== 'object')
    return String(content).replace(/[&<>"']/g, (mark) => ENTITIES[mark] ?? mark);
  return 'markup' in content ? content.markup : content.map(markupOf).join('');
}

/** A template tag that escapes every value except nested `html`, so that text stays text. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Html {
  return { markup: parts.map((part, index) => part + markupOf(values[index])).join('') };
}
