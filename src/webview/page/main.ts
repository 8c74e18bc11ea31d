import { createScreenReaderControls, followScreenReader, listenToKeys } from './accessibility';
import { listenToHost } from './bridge';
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

listenToHost((message) => reader.handleMessage(message));

// Chromium can give a frame its first size without a `resize` event, which an observer still sees.
new ResizeObserver(() => reader.updatePageSize()).observe(viewport);
reader.updatePageSize();
