import { millisecondsInDay } from 'date-fns/constants';
import { screen } from 'expo-router/testing-library';

import { createPositionFields } from '@/storage/testing/testRecords';
import { pressButton } from '@/testing/pressButton';

import { countAiRequests, renderBookScreen } from '../testing/renderBookScreen';

const OFFER_LABEL = 'Catch up with Story so far';

/** Opens the Reader 4 days after the reader left at the start of chapter 3. */
function returnToBook(book = {}) {
  return renderBookScreen('read', {
    book,
    async prepare({ storage, services }, { id }) {
      await storage.positions.put(
        createPositionFields(id, { chapterIndex: 2, chapterFraction: 0 }),
      );
      services.clock.advanceTime(4 * millisecondsInDay);
    },
  });
}

describe('returning to a book in the Reader', () => {
  it('offers Story so far and sends nothing', async () => {
    const app = await returnToBook();

    expect(await screen.findByText('It’s been 4 days')).toBeOnTheScreen();
    expect(countAiRequests(app)).toBe(0);
  });

  it('shows Story so far in a sheet when the offer is tapped', async () => {
    await returnToBook();

    await pressButton(OFFER_LABEL);

    expect(await screen.findByText('Story of chapters 1, 2.')).toBeOnTheScreen();
  });

  it('asks for permission before the sheet sends anything', async () => {
    const app = await returnToBook({ permission: 'unasked' });

    await pressButton(OFFER_LABEL);

    expect(await screen.findByText('What is sent')).toBeOnTheScreen();
    expect(countAiRequests(app)).toBe(0);
  });

  it('removes the offer on Dismiss', async () => {
    await returnToBook();

    await pressButton('Dismiss');

    expect(screen.queryByLabelText(OFFER_LABEL)).toBeNull();
  });

  it('makes the offer once', async () => {
    const app = await returnToBook();
    await screen.findByLabelText(OFFER_LABEL);

    await app.restart(`/book/${app.seeded.id}/read`);

    await expect(screen.findByLabelText(OFFER_LABEL, {}, { timeout: 1_000 })).rejects.toThrow();
  });

  it('makes no offer when no chapter is read', async () => {
    await returnToBook({ readCount: 0 });

    await expect(screen.findByLabelText(OFFER_LABEL, {}, { timeout: 1_000 })).rejects.toThrow();
  });
});
