import { expect, test } from 'vitest';
import { html } from './html.ts';
import { printablePage } from './printablePage.ts';

test('text stays text, in an element and in an attribute', () => {
  const typed = `<b>"Tom" & 'Jo'</b>`;
  const escaped = '&lt;b&gt;&quot;Tom&quot; &amp; &#39;Jo&#39;&lt;/b&gt;';
  expect(html`<p title="${typed}">${typed}</p>`.markup).toBe(
    `<p title="${escaped}">${escaped}</p>`,
  );
});

test('nests markup and lists, and leaves out what is absent', () => {
  const items = ['a<', 0].map((item) => html`<i>${item}</i>`);
  expect(html`<p>${items}${false}${null}${undefined}</p>`.markup).toBe(
    '<p><i>a&lt;</i><i>0</i></p>',
  );
});

test('a page escapes its title', () => {
  expect(printablePage({ title: '</title><script>', body: html`` })).not.toContain('<script>');
});
