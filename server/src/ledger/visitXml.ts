import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { SaxesParser } from 'saxes';

/** A parser keeps every open element in memory. A real workbook nests about 10 deep. */
const MAX_DEPTH = 100;
/** Parsing this many characters takes about 5 ms, after which other requests are served. */
const CHUNK_LENGTH = 128 * 1024;

interface XmlVisitor {
  /** `name` has no namespace prefix. */
  onElement: (name: string, attributes: Record<string, string>) => void;
  onText?: (text: string) => void;
}

export async function visitXml(xml: Buffer, { onElement, onText }: XmlVisitor): Promise<void> {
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
  const text = xml.toString();
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    parser.write(text.slice(offset, offset + CHUNK_LENGTH));
    await yieldToEventLoop();
  }
  parser.close();
}
