import { DomUtils, parseDocument } from 'htmlparser2';

export const PAGE_COUNT = 20;

/** Follows the protocol of the WebView's page, with `PAGE_COUNT` equal pages in every chapter. */
export function createSimulatedPage(emitMessage) {
  const texts = new Map();
  const hostMessages = [];
  let heldMessages = null;
  const position = { chapterIndex: null, pageIndex: 0 };

  const getPageStart = (pageIndex) =>
    Math.floor((texts.get(position.chapterIndex).length * pageIndex) / PAGE_COUNT);

  function showPage(cause, chapterIndex, pageIndex) {
    Object.assign(position, { chapterIndex, pageIndex });
    for (const index of texts.keys()) if (Math.abs(index - chapterIndex) > 1) texts.delete(index);
    const visibleRange = { start: getPageStart(pageIndex), end: getPageStart(pageIndex + 1) };
    emitMessage({ type: 'pageChanged', cause, ...position, pageCount: PAGE_COUNT, visibleRange });
  }

  function goTo({ chapterIndex, target }) {
    const offset = target === 'start' ? 0 : (target.start ?? target);
    position.chapterIndex = chapterIndex;
    let pageIndex = PAGE_COUNT - 1;
    while (getPageStart(pageIndex) > offset) pageIndex--;
    showPage('jump', chapterIndex, pageIndex);
  }

  function turnPage(direction) {
    const step = direction === 'forward' ? 1 : -1;
    const pageIndex = position.pageIndex + step;
    const chapterIndex = position.chapterIndex + Math.floor(pageIndex / PAGE_COUNT);
    if (texts.has(chapterIndex))
      showPage(direction, chapterIndex, (pageIndex + PAGE_COUNT) % PAGE_COUNT);
    else emitMessage({ type: 'edgeReached', direction });
  }

  function handleMessage(message) {
    if (message.type === 'addChapter')
      texts.set(message.chapterIndex, DomUtils.textContent(parseDocument(message.html)));
    if (message.type === 'goTo') goTo(message);
    if (message.type === 'turnPage') turnPage(message.direction);
  }

  return {
    position,
    hostMessages,
    turnPage,
    emitMessage,
    getText: () => texts.get(position.chapterIndex),
    getLastMessage: (type) => hostMessages.findLast((message) => message.type === type),
    reportLayout: (pageIndex) => showPage('layout', position.chapterIndex, pageIndex),
    startPage() {
      texts.clear();
      Object.assign(position, { chapterIndex: null, pageIndex: 0 });
      emitMessage({ type: 'ready' });
    },
    postMessage(json) {
      const message = JSON.parse(json);
      hostMessages.push(message);
      if (heldMessages) heldMessages.push(message);
      else handleMessage(message);
    },
    /** Delays the host's messages, as a busy WebView does, until `releaseMessages`. */
    holdMessages() {
      heldMessages = [];
    },
    releaseMessages() {
      const messages = heldMessages;
      heldMessages = null;
      messages.forEach(handleMessage);
    },
  };
}
