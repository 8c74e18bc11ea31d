import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { setHasBookFile } from '@/storage/bookFiles';
import { createPositionFields } from '@/storage/testing/testRecords';
import { pressButton } from '@/testing/pressButton';
import { renderApp } from '@/testing/renderApp';
import { failWith } from '@/testing/stubHttpRequests';
import { createFakeNetwork } from '@dev/fakes/createFakeNetwork';

import { addReadBook } from './testing/addReadBook';
import { AI_HANDLERS, holdResponses } from './testing/aiHandlers';
import { createChapterSummary } from './testing/aiRecords';
import {
  countAiRequests,
  RECAPPED_BOOK,
  renderBookScreen,
  renderSummaries,
  requestStory,
} from './testing/renderBookScreen';

describe('a chapter', () => {
  it('acceptance check 5: Summarise shows and caches a summary, and chapter 5 is locked', async () => {
    const app = await renderSummaries();

    await pressButton('Summarise Chapter 2');
    await screen.findByText('Events of chapter 2.');
    await app.restart(`/book/${app.seeded.id}/summaries`);

    expect(await screen.findByText('Events of chapter 2.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Chapter 5, locked. Read to unlock')).toBeOnTheScreen();
    expect(countAiRequests(app)).toBe(1);
  });

  it('acceptance check 6: Summarise while offline says so and creates no record', async () => {
    const app = await renderSummaries({ network: createFakeNetwork(false) });

    await pressButton('Summarise Chapter 2');

    expect(await screen.findByText('Summaries need a connection.')).toBeOnTheScreen();
    expect(app.account.storage.summaries.getForBook(app.seeded.id)).toEqual([]);
  });

  it('hides the title of a locked chapter', async () => {
    const chapters = [{ title: 'The Arrival' }, { title: 'The Vicar Confesses' }];
    await renderSummaries({ book: { chapters, readCount: 1 } });

    expect(await screen.findByLabelText('Chapter 2, locked. Read to unlock')).toBeOnTheScreen();
    expect(screen.queryByText(/Vicar/)).toBeNull();
  });

  it('stays locked while the reader is before its last page', async () => {
    await renderSummaries({
      prepare: ({ storage }, book) =>
        storage.positions.put(createPositionFields(book.id, { chapterIndex: 1 })),
    });

    expect(await screen.findByLabelText('Chapter 2, locked. Finish to unlock')).toBeOnTheScreen();
  });

  it('reports a refusal', async () => {
    await renderSummaries({ handlers: { summariseChapter: failWith('generationFailed') } });

    await pressButton('Summarise Chapter 1');

    expect(await screen.findByText("Couldn't summarise this chapter.")).toBeOnTheScreen();
  });

  it('offers Retry after a timeout', async () => {
    const app = await renderSummaries({ handlers: { summariseChapter: failWith('timeout') } });
    await pressButton('Summarise Chapter 1');
    await screen.findByText('That took too long.');

    app.handlers.summariseChapter = AI_HANDLERS.summariseChapter;
    await pressButton('Retry Chapter 1');

    expect(await screen.findByText('Events of chapter 1.')).toBeOnTheScreen();
  });

  it('counts down its 3 regenerations, then disables Regenerate', async () => {
    await renderSummaries({ book: { summarisedCount: 1 } });
    await pressButton('Summary of Chapter 1');

    await pressButton('Regenerate Chapter 1. 3 left today');
    await pressButton('Regenerate Chapter 1. 2 left today');
    await pressButton('Regenerate Chapter 1. 1 left today');

    expect(await screen.findByLabelText('Regenerate Chapter 1. None left today')).toBeDisabled();
  });

  it('says when its text was trimmed', async () => {
    await renderBookScreen('summaries?chapterIndex=0', {
      prepare: ({ storage }, book) =>
        storage.summaries.putFromServer(createChapterSummary(book.id, 0, { isTrimmed: true })),
    });

    expect(await screen.findByText(/its middle was left out/)).toBeOnTheScreen();
  });

  it('shows a late summary only under its own book', async () => {
    const held = holdResponses(AI_HANDLERS.summariseChapter);
    let otherBook;
    const app = await renderSummaries({
      handlers: { summariseChapter: held.handler },
      prepare: async (account) => (otherBook = await addReadBook(account, { title: 'Persuasion' })),
    });
    await pressButton('Summarise Chapter 2');
    act(() => router.replace(`/book/${otherBook.id}/summaries`));
    await screen.findByText('Persuasion');

    held.releaseAll();
    await waitFor(() =>
      expect(app.account.storage.summaries.getForBook(app.seeded.id)).toHaveLength(1),
    );

    expect(screen.queryByText('Events of chapter 2.')).toBeNull();
  });

  it('shows a late summary only under its own chapter', async () => {
    const held = holdResponses(AI_HANDLERS.summariseChapter);
    await renderSummaries({ handlers: { summariseChapter: held.handler } });
    await pressButton('Summarise Chapter 1');
    await waitFor(() => expect(held.getHeldCount()).toBe(1));
    await pressButton('Summarise Chapter 2');

    held.releaseRequest();

    expect(await screen.findByLabelText('Summary of Chapter 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Summarise Chapter 2')).toBeBusy();
  });
});

