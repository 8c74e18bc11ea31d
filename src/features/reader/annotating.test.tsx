import { setStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';

import { repeatWord } from '@/epub/testing/buildEpub';
import { typeNote } from '@/features/annotations/testing/typeNote';
import { updatePreferences } from '@/storage/profile';
import { pressButton } from '@/testing/pressButton';

import { renderReader } from './testing/renderReader';
import { PAGE_COUNT } from './testing/simulatedPage';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('@/components/KeepAwake', () => ({ KeepAwake: 'KeepAwake' }));

const PASSAGE = 'The keeper lit the lamp';

describe('annotations', () => {
  test('saves a selection as a quote', async () => {
    const reader = await renderReader();
    await reader.selectText(PASSAGE);
    await pressButton('Save as quote');
    expect(reader.listAnnotations()).toMatchObject([
      { kind: 'quote', text: PASSAGE, chapterTitle: 'Chapter 1' },
    ]);
  });

  test('changes the colour of a tapped highlight', async () => {
    const reader = await renderReader();
    await reader.selectText(PASSAGE);
    await pressButton('Highlight yellow');
    await reader.tapHighlight(reader.listAnnotations()[0].id);
    await pressButton('Highlight blue');
    expect(reader.listAnnotations()).toMatchObject([{ color: 'blue' }]);
  });

  test('restores a deleted highlight with Undo', async () => {
    const reader = await renderReader();
    await reader.selectText(PASSAGE);
    await pressButton('Highlight green');
    await reader.tapHighlight(reader.listAnnotations()[0].id);
    await pressButton('Delete');
    expect(reader.listAnnotations()).toEqual([]);
    await pressButton('Undo');
    expect(reader.listAnnotations()).toMatchObject([{ color: 'green', text: PASSAGE }]);
  });

  test('states the limit instead of saving a selection over 2,000 characters', async () => {
    const reader = await renderReader();
    await reader.selectText(repeatWord(300, 'anchor'));
    expect(screen.getByText(/up to 2,000 characters. This selection has 2,099/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Highlight yellow' })).toBeNull();
  });

  test('stores nothing for a note that is closed empty', async () => {
    const reader = await renderReader();
    await reader.selectText(PASSAGE);
    await pressButton('Note');
    await pressButton('Close');
    expect(reader.listAnnotations()).toEqual([]);
  });

  test('stores a highlight for a note that has a colour and no text', async () => {
    const reader = await renderReader();
    await reader.selectText(PASSAGE);
    await pressButton('Note');
    await pressButton('Highlight pink');
    await pressButton('Save');
    expect(reader.listAnnotations()).toMatchObject([{ kind: 'highlight', color: 'pink' }]);
  });

  test('copies a selection', async () => {
    const reader = await renderReader();
    await reader.selectText(PASSAGE);
    await pressButton('Copy');
    expect(setStringAsync).toHaveBeenCalledWith(PASSAGE);
  });
});

describe('the daily question', () => {
  const getQuestion = (reader) => reader.page.getLastMessage('setQuestion')?.question ?? null;

  test('saves its answer as a note on the chapter’s last paragraph', async () => {
    const reader = await renderReader();
    await reader.turnPages(PAGE_COUNT - 1);
    const question = getQuestion(reader);
    await reader.emitMessage({ type: 'questionTapped' });
    typeNote('The silence.');
    await pressButton('Save');
    expect(reader.listAnnotations()).toMatchObject([
      { kind: 'note', question, noteBody: 'The silence.', text: 'The tide went out of chapter 1.' },
    ]);
    expect(question).toMatch(/\?$/);
  });

  test('stays below its chapter and is not repeated in a second on the same day', async () => {
    const reader = await renderReader();
    await reader.turnPages(PAGE_COUNT);
    expect(reader.page.hostMessages.filter(({ type }) => type === 'setQuestion')).toMatchObject([
      { chapterIndex: 1 },
    ]);
  });

  test('returns on the next day', async () => {
    const reader = await renderReader();
    await reader.turnPages(PAGE_COUNT);
    reader.app.services.clock.advanceTime(24 * 3_600_000);
    await reader.reopenReader();
    expect(reader.page.getLastMessage('setQuestion')).toMatchObject({
      chapterIndex: 2,
      question: expect.stringMatching(/\?$/),
    });
  });

  test('is absent when its switch is off', async () => {
    const reader = await renderReader({
      seed: (account) => updatePreferences(account, { showsReflectionQuestions: false }),
    });
    await reader.turnPages(PAGE_COUNT - 1);
    expect(getQuestion(reader)).toBeNull();
  });
});

describe('the closing screen', () => {
  test('shows time spent and saved passages after the last page', async () => {
    const reader = await renderReader({ query: '?chapterIndex=4' });
    await reader.selectText(PASSAGE);
    await pressButton('Save as quote');
    reader.app.services.clock.advanceTime(60_000);
    await reader.turnPages(PAGE_COUNT);
    expect(screen.getByLabelText('Time spent: 1 min')).toBeOnTheScreen();
    expect(screen.getByText(PASSAGE)).toBeOnTheScreen();
  });

  test('lets the screen sleep, unlike a page', async () => {
    const reader = await renderReader({ query: '?chapterIndex=4' });
    expect(screen.UNSAFE_queryAllByType('KeepAwake')).toHaveLength(1);
    await reader.turnPages(PAGE_COUNT);
    expect(screen.UNSAFE_queryAllByType('KeepAwake')).toHaveLength(0);
  });

  test('saves a final note on the book’s last paragraph', async () => {
    const reader = await renderReader({ query: '?chapterIndex=4' });
    await reader.turnPages(PAGE_COUNT);
    await pressButton('Write a final note');
    typeNote('Keep the lamp lit.');
    await pressButton('Save');
    expect(reader.listAnnotations()).toMatchObject([
      { noteBody: 'Keep the lamp lit.', text: 'The tide went out of chapter 4.' },
    ]);
  });
});
