import { SaxesParser } from 'saxes';

interface XmlVisitor {
  /** `name` has no namespace prefix. */
  onElement: (name: string, attributes: Record<string, string>) => void;
  onText?: (text: string) => void;
}

export function visitXml(xml: Buffer, { onElement, onText }: XmlVisitor): void {
  const parser = new SaxesParser({ xmlns: false, position: false });
  parser.on('opentag', ({ name, attributes }) => onElement(name.slice(name.indexOf(':') + 1), attributes));
  if (onText) parser.on('text', onText);
  parser.write(xml.toString()).close();
}
