import { SaxesParser } from 'saxes';

/** A parser keeps every open element in memory. A real workbook nests about 10 deep. */
const MAX_DEPTH = 100;

interface XmlVisitor {
  /** `name` has no namespace prefix. */
  onElement: (name: string, attributes: Record<string, string>) => void;
  onText?: (text: string) => void;
}

export function visitXml(xml: Buffer, { onElement, onText }: XmlVisitor): void {
  const parser = new SaxesParser({ xmlns: false, position: false });
  let depth = 0;
  parser.on('opentag', ({ name, attributes }) => {
    depth += 1;
    if (depth > MAX_DEPTH) throw new Error(`elements are nested more than ${MAX_DEPTH} deep`);
    onElement(name.slice(name.indexOf(':') + 1), attributes);
  });
  parser.on('closetag', () => {
    depth -= 1;
  });
  if (onText) parser.on('text', onText);
  parser.write(xml.toString()).close();
}
