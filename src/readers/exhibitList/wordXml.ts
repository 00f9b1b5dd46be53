import { XMLParser } from 'fast-xml-parser';
import type { ReportProgress } from '../../types/progress';

/** An element in fast-xml-parser's ordered form: `{ 'w:p': children, ':@': attributes }`, or `{ '#text': text }`. */
export type XmlNode = Record<string, unknown>;

const ATTRIBUTES_KEY = ':@';

/** The content of an element that matches one of `stopNodes` is left as unparsed text. */
export function parseXml(xml: string, stopNodes: string[] = []): XmlNode {
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    trimValues: false,
    htmlEntities: true,
    stopNodes,
  });
  return { root: parser.parse(xml) };
}

/** Parses each table row by itself, because one call for a long table would block Cancel. */
export async function parseDocumentXml(xml: string, reportProgress: ReportProgress): Promise<XmlNode> {
  const document = parseXml(xml, ['*.w:tr']);
  const rows = findElements(document, 'w:tr');
  for (const [index, row] of rows.entries()) {
    await reportProgress(index, rows.length);
    row['w:tr'] = listChildren(parseXml(String(listChildren(row)[0]?.['#text'] ?? '')));
  }
  return document;
}

export function getTagName(node: XmlNode): string {
  return Object.keys(node).find((key) => key !== ATTRIBUTES_KEY) ?? '';
}

export function listChildren(node: XmlNode | undefined): XmlNode[] {
  const children = node?.[getTagName(node)];
  return Array.isArray(children) ? children : [];
}

export function findChild(node: XmlNode | undefined, tagName: string): XmlNode | undefined {
  return listChildren(node).find((child) => tagName in child);
}

/** The outermost descendants named `tagName`, which content controls and tracked insertions can wrap. */
export function findElements(node: XmlNode | undefined, tagName: string): XmlNode[] {
  return listChildren(node).flatMap((child) => (tagName in child ? [child] : findElements(child, tagName)));
}

export function getAttribute(node: XmlNode | undefined, name: string): string | undefined {
  return (node?.[ATTRIBUTES_KEY] as Record<string, string> | undefined)?.[name];
}

/** The `w:val` attribute of the child named `tagName`, which is how Word stores a property. */
export function getProperty(node: XmlNode | undefined, tagName: string): string | undefined {
  return getAttribute(findChild(node, tagName), 'w:val');
}
