import { DomHandler, isTag, type Element, type ParentNode } from 'domhandler';
import { getElementsByTagName, textContent } from 'domutils';
import { Parser } from 'htmlparser2';

import { cleanLine } from '../html/lines';
import { checkNesting, localName, XHTML } from '../html/markup';
import { decodeText, type ArchiveFile } from './archive';
import { checkLimit } from './limits';

/** Drops namespace prefixes, and stops at the limits. */
class TreeBuilder extends DomHandler {
  private elements = 0;

  override onopentag(name: string, attributes: Record<string, string>): void {
    checkNesting(this.tagStack.length);
    checkLimit('indexElements', ++this.elements);
    if (name === 'br') this.ontext(' ');
    super.onopentag(localName(name), attributes);
  }
}

/** XML files too are read as XHTML, since they often use HTML's named entities. */
export async function readTree(file: ArchiveFile): Promise<ParentNode> {
  checkLimit('indexBytes', file.size);
  const builder = new TreeBuilder();
  new Parser(builder, XHTML).end(decodeText(await file.read()));
  return builder.root;
}

export function all(parent: ParentNode, name: string): Element[] {
  return getElementsByTagName(name, parent.children);
}

export function childrenOf(parent: ParentNode): Element[] {
  return parent.children.filter(isTag);
}

export function textOf(element: Element | undefined): string {
  return element ? cleanLine(textContent(element)) : '';
}

/** Whether a space-separated attribute lists a value. */
export function lists(element: Element, attribute: string, value: string): boolean {
  return element.attribs[attribute]?.split(/\s+/).includes(value) ?? false;
}
