import { escapeMarkup } from '../../utils/escapeMarkup';
import { isBlank } from '../../utils/text';

/** Markup that is safe to write. Only `renderHtml` makes it from user text. */
export interface Markup {
  markup: string;
}

export type Content = string | number | false | null | Markup | readonly Content[];

function serializeContent(content: Content | undefined): string {
  if (typeof content === 'string') return escapeMarkup(content);
  if (typeof content === 'number') return String(content);
  if (!content) return '';
  return 'markup' in content ? content.markup : content.map(serializeContent).join('');
}

/** A template tag that escapes every interpolated string. */
export function renderHtml(templateParts: TemplateStringsArray, ...contents: Content[]): Markup {
  return { markup: templateParts.map((part, index) => part + serializeContent(contents[index])).join('') };
}

/** Renders a definition list of the values that are not blank. */
export function renderFacts(valuesByLabel: Record<string, string>): Markup {
  const rows = Object.entries(valuesByLabel)
    .filter(([, value]) => !isBlank(value))
    .map(([label, value]) => renderHtml`<div><dt>${label}</dt><dd>${value}</dd></div>`);
  return renderHtml`<dl>${rows}</dl>`;
}
