import { formatOrdinal } from '../../rules/numbering/exhibitNumbers';
import { findChild, findElements, getAttribute, getProperty, type XmlNode } from './wordXml';

function indexElements(root: XmlNode | undefined, tagName: string, idAttribute: string) {
  return new Map(findElements(root, tagName).map((node) => [getAttribute(node, idAttribute), node]));
}

function formatCounter(count: number, level: XmlNode | undefined): string {
  const format = findElements(level, 'w:numFmt')[0];
  const formatName = getAttribute(format, 'w:val') ?? 'decimal';
  // A custom format is an example: "001, 002, 003, ...".
  const customPadding = /^\d+/.exec(getAttribute(format, 'w:format') ?? '')?.[0].length;
  return formatOrdinal(count, {
    style: formatName.endsWith('Letter') ? 'repeatedLetters' : 'numbers',
    padding: customPadding ?? (formatName === 'decimalZero' ? 2 : 1),
    firstNumber: 1,
  });
}

/**
 * Word stores no text for an automatic list number, and exhibit lists often use them. The returned function
 * gives a paragraph's number, or '' when it has none. Call it for every paragraph, in document order.
 */
export function createParagraphNumberer(numberingRoot: XmlNode, stylesRoot: XmlNode) {
  const lists = indexElements(numberingRoot, 'w:num', 'w:numId');
  const definitions = indexElements(numberingRoot, 'w:abstractNum', 'w:abstractNumId');
  const styles = indexElements(stylesRoot, 'w:style', 'w:styleId');
  const countersByDefinition = new Map<XmlNode, number[]>();
  const appliedOverrides = new Set<XmlNode>();

  /** Lists with one definition share their counters, and an override restarts them once. */
  function takeStartOverride(list: XmlNode | undefined, levelIndex: number): string | undefined {
    const override = indexElements(list, 'w:lvlOverride', 'w:ilvl').get(String(levelIndex));
    if (!override || appliedOverrides.has(override)) return undefined;
    appliedOverrides.add(override);
    return getProperty(override, 'w:startOverride');
  }

  return function getParagraphNumber(paragraph: XmlNode): string {
    const properties = findChild(paragraph, 'w:pPr');
    const styleProperties = findChild(styles.get(getProperty(properties, 'w:pStyle')), 'w:pPr');
    const reference = findChild(properties, 'w:numPr') ?? findChild(styleProperties, 'w:numPr');
    const list = lists.get(getProperty(reference, 'w:numId'));
    const definition = definitions.get(getProperty(list, 'w:abstractNumId'));
    if (!definition) return '';

    const levels = new Map([
      ...indexElements(definition, 'w:lvl', 'w:ilvl'),
      ...indexElements(list, 'w:lvl', 'w:ilvl'),
    ]);
    const getLevel = (index: number) => levels.get(String(index));
    const getStart = (index: number) => Number(getProperty(getLevel(index), 'w:start') ?? 1);
    const levelIndex = Number(getProperty(reference, 'w:ilvl') ?? 0);
    if (getProperty(getLevel(levelIndex), 'w:numFmt') === 'bullet') return '';

    const counters = (countersByDefinition.get(definition) ?? []).slice(0, levelIndex + 1);
    const nextCount = (counters[levelIndex] ?? getStart(levelIndex) - 1) + 1;
    counters[levelIndex] = Number(takeStartOverride(list, levelIndex) ?? nextCount);
    countersByDefinition.set(definition, counters);

    // The level's text is a template such as "PX-%1".
    return (getProperty(getLevel(levelIndex), 'w:lvlText') ?? '').replace(/%(\d)/g, (_, position: string) => {
      const index = Number(position) - 1;
      return formatCounter(counters[index] ?? getStart(index), getLevel(index));
    });
  };
}