describe('the list', () => {
  it("opens at the reader's position, with earlier chapters one tap away", async () => {
    await renderSummaries({ book: { chapterCount: 10, readCount: 8 } });
    await screen.findByLabelText('Summarise Chapter 8');
    expect(screen.queryByLabelText('Summarise Chapter 7')).toBeNull();

    await pressButton('Show 7 earlier chapters');

    expect(await screen.findByLabelText('Summarise Chapter 7')).toBeOnTheScreen();
  });

  it('unlocks chapters with "Mark read up to here"', async () => {
    await renderSummaries();

    await pressButton('Chapter 4, locked. Read to unlock');
    await pressButton('Mark read up to here');

    expect(await screen.findByLabelText('Summarise Chapter 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Chapter 5, locked. Read to unlock')).toBeOnTheScreen();
  });

  it('hides every result that covered a chapter as soon as it is marked unread', async () => {
    await renderSummaries({ book: RECAPPED_BOOK });

    await pressButton('Summary of Chapter 2');
    await pressButton('More options for Chapter 2');
    await pressButton('Mark as unread');

    expect(screen.queryByText('Events of chapter 2.')).toBeNull();
    expect(screen.queryByText('Story of chapters 1, 2.')).toBeNull();
  });

  it('shows synced summaries of a book whose file is not on this device', async () => {
    await renderSummaries({
      book: RECAPPED_BOOK,
      prepare: (account, book) => setHasBookFile(account, book.id, false),
    });

    expect(await screen.findByText('Story of chapters 1, 2.')).toBeOnTheScreen();
    expect(screen.getByText(/file isn’t on this device/)).toBeOnTheScreen();
  });

  it('explains a link to a book that is not in the library', async () => {
    await renderApp({ url: '/book/unknown/summaries' });

    expect(await screen.findByText('This book isn’t in your library')).toBeOnTheScreen();
  });
});

describe('permission', () => {
  it('names the provider and sends nothing until it is given', async () => {
    const app = await requestStory({ book: { permission: 'unasked' }, aiProviderName: 'Acme AI' });

    expect(await screen.findByText(/passes it to Acme AI/)).toBeOnTheScreen();
    expect(countAiRequests(app)).toBe(0);
  });

  it('continues with the request once it is given', async () => {
    await requestStory({ book: { permission: 'unasked' } });

    await pressButton('Allow');

    expect(await screen.findByText('Story of chapters 1, 2.')).toBeOnTheScreen();
  });

  it('offers to switch AI on after it is declined', async () => {
    const app = await requestStory({ book: { permission: 'unasked' } });

    await pressButton("Don't allow");

    expect(await screen.findByLabelText('Switch on AI')).toBeOnTheScreen();
    expect(countAiRequests(app)).toBe(0);
  });
});

describe('model output', () => {
  function renderSummary(body) {
    return renderBookScreen('summaries?chapterIndex=0', {
      prepare: ({ storage }, book) =>
        storage.summaries.putFromServer(createChapterSummary(book.id, 0, { body })),
    });
  }

  it('shows the words of a link as plain text', async () => {
    await renderSummary('Emma [writes](https://example.com) home.');

    const paragraph = await screen.findByText('Emma writes home.');

    expect(paragraph.props.onPress).toBeUndefined();
    expect(JSON.stringify(screen.toJSON())).not.toContain('example.com');
  });

  it('leaves out an image', async () => {
    await renderSummary('Emma waves.\n\n![portrait](https://example.com/a.png)');

    await screen.findByText('Emma waves.');

    expect(JSON.stringify(screen.toJSON())).not.toContain('example.com');
  });

  it('leaves out HTML tags', async () => {
    await renderSummary('<div>Emma <img src="a.png"><b>waves</b>.</div>');

    expect(await screen.findByText('Emma waves.')).toBeOnTheScreen();
  });
});
