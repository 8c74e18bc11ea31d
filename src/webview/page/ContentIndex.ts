import type { TextRange } from '@/epub/types';

import { createTextRange } from './dom';
import { isFixedPage } from './fixedPages';

/** A text node without its outer whitespace, or an image or fixed-layout page, whose range is empty. */
export interface ContentItem extends TextRange {
  node: Text | Element;
  /** The text offset of the node's first character. */
  nodeOffset: number;
  /** The fixed-layout page that holds the node. */
  fixedPage?: Element;
}

/** Converts between text offsets and the DOM. No text node is ever split, moved or resized. */
export class ContentIndex {
  readonly text: string;
  readonly items: ContentItem[] = [];

  constructor(private readonly root: HTMLElement) {
    this.text = root.textContent;
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT | NodeFilter.SHOW_ELEMENT);
    let nodeOffset = 0;
    let fixedPage: Element | undefined;
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (node.parentNode === root) fixedPage = isFixedPage(node) ? node : undefined;
      if (node instanceof Text) {
        const range = this.trimRange({ start: nodeOffset, end: nodeOffset + node.length });
        if (range.start < range.end) this.items.push({ node, nodeOffset, fixedPage, ...range });
        nodeOffset += node.length;
      } else if (
        node instanceof HTMLImageElement ||
        node instanceof SVGSVGElement ||
        isFixedPage(node)
      ) {
        this.items.push({ node, nodeOffset, fixedPage, start: nodeOffset, end: nodeOffset });
      }
    }
  }

  /** Returns the text offsets of the part of `domRange` that is in the chapter, trimmed. */
  convertDomRange(domRange: Range): TextRange {
    return this.trimRange({
      start: this.convertDomPoint(domRange.startContainer, domRange.startOffset),
      end: this.convertDomPoint(domRange.endContainer, domRange.endOffset),
    });
  }

  /** Returns one DOM range for each text node in `range`, so that no element's box is measured. */
  getDomRanges(range: TextRange): Range[] {
    return this.items.flatMap(({ node, nodeOffset, start, end }) => {
      if (!(node instanceof Text) || end <= range.start || start >= range.end) return [];
      const localStart = Math.max(range.start - nodeOffset, 0);
      return createTextRange(node, localStart, Math.min(range.end - nodeOffset, node.length));
    });
  }

  private convertDomPoint(node: Node, offset: number): number {
    const precedingRange = new Range();
    precedingRange.selectNodeContents(this.root);
    const position = precedingRange.comparePoint(node, offset);
    if (position < 0) return 0;
    if (position === 0) precedingRange.setEnd(node, offset);
    return precedingRange.toString().length;
  }

  private trimRange({ start, end }: TextRange): TextRange {
    const rangeText = this.text.slice(start, end);
    const trimmedStart = end - rangeText.trimStart().length;
    return { start: trimmedStart, end: trimmedStart + rangeText.trim().length };
  }
}
