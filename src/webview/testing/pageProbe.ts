/**
 * Runs in the page, before its script. It stands in for the host's bridge, and measures what is on
 * screen character by character, without using the page's own code.
 */
export function installProbe() {
  window.postedMessages = [];
  const resolversByType = new Map();
  window.ReactNativeWebView = {
    postMessage(json) {
      const message = JSON.parse(json);
      postedMessages.push(message);
      resolversByType.get(message.type)?.(message);
    },
  };

  const getChapter = () => document.querySelector('.hitherto-chapter[aria-hidden=false]');
  const getContent = () => getChapter().querySelector('.hitherto-content');
  const getCenter = (rect) => ({ x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 });
  const containsPoint = (rect, { x, y }) =>
    x >= rect.left && x < rect.right && y >= rect.top && y < rect.bottom;
  const isOnScreen = (rect) =>
    containsPoint(new DOMRect(0, 0, innerWidth, innerHeight), getCenter(rect));

  function listTextNodes() {
    const walker = document.createTreeWalker(getContent(), NodeFilter.SHOW_TEXT);
    const nodes = [];
    while (walker.nextNode()) nodes.push(walker.currentNode);
    return nodes;
  }

  function findDomPoint(textOffset) {
    let remainder = textOffset;
    for (const node of listTextNodes()) {
      if (remainder <= node.length) return [node, remainder];
      remainder -= node.length;
    }
  }

  function listCharacters() {
    const range = new Range();
    let textOffset = 0;
    return listTextNodes().flatMap((node) =>
      node.data.split('').flatMap((character, index) => {
        range.setStart(node, index);
        range.setEnd(node, index + 1);
        const rect = [...range.getClientRects()].findLast(({ width }) => width > 0);
        textOffset++;
        return rect && character.trim() ? { character, textOffset: textOffset - 1, rect } : [];
      }),
    );
  }

  /** The page converts a message's data to a string only after it has handled all earlier ones. */
  function waitForMessageQueue() {
    return new Promise((resolve) => {
      const toString = () => {
        resolve();
        return JSON.stringify({ type: 'addFaces', faces: [] });
      };
      dispatchEvent(new MessageEvent('message', { data: { toString } }));
    });
  }

  window.probe = {
    waitForMessageQueue,
    waitForMessage: (type) => new Promise((resolve) => resolversByType.set(type, resolve)),
    async waitUntilSettled() {
      await waitForMessageQueue();
      while (document.querySelector('img[data-state="loading"]')) {
        await new Promise(requestAnimationFrame);
      }
      await Promise.allSettled([...document.querySelectorAll('img[src]')].map((i) => i.decode()));
      for (const track of document.querySelectorAll('.hitherto-track')) {
        for (const animation of track.getAnimations()) animation.finish();
      }
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    },
    listVisibleCharacters: () =>
      listCharacters()
        .filter(({ rect }) => isOnScreen(rect))
        .map(({ rect, ...character }) => ({ ...character, rect: rect.toJSON() })),
    /** Returns the characters that lie on a box matching `selector`, without whitespace. */
    getCoveredText(selector) {
      const boxes = [...getChapter().querySelectorAll(`${selector} > *`)];
      const rects = boxes.map((box) => box.getBoundingClientRect());
      return listCharacters()
        .filter(({ rect }) => rects.some((box) => containsPoint(box, getCenter(rect))))
        .map(({ character }) => character)
        .join('');
    },
    getCharacterCenter: (textOffset) =>
      getCenter(listCharacters().find((character) => character.textOffset >= textOffset).rect),
    selectRange({ start, end }) {
      getSelection().setBaseAndExtent(...findDomPoint(start), ...findDomPoint(end));
      return getSelection().getRangeAt(0).toString();
    },
  };
}
