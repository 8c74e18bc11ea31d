/** The style sheet hides the elements that follow an element with this attribute. */
const LAST_BLOCK_ATTRIBUTE = 'data-last-block';

/** Removes the blocks of `content` that follow the block of `node` from the layout. */
export function hideBlocksAfter(node: Node, content: HTMLElement): void {
  // A table stays whole, because its later rows affect the widths of its columns.
  let block =
    node.parentElement?.closest('table:not(table table)') ?? node.parentElement?.closest('p, div');
  for (; block && block !== content; block = block.parentElement) {
    block.setAttribute(LAST_BLOCK_ATTRIBUTE, '');
  }
}

export function showAllBlocks(content: HTMLElement): void {
  for (const block of content.querySelectorAll(`[${LAST_BLOCK_ATTRIBUTE}]`)) {
    block.removeAttribute(LAST_BLOCK_ATTRIBUTE);
  }
}
