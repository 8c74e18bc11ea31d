import { createScreenReaderControls, followScreenReader, listenToKeys } from './accessibility';
import { listenToHost, postToHost } from './bridge';
import { createElement } from './dom';
import { Reader } from './Reader';
import { listenToSelection } from './selection';
import { listenToClicks } from './taps';
import { listenToTouches } from './touches';

const viewport = createElement('main', 'hitherto-viewport');
const reader = new Reader(viewport);
const { paginator } = reader;
document.body.append(createScreenReaderControls(paginator), viewport);

listenToTouches(viewport, paginator);
listenToClicks(viewport, paginator);
listenToKeys(paginator);
listenToSelection(paginator);
followScreenReader(viewport, paginator);
window.addEventListener('resize', () => reader.handleResize());

listenToHost((message) => reader.handleMessage(message));

/** A WebView can load before the host has given it a size, and then has no pages. */
function reportReady(): void {
  if (window.innerWidth > 0 && window.innerHeight > 0) postToHost({ type: 'ready' });
  else window.addEventListener('resize', reportReady, { once: true });
}
reportReady();
