import { act, fireEvent, screen } from 'expo-router/testing-library';

import { AI_HANDLERS, holdResponses } from '@/features/summaries/testing/aiHandlers';
import { createCharacter, createInsight } from '@/features/summaries/testing/aiRecords';
import {
  countAiRequests,
  RECAPPED_BOOK,
  renderBookScreen,
} from '@/features/summaries/testing/renderBookScreen';
import { updateChapters } from '@/storage/chapters';
import { pressButton } from '@/testing/pressButton';
import { failWith } from '@/testing/stubHttpRequests';
import { createFakeNetwork } from '@dev/fakes/createFakeNetwork';

const renderInsights = (options) => renderBookScreen('insights', options);

function renderStoredInsight(fields) {
  return renderInsights({
    book: { summarisedCount: 2 },
    prepare: ({ storage }, { id }) =>
      storage.insights.putFromServer(createInsight(id, storage.summaries.getForBook(id), fields)),
  });
}

describe('generating Insights', () => {
  it('asks for a chapter to be read first', async () => {
    await renderInsights({ book: { readCount: 0 } });

    expect(await screen.findByText('Nothing read yet')).toBeOnTheScreen();
  });

  it('asks for permission before the first request', async () => {
    const app = await renderInsights({ book: { permission: 'unasked' } });

    await pressButton('Show insights');

    expect(await screen.findByText('What is sent')).toBeOnTheScreen();
    expect(countAiRequests(app)).toBe(0);
  });

  it('summarises missing chapters with progress, then states its coverage', async () => {
    const held = holdResponses(AI_HANDLERS.summariseChapter);
    await renderInsights({ handlers: { summariseChapter: held.handler } });
    await pressButton('Show insights');
    await screen.findByText('Summarising 1 of 2');

    held.releaseAll();

    expect(await screen.findByText('Through Chapter 2')).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    await renderInsights({ network: createFakeNetwork(false) });

    await pressButton('Show insights');

    expect(await screen.findByText('Summaries need a connection.')).toBeOnTheScreen();
  });

  it('offers Retry after a refusal', async () => {
    await renderInsights({ handlers: { insights: failWith('generationFailed') } });

    await pressButton('Show insights');

    expect(await screen.findByText("Couldn't work out the insights.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('makes no request after 2 more chapters', async () => {
    const app = await renderInsights({ book: { ...RECAPPED_BOOK, readCount: 4 } });

    await screen.findByText('Through Chapter 2');

    expect(countAiRequests(app)).toBe(0);
  });

  it('regenerates on opening after 3 more chapters', async () => {
    await renderInsights({ book: { ...RECAPPED_BOOK, readCount: 5 } });

    expect(await screen.findByText('Through Chapter 5')).toBeOnTheScreen();
  });

  it('shows nothing from a chapter that is marked unread afterwards', async () => {
    const app = await renderStoredInsight({
      characters: [createCharacter('Frank', 'supporting', [1])],
    });
    await screen.findByText('Frank');

    await act(() => updateChapters(app.account, app.seeded.id, [1], { isRead: false }));

    expect(screen.queryByText('Frank')).toBeNull();
    expect(screen.getByText('Hidden to avoid spoilers')).toBeOnTheScreen();
  });
});

describe('Characters', () => {
  it('lists who drives the story first', async () => {
    await renderStoredInsight({
      characters: [
        createCharacter('Frank', 'supporting', [1]),
        createCharacter('Harriet', 'protagonist', [0]),
      ],
    });

    const names = await screen.findAllByText(/^(Frank|Harriet)$/);

    expect(names.map(({ props }) => props.children)).toEqual(['Harriet', 'Frank']);
  });

  it('gives a role, a description, the first chapter and the appearances', async () => {
    await renderStoredInsight({ characters: [createCharacter('Frank', 'antagonist', [1])] });

    expect(await screen.findByText('Antagonist')).toBeOnTheScreen();
    expect(screen.getByText('About Frank.')).toBeOnTheScreen();
    expect(screen.getByText('First appears in Chapter 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Appears in 1 of 2 chapters')).toBeOnTheScreen();
  });

  it('has a state for a book without characters', async () => {
    await renderStoredInsight({ characters: [] });

    expect(await screen.findByText('No characters so far')).toBeOnTheScreen();
  });
});

describe('Vibes', () => {
  async function openVibes() {
    const app = await renderStoredInsight({
      vibes: [
        { chapterIndex: 0, tone: 'joyful', intensity: 2 },
        { chapterIndex: 1, tone: 'tense', intensity: 4 },
      ],
    });
    fireEvent.press(await screen.findByRole('tab', { name: 'Vibes' }));
    return app;
  }

  it('selects the latest chapter', async () => {
    await openVibes();

    expect(await screen.findByRole('slider')).toHaveAccessibilityValue({
      text: 'Chapter 2. Tense. Intensity 4 of 5',
    });
  });

  it('leads from the selected chapter to its summary', async () => {
    await openVibes();

    await pressButton('Previous chapter');
    await pressButton('Read summary of Chapter 1');

    expect(await screen.findByLabelText('Summary of Chapter 1')).toBeExpanded();
  });
});
