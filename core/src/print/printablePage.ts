import { html, type Html } from './html.ts';

const BASE_CSS = `
@page { margin: 0.4in }
* { box-sizing: border-box; margin: 0; padding: 0 }
body { font: 10pt/1.3 Helvetica, Arial, sans-serif; color: #111; overflow-wrap: break-word }
h1 { font-size: 1.8em }
h2 { font-size: 1.25em; border-bottom: 1pt solid; margin: 0.7em 0 0.3em; break-after: avoid }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
th, td { text-align: left; vertical-align: top; padding: 0.1em 0.5em 0.1em 0; border-bottom: 0.5pt solid #bbb }
tr { break-inside: avoid }
.muted { color: #555 }`;

/** A whole black-on-white document that needs nothing from the network. */
export function printablePage({
  title,
  css = '',
  body,
}: {
  title: string;
  css?: string;
  body: Html;
}): string {
  const style: Html = { markup: `<style>${BASE_CSS}${css}</style>` };
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${title}</title>
        ${style}
      </head>
      <body>
        <h1>${title}</h1>
        ${body}
      </body>
    </html>`.markup;
}
