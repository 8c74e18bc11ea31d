import { useKeepAwake } from 'expo-keep-awake';
import { screen, waitFor } from 'expo-router/testing-library';

import { updateChapters } from '@/storage/chapters';
import { pressButton } from '@/testing/pressButton';
import { failWith } from '@/testing/stubHttpRequests';
import { createFakeNetwork } from '@dev/fakes/createFakeNetwork';

import { AI_HANDLERS, failChapters, holdResponses } from './testing/aiHandlers';
import { createStory } from './testing/aiRecords';
import {
  countAiRequests,
  RECAPPED_BOOK,
  renderSummaries,
  requestStory,
} from './testing/renderBookScreen';

jest.mock('expo-keep-awake');

describe('Story so far', () => {
  const readThirdChapter = (account, book) =>
    updateChapters(account, book.id, [2], { isRead: true });

  it('asks for a chapter to be read first', async () => {
    await requestStory({ book: { readCount: 0 } });

    expect(await screen.findByText(/^Finish a chapter of this book/)).toBeOnTheScreen();
  });

  it('waits for a tap before the first request', async () => {
    const app = await renderSummaries();

    expect(await screen.findByLabelText('Catch me up')).toBeOnTheScreen();
    expect(countAiRequests(app)).toBe(0);
  });

  it('shows its three parts and its coverage after one tap', async () => {
    await renderSummaries();

    await pressButton('Catch me up');

    expect(await screen.findByText('Story of chapters 1, 2.')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Where you left off' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Open threads' })).toBeOnTheScreen();
    expect(screen.getByText('Through Chapter 2')).toBeOnTheScreen();
  });

  it('shows the paragraphs after the opening one only on request', async () => {
    await renderSummaries({
      book: { summarisedCount: 2 },
      prepare: ({ storage }, book) => {
        const story = createStory(book.id, storage.summaries.getForBook(book.id));
        story.parts.story.body = 'An overview.\n\nThe details.';
        return storage.summaries.putFromServer(story);
      },
    });
    await screen.findByText('An overview.');
    expect(screen.queryByText('The details.')).toBeNull();

    await pressButton('Read the full recap');

    expect(screen.getByText('The details.')).toBeOnTheScreen();
  });

  it('heads the first part of a non-fiction book', async () => {
    await renderSummaries({
      book: { summarisedCount: 2 },
      prepare: ({ storage }, book) => {
        const story = createStory(book.id, storage.summaries.getForBook(book.id));
        story.parts.story.heading = 'The argument';
        return storage.summaries.putFromServer({ ...story, bookKind: 'nonFiction' });
      },
    });

    expect(await screen.findByRole('heading', { name: 'The argument' })).toBeOnTheScreen();
  });

  it('names a skipped chapter', async () => {
    await requestStory({ book: { readIndexes: [0, 2] } });

    expect(await screen.findByText('Leaves out Chapter 2, which you skipped.')).toBeOnTheScreen();
  });

  it('makes no request when it is reopened', async () => {
    const app = await requestStory({ book: RECAPPED_BOOK });

    await screen.findByText('Story of chapters 1, 2.');

    expect(countAiRequests(app)).toBe(0);
  });

  it('refreshes on opening after another chapter was read', async () => {
    await renderSummaries({ book: RECAPPED_BOOK, prepare: readThirdChapter });

    expect(await screen.findByText('Story of chapters 1, 2, 3.')).toBeOnTheScreen();
  });

  it('stays readable offline with its own coverage', async () => {
    const network = createFakeNetwork(false);
    await renderSummaries({ book: RECAPPED_BOOK, prepare: readThirdChapter, network });

    expect(await screen.findByText('Summaries need a connection.')).toBeOnTheScreen();
    expect(screen.getByText('Story of chapters 1, 2.')).toBeOnTheScreen();
    expect(screen.getByText('Through Chapter 2')).toBeOnTheScreen();
  });

  it('regenerates', async () => {
    await renderSummaries({ book: RECAPPED_BOOK });

    await pressButton('Regenerate Story so far. 3 left today');

    expect(await screen.findByLabelText('Regenerate Story so far. 2 left today')).toBeEnabled();
  });

  it('names a failed chapter and continues without it', async () => {
    await requestStory({ handlers: { summariseChapter: failChapters([0]) } });
    await screen.findByText("Couldn't summarise Chapter 1.");

    await pressButton('Continue without it');

    expect(await screen.findByText('Story of chapters 2.')).toBeOnTheScreen();
    expect(screen.getByText("Doesn't include Chapter 1.")).toBeOnTheScreen();
  });

  it('offers Retry after a timeout', async () => {
    const app = await requestStory({ handlers: { storySoFar: failWith('timeout') } });
    await screen.findByText('That took too long.');

    app.handlers.storySoFar = AI_HANDLERS.storySoFar;
    await pressButton('Retry');

    expect(await screen.findByText('Story of chapters 1, 2.')).toBeOnTheScreen();
  });

  it('offers no Retry at the daily limit', async () => {
    await requestStory({ handlers: { storySoFar: failWith('dailyLimitReached') } });

    expect(await screen.findByText(/reached today's limit/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Retry')).toBeNull();
  });
});

describe('Story so far in progress', () => {
  async function startHeldJob() {
    const held = holdResponses(AI_HANDLERS.summariseChapter);
    const app = await requestStory({
      book: { readCount: 5 },
      handlers: { summariseChapter: held.handler },
    });
    await waitFor(() => expect(held.getHeldCount()).toBe(4));
    return { app, held };
  }

  it('shows progress and the latest summary as it arrives', async () => {
    const { held } = await startHeldJob();

    held.releaseRequest();

    expect(await screen.findByText('Summarising 2 of 5')).toBeOnTheScreen();
    // Once in the card and once in the chapter's row.
    expect(screen.getAllByText('Events of chapter 5.')).toHaveLength(2);
  });

  it('keeps the screen awake', async () => {
    jest.mocked(useKeepAwake).mockClear();

    await startHeldJob();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('stops on Cancel', async () => {
    await startHeldJob();

    await pressButton('Cancel');

    expect(await screen.findByLabelText('Catch me up')).toBeOnTheScreen();
  });

  it('continues after the reader leaves the screen', async () => {
    const { app, held } = await startHeldJob();

    await pressButton('Back');
    held.releaseAll();

    await waitFor(() => expect(app.getRequests('storySoFar')).toHaveLength(1));
  });

  it('resumes at start-up on any screen', async () => {
    const { app } = await startHeldJob();
    app.handlers.summariseChapter = AI_HANDLERS.summariseChapter;

    await app.restart('/');

    await waitFor(() => expect(app.getRequests('storySoFar')).toHaveLength(1));
  });
});
