import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { typeNote } from '@/features/annotations/testing/typeNote';
import { pressButton } from '@/testing/pressButton';

import { renderReader } from './testing/renderReader';
import { PAGE_COUNT } from './testing/simulatedPage';

const PASSAGE = 'The keeper lit the lamp';

describe.each(['online', 'offline'])('%s', (connection) => {
  async function openReader() {
    const reader = await renderReader();
    act(() => reader.app.services.network.setOnline(connection === 'online'));
    return reader;
  }

  test('acceptance check 4: resumes at the same position after a restart', async () => {
    const reader = await openReader();
    await reader.openControl('Contents');
    fireEvent.press(await screen.findByRole('button', { name: 'Chapter 3' }));
    await reader.waitForPosition({ chapterIndex: 3, pageIndex: 0 });
    await reader.turnPages(4);

    await reader.reopenReader();

    expect(reader.page.position).toEqual({ chapterIndex: 3, pageIndex: 4 });
  });

  test('acceptance check 7: lists a yellow highlight with its note and jumps to the passage', async () => {
    const reader = await openReader();
    const range = await reader.selectText(PASSAGE);
    await pressButton('Highlight yellow');
    await reader.tapHighlight(reader.listAnnotations()[0].id);
    await pressButton('Note');
    typeNote('Who taught him?');
    await pressButton('Save');
    await reader.turnPages(5);

    await reader.app.restart('/notes');
    expect(await screen.findByText('Who taught him?')).toBeOnTheScreen();
    fireEvent.press(screen.getByText(PASSAGE));

    await screen.findByRole('button', { name: 'Back to my place' });
    expect(reader.page.getLastMessage('goTo')).toMatchObject({ chapterIndex: 1, target: range });
    expect(
      reader.page.hostMessages.findLast(({ highlights }) => highlights?.length).highlights,
    ).toMatchObject([{ range, color: 'yellow', hasNote: true }]);
  });

  test('acceptance check 10: applies the dark theme at 20 pt at once and after a restart', async () => {
    const expectedMessage = {
      appearance: { theme: 'dark', fontSize: 20 },
      colors: { background: '#09090b' },
    };
    const reader = await openReader();
    await reader.openControl('Appearance');
    fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
    fireEvent(screen.getByLabelText('Font size'), 'valueChange', 20);
    expect(reader.page.getLastMessage('setAppearance')).toMatchObject(expectedMessage);

    reader.page.hostMessages.length = 0;
    await reader.reopenReader();

    expect(reader.page.getLastMessage('setAppearance')).toMatchObject(expectedMessage);
  });
});

describe('navigation', () => {
  test('hides the controls on a page turn and keeps the running lines', async () => {
    const reader = await renderReader();
    await reader.turnPages(4);
    expect(screen.queryByRole('button', { name: 'Contents' })).toBeNull();
    expect(screen.getByLabelText(/^Chapter 1, \d% read$/)).toBeOnTheScreen();
    expect(screen.getByText(/min left in chapter/)).toBeOnTheScreen();
  });

  test('restarts the WebView at the same page when its process is killed', async () => {
    const reader = await renderReader();
    await reader.turnPages(3);
    reader.page.hostMessages.length = 0;
    await reader.terminateProcess();
    expect(reader.page.hostMessages[0].type).toBe('setAppearance');
    await reader.waitForPosition({ chapterIndex: 1, pageIndex: 3 });
  });

  test('sends the font to a restarted WebView once, before its first chapter', async () => {
    const reader = await renderReader();
    reader.page.hostMessages.length = 0;
    await reader.terminateProcess();
    await reader.turnPages(PAGE_COUNT);
    const types = reader.page.hostMessages.map(({ type }) => type);
    expect(types.lastIndexOf('addFaces')).toBe(types.indexOf('addChapter') - 1);
  });

  test('ticks read chapters and marks the current one in the contents', async () => {
    const reader = await renderReader();
    await reader.turnPages(PAGE_COUNT);
    await reader.openControl('Contents');
    expect(await screen.findByRole('button', { name: 'Chapter 1, read' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Chapter 2' })).toBeSelected();
  });

  test('shows a footnote in a sheet', async () => {
    const reader = await renderReader();
    await reader.emitMessage({
      type: 'linkTapped',
      href: 'OEBPS/chapter-6.xhtml#note',
      isNoteReference: true,
    });
    expect(await screen.findByText('The lamp burned whale oil.')).toBeOnTheScreen();
  });

  test('offers a way back from an internal link', async () => {
    const reader = await renderReader();
    await reader.turnPages(2);
    await reader.emitMessage({
      type: 'linkTapped',
      href: 'OEBPS/chapter-4.xhtml',
      isNoteReference: false,
    });
    await reader.waitForPosition({ chapterIndex: 3, pageIndex: 0 });
    await pressButton('Back to my place');
    await reader.waitForPosition({ chapterIndex: 1, pageIndex: 2 });
  });

  test('asks before it opens an external link', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const reader = await renderReader();
    await reader.emitMessage({
      type: 'linkTapped',
      href: 'https://example.com/',
      isNoteReference: false,
    });
    const openButton = await screen.findByRole('button', { name: 'Open link' });
    expect(openUrl).not.toHaveBeenCalled();
    fireEvent.press(openButton);
    expect(openUrl).toHaveBeenCalledWith('https://example.com/');
  });

  test('lists later search matches only on request', async () => {
    const reader = await renderReader();
    await reader.turnPages(PAGE_COUNT);
    await reader.openControl('Search');
    fireEvent.changeText(screen.getByLabelText('Word or phrase'), 'tide');
    expect(await screen.findByText('1 match up to your page')).toBeOnTheScreen();
    await pressButton('Search ahead too (may spoil)');
    expect(await screen.findByText('4 matches in the whole book')).toBeOnTheScreen();
  });
});
