import { renderHtml, type Content, type Markup } from './html';

export interface PacketSection {
  id: string;
  title: string;
  /** Each is rendered only when it is written, so that one image at a time is in memory. */
  pieces: (() => Markup | Promise<Markup>)[];
}

interface TableSectionInput<Item> extends Omit<PacketSection, 'pieces'> {
  /** Each column's width in percent. */
  widthsByHeading: Record<string, number>;
  items: readonly Item[];
  listCells: (item: Item, index: number) => Content[];
  summary?: string;
}

export function createTableSection<Item>({
  id,
  title,
  widthsByHeading,
  items,
  listCells,
  summary,
}: TableSectionInput<Item>): PacketSection {
  if (items.length === 0) return { id, title, pieces: [] };
  const headerCells = Object.entries(widthsByHeading).map(
    ([heading, width]) => renderHtml`<th scope="col" style="width:${width}%">${heading}</th>`,
  );
  const summaryLine = summary !== undefined && renderHtml`<p class="muted">${summary}</p>`;
  const renderRow = (item: Item, index: number) =>
    renderHtml`<tr>${listCells(item, index).map((cell) => renderHtml`<td>${cell}</td>`)}</tr>\n`;
  return {
    id,
    title,
    pieces: [
      () =>
        renderHtml`<div class="table" tabindex="0"><table><thead><tr>${headerCells}</tr></thead><tbody>\n`,
      ...items.map((item, index) => () => renderRow(item, index)),
      () => renderHtml`</tbody></table></div>${summaryLine}\n`,
    ],
  };
}
