import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { GpxError } from './content';

/** Children are lists under their name, and attributes are strings under `@name`. */
export interface XmlElement {
  [name: string]: XmlElement[] | string | undefined;
}

const MAX_DEPTH = 40;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  removeNSPrefix: true,
  // A waypoint named 007 is not the number 7.
  parseTagValue: false,
  // Trimming would join the words on either side of a CDATA section.
  trimValues: false,
  // This also turns on numeric references such as &#233;.
  htmlEntities: true,
  alwaysCreateTextNode: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  jPath: false,
  maxNestedTags: MAX_DEPTH,
});

export function childrenOf(element: XmlElement | undefined, name: string): XmlElement[] {
  const children = element?.[name];
  return Array.isArray(children) ? children : [];
}

export function attributeOf(element: XmlElement, name: string): string | undefined {
  const value = element[`@${name}`];
  return typeof value === 'string' ? value : undefined;
}

/** The text of the first child of that name. */
export function textOf(element: XmlElement | undefined, name: string): string {
  const text = childrenOf(element, name)[0]?.['#text'];
  return typeof text === 'string' ? text.trim() : '';
}

export function countLines(text: string, end = text.length): number {
  let lines = 1;
  for (let at = text.indexOf('\n'); at !== -1 && at < end; at = text.indexOf('\n', at + 1)) lines++;
  return lines;
}

export function damagedAt(line: number): GpxError {
  return new GpxError(`This file is damaged near line ${line}. Export or download it again.`);
}

/** `lineInFile` turns a line of `xml` into the line that the user would see in an editor. */
export function parseXml(xml: string, lineInFile: (line: number) => number): XmlElement {
  let document: XmlElement | undefined;
  try {
    // Before validating, because the parser is the one that stops early on deep nesting.
    document = parser.parse(xml);
  } catch (error) {
    if (String(error).includes('nested')) {
      throw new GpxError(`This file nests elements more than ${MAX_DEPTH} deep, as no GPX does.`);
    }
  }
  // The parser reads on through mismatched tags. A bare "&" and blank lines before the declaration
  // are common in real files and harmless, so the validator is not shown them.
  const verdict = XMLValidator.validate(xml.replaceAll('&', '+').replace('<?xml', '<?pi'));
  if (verdict === true && document) return document;
  throw damagedAt(lineInFile(verdict === true ? 1 : verdict.err.line));
}
