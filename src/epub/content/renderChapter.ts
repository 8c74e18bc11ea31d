import { escapeText } from 'entities/escape';

import { resolveReference } from '../archive/paths';
import {
  BLOCK_ELEMENTS,
  NON_CONTENT_ELEMENTS,
  RUBY_TEXT_ELEMENTS,
  VOID_ELEMENTS,
} from '../markup/elementNames';
import {
  findElements,
  getImageUrl,
  getTextContent,
  isElement,
  type MarkupElement,
  type MarkupNode,
  type MarkupText,
} from '../markup/nodes';
import { isNote, isPageMarker, isPageNumber } from '../markup/semantics';
import type { TimeSlicer } from '../TimeSlicer';
import type { TextRange } from '../types';
import { getNamespace, getOutputName, type Namespace, TABLE_CHILDREN } from './allowlist';
import { expandFences } from './expandFences';
import { findChildIndex } from './findChildIndex';
import type { Slice } from './loadSlices';
import { isNoteReference } from './noteReferences';
import {
  formatAttribute,
  renderAttributes,
  renderDocumentTags,
  renderLink,
  renderListStart,
} from './renderAttributes';
import { hasContent } from './trimEdges';

/** What a run is, apart from the book's running text. */
export type RunRole = 'prose' | 'rubyText' | 'noteReference' | 'note';

/** A range of the chapter's text that comes from one place in the source. */
export interface Run extends TextRange {
  slice: Slice;
  /** An element for the space that stands for an image. */
  node: MarkupNode;
  role: RunRole;
  /** The letter that an illustrated initial before the run depicts, or an empty string. */
  initial: string;
  /** Runs with the same value are on one line: no block boundary or line break is between them. */
  lineIndex: number;
}

export interface RenderedChapter {
  html: string;
  text: string;
  runs: Run[];
  imagePaths: string[];
  slices: Slice[];
}

interface Context {
  slice: Slice;
  namespace: Namespace;
  /** The name of the enclosing element in the output. */
  parentName: string;
  role: RunRole;
  isPageMarker: boolean;
}

