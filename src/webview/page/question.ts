import { postToHost } from './bridge';
import { createElement } from './dom';

/** Lucide's `pen-line`, which the host uses for notes. */
const PEN_ICON =
  '<svg viewBox="0 0 24 24" aria-hidden="true"><path d="M13 21h8M21.174 6.812a1 1 0 0 0-3.986-3.987L3.842 16.174a2 2 0 0 0-.5.83l-1.321 4.352a.5.5 0 0 0 .623.622l4.353-1.32a2 2 0 0 0 .83-.497z"/></svg>';

/** Only the button takes a tap, so a tap on the question itself still turns the page. */
export function createQuestion(question: string): HTMLElement {
  const button = createElement('button', 'hitherto-question-button', 'Write a thought');
  button.insertAdjacentHTML('afterbegin', PEN_ICON);
  button.onclick = () => postToHost({ type: 'questionTapped' });

  const card = createElement(
    'aside',
    'hitherto-question',
    createElement('div', 'hitherto-question-label', 'A moment to reflect'),
    createElement('p', 'hitherto-question-text', question),
    button,
  );
  card.lang = 'en-GB';
  card.dir = 'ltr';
  return card;
}
