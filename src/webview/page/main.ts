import { createScreenReaderControls, followScreenReader, listenToKeys } from './accessibility';
import { listenToHost, postToHost } from './bridge';
import { createElement } from './dom';
import { Reader } from './Reader';
import { listenToSelection } from './selection';
import { listenToSwipes } from './swipes';
import { listenToTaps } from './taps';

const viewport = createElement('main', 'hitherto-viewport');
const reader = new Reader(viewport);
const { paginator } = reader;
document.body.append(createScreenReaderControls(paginator), viewport);

listenToSwipes(viewport, paginator);
listenToTaps(viewport, paginator);
listenToKeys(paginator);
listenToSelection(paginator);
followScreenReader(viewport, paginator);
window.addEventListener('resize', () => reader.updateLayout());

listenToHost((message) => reader.handleMessage(message));
postToHost({ type: 'ready' });