const INITIAL_PATTERN = /^[“‘"']?[A-Z\u00c0-\u00de\u0410-\u042f]$/;

/** Produces sanitised markup whose text the HTML parser neither drops nor reorders. */
export async function renderChapter(slices: Slice[], slicer: TimeSlicer): Promise<RenderedChapter> {
  const renderer = new ChapterRenderer();
  for (const slice of slices) {
    renderer.renderSlice(slice);
    await slicer.yieldIfNeeded();
  }
  const { htmlParts, textParts, runs, imagePaths } = renderer;
  return {
    html: htmlParts.join(''),
    text: textParts.join(''),
    runs,
    imagePaths: [...imagePaths],
    slices,
  };
}

class ChapterRenderer {
  readonly htmlParts: string[] = [];
  readonly textParts: string[] = [];
  readonly runs: Run[] = [];
  readonly imagePaths = new Set<string>();
  private textLength = 0;
  private lineIndex = 0;
  private pendingInitial = '';

  renderSlice(slice: Slice): void {
    const [startTags, endTags] = renderDocumentTags(slice.root, slice.document);
    this.htmlParts.push(startTags);
    this.renderChildren(slice.root, {
      slice,
      namespace: 'html',
      parentName: 'div',
      role: 'prose',
      isPageMarker: false,
    });
    this.htmlParts.push(endTags);
    this.lineIndex++;
  }

  private renderChildren(element: MarkupElement, context: Context): void {
    const tableChildren = TABLE_CHILDREN.get(context.parentName);
    const children = element.name === 'mfenced' ? expandFences(element) : element.children;
    children.forEach((child) => {
      if (tableChildren && !(isElement(child) && tableChildren.has(child.name)))
        this.renderInOwnCell(child, context);
      else this.renderNode(child, context);
    });
  }

  private renderNode(node: MarkupNode, context: Context): void {
    if (!isElement(node)) this.renderText(node, context);
    else if (!NON_CONTENT_ELEMENTS.has(node.name)) this.renderElement(node, context);
  }

  private renderInOwnCell(node: MarkupNode, context: Context): void {
    if (!hasContent(node)) return;
    const isInRow = context.parentName === 'tr';
    this.htmlParts.push(isInRow ? '<td>' : '<tr><td>');
    this.lineIndex++;
    this.renderNode(node, { ...context, parentName: 'td' });
    this.htmlParts.push(isInRow ? '</td>' : '</td></tr>');
  }

  private renderText(node: MarkupText, context: Context): void {
    if (context.isPageMarker && isPageNumber(node.text)) return;
    if (context.namespace === 'math' && node.text.trim() === '') return;
    // The HTML parser drops NUL. A space keeps the offsets equal to those of the source.
    this.addRun(
      node,
      node.text.includes('\0') ? node.text.replaceAll('\0', ' ') : node.text,
      context,
    );
  }

  private addRun(node: MarkupNode, text: string, { slice, role }: Context): void {
    if (text === '') return;
    const start = this.textLength;
    this.textLength += text.length;
    const { lineIndex, pendingInitial: initial } = this;
    this.pendingInitial = '';
    this.runs.push({ start, end: this.textLength, slice, node, role, initial, lineIndex });
    this.textParts.push(text);
    this.htmlParts.push(escapeText(text));
  }

  private renderElement(element: MarkupElement, outerContext: Context): void {
    if (outerContext.namespace === 'html' && !this.renderImages(element, outerContext)) return;

    const namespace = getNamespace(element, outerContext.namespace);
    const name = getOutputName(element, namespace, outerContext.parentName);
    const href = name === 'a' ? element.attributes.href : undefined;
    const isReference = href !== undefined && isNoteReference(element);
    const context: Context = {
      slice: outerContext.slice,
      namespace,
      parentName: name ?? outerContext.parentName,
      role: isReference ? 'noteReference' : getRole(element, outerContext.role),
      isPageMarker: outerContext.isPageMarker || isPageMarker(element),
    };

    const isBlock = BLOCK_ELEMENTS.has(element.name);
    if (isBlock) this.lineIndex++;
    if (name) {
      let attributes = renderAttributes(element, namespace, context.slice.document);
      if (href !== undefined)
        attributes += renderLink(href, isReference, context.slice.document.path);
      if (name === 'ol') attributes = renderListStart(element) + attributes;
      // The HTML parser drops the first line feed in a pre.
      this.htmlParts.push(`<${name}${attributes}>${name === 'pre' ? '\n' : ''}`);
    }
    this.renderChildren(element, context);
    if (name && !VOID_ELEMENTS.has(name)) this.htmlParts.push(`</${name}>`);
    if (isBlock) this.lineIndex++;
  }

  /** Renders the bitmaps that `element` is or wraps. Returns whether more of it needs rendering. */
  private renderImages(element: MarkupElement, context: Context): boolean {
    const isSvg = element.name === 'svg';
    const images = isSvg ? findElements(element, (child) => child.name === 'image') : [element];
    const { document } = context.slice;
    const svgMarker = isSvg && document.fixedLayout ? ' data-svg-image' : '';
    let hasImage = false;
    for (const image of images) {
      const url = getImageUrl(image);
      if (url === undefined) continue;
      hasImage = true;
      const imagePath = url.startsWith('data:') ? url : resolveReference(url, document.path)?.path;
      if (!imagePath) continue;
      this.imagePaths.add(imagePath);
      this.htmlParts.push(
        `<img${formatAttribute('data-image', imagePath)}${svgMarker}${renderAttributes(image, 'html', document)}>`,
      );
      const description = image.attributes.alt ?? '';
      if (INITIAL_PATTERN.test(description)) {
        this.pendingInitial = description;
        continue;
      }
      // A text offset identifies each image page only if a character separates two images.
      const previousRun = this.runs.at(-1);
      const isInText =
        previousRun?.lineIndex === this.lineIndex &&
        !isElement(previousRun.node) &&
        hasContent(previousRun.node);
      if (!isInText && !hasFollowingText(element)) this.addRun(image, ' ', context);
    }
    if (!hasImage) return true;
    return (
      isSvg &&
      findElements(element, (child) => child.name === 'text').some(
        (text) => getTextContent(text).trim() !== '',
      )
    );
  }
}

function hasFollowingText(element: MarkupElement): boolean {
  const next = element.parent?.children[findChildIndex(element) + 1];
  return next !== undefined && !isElement(next);
}

function getRole(element: MarkupElement, outerRole: RunRole): RunRole {
  if (RUBY_TEXT_ELEMENTS.has(element.name)) return 'rubyText';
  return outerRole === 'prose' && isNote(element) ? 'note' : outerRole;
}
