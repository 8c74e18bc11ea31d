import { fireEvent, screen } from 'expo-router/testing-library';

import { addTestBook, createAnnotationFields } from '@/storage/testing/testRecords';
import { pressButton } from '@/testing/pressButton';
import { renderApp } from '@/testing/renderApp';

import { typeNote } from './testing/typeNote';

const HIGHLIGHT = { text: 'handsome, clever, and rich', createdAt: Date.parse('2026-03-10') };
const NOTE = {
  text: 'Do not act as if',
  kind: 'note',
  color: null,
  noteBody: 'Start today',
  createdAt: Date.parse('2026-03-09'),
};
const OLD_QUOTE = {
  text: 'The best revenge',
  kind: 'quote',
  color: null,
  createdAt: Date.parse('2026-01-10'),
};

function renderNotes(fieldsByTitle = { Emma: [HIGHLIGHT], Meditations: [NOTE] }) {
  return renderApp({
    url: '/notes',
    async seed(account) {
      for (const [title, annotations] of Object.entries(fieldsByTitle)) {
        const book = await addTestBook(account, { title });
        for (const fields of annotations)
          await account.storage.annotations.put(createAnnotationFields(book.id, fields));
      }
    },
  });
}

const listVisiblePassages = () =>
  [HIGHLIGHT, NOTE].map(({ text }) => text).filter((text) => screen.queryByText(text));

describe('the list', () => {
  test('shows the empty state without annotations', async () => {
    await renderNotes({});
    expect(screen.getByText('Nothing saved yet.')).toBeOnTheScreen();
  });

  test('filters by type', async () => {
    await renderNotes();
    await pressButton('Highlights');
    expect(listVisiblePassages()).toEqual([HIGHLIGHT.text]);
  });

  test('filters by book', async () => {
    await renderNotes();
    await pressButton('Filter by book: All books');
    await pressButton('Meditations');
    expect(listVisiblePassages()).toEqual([NOTE.text]);
  });

  test('searches the text of notes', async () => {
    await renderNotes();
    await pressButton('Search highlights and notes');
    fireEvent.changeText(screen.getByLabelText('Search passages and notes'), 'TODAY');
    expect(listVisiblePassages()).toEqual([NOTE.text]);
  });
});

describe('editing a note', () => {
  test('saves the text when the sheet is dismissed', async () => {
    const app = await renderNotes({ Meditations: [NOTE] });
    await pressButton('Edit note');
    typeNote('Start now');
    await pressButton('Close');
    expect(app.account.storage.annotations.getAll()).toMatchObject([{ noteBody: 'Start now' }]);
  });

  test('states the limit of 5,000 characters', async () => {
    await renderNotes({ Meditations: [NOTE] });
    await pressButton('Edit note');
    typeNote('x'.repeat(5_003));
    expect(
      screen.getByText(/A note holds 5,000 characters. Remove 3 characters/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('keeps an over-long note whole across a restart', async () => {
    const app = await renderNotes({ Meditations: [NOTE] });
    await pressButton('Edit note');
    typeNote('x'.repeat(5_003));
    await app.restart('/notes');
    await pressButton('Edit note');
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('x'.repeat(5_003));
  });
});

describe('the resurfaced passage', () => {
  async function addThought() {
    const app = await renderNotes({ Meditations: [OLD_QUOTE] });
    await pressButton('What do you make of this now?');
    typeNote('Harder than it sounds');
    await pressButton('Save');
    return app;
  }

  test('is absent while every annotation is recent', async () => {
    await renderNotes();
    expect(screen.queryByText(/^From .* ago$/)).toBeNull();
  });

  test('shows an older quote with its age', async () => {
    await renderNotes({ Meditations: [OLD_QUOTE] });
    expect(screen.getByText('From 2 months ago')).toBeOnTheScreen();
  });

  test('lists a thought on it as a note', async () => {
    await addThought();
    await pressButton('Notes');
    expect(screen.getByText('Harder than it sounds')).toBeOnTheScreen();
    expect(screen.getByText('Reflection')).toBeOnTheScreen();
  });

  test('lets a thought be deleted like any note', async () => {
    const app = await addThought();
    await pressButton('Edit note');
    await pressButton('Delete');
    expect(app.account.storage.annotations.getAll()).toMatchObject([{ kind: 'quote' }]);
  });
});
