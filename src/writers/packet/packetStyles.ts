import { LIGHT_PALETTE } from '../../constants/palette';
import type { Markup } from './html';

const { band, text, secondary, border, well, card, tones } = LIGHT_PALETTE;

/** `legend` is printed at the top of every page. It must be the app's own text, because it is not escaped. */
export function renderStyles(legend: string): Markup {
  return {
    markup: `<style>
@page {
  size: letter;
  margin: 0.75in;
  @top-center { content: "${legend}"; font: bold 8pt Helvetica, Arial, sans-serif; }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 8pt Helvetica, Arial, sans-serif; }
}
body { max-width: 60rem; margin: 0 auto; padding: 1.25rem; background: ${card}; color: ${text}; font: 15px/1.45 Helvetica, Arial, sans-serif; overflow-wrap: break-word; }
h1, h2, a { color: ${band}; }
h1 { margin: 0.6em 0 0.2em; font-size: 2em; line-height: 1.2; }
h2 { margin-top: 2em; padding-bottom: 0.2em; border-bottom: 2px solid; }
h3 { margin: 1.5em 0 0.3em; }
h4 { margin: 1em 0 0.3em; }
h2, h3, h4, h3 + .muted, figcaption { break-after: avoid; }
p { margin: 0.35em 0; }
p, td, dd { white-space: pre-wrap; }
.muted, dt, figcaption { color: ${secondary}; }
.notice { padding: 0.5em 0.8em; border-left: 4px solid ${tones.warning.text}; background: ${tones.warning.fill}; }
.score { color: ${band}; font-size: 2em; }
.bullet { display: list-item; margin-left: 1.5em; }
dl { margin: 0.5em 0; }
dl div { display: flex; gap: 1em; margin: 0.2em 0; }
dt { flex: 0 0 min(10em, 30%); }
dd { min-width: 0; margin: 0; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 0.92em; }
th, td { padding: 0.4em 0.5em; border: 1px solid ${border}; text-align: left; vertical-align: top; }
th { background: ${well}; }
tr, img { break-inside: avoid; }
img { display: block; max-width: 100%; max-height: 6in; margin: 0.6em 0; border: 1px solid ${border}; }
figure { margin: 1em 0; padding-left: 1em; border-left: 3px solid ${border}; }
blockquote { margin: 0; }
footer { margin-top: 3em; }
@media screen { .table { overflow-x: auto; } table { min-width: 44rem; } }
@media print { body { max-width: none; padding: 0 1px; font-size: 10pt; } a { color: inherit; text-decoration: none; } }
</style>`,
  };
}
