import { createRecordingHost } from '@/webview/testing/createRecordingHost';

import { locateChapterStart } from './destination';

async function getJumpMessage(contentFields) {
  const content = {
    index: 0,
    html: '',
    css: '',
    language: 'en',
    direction: 'ltr',
    writingMode: 'horizontal-tb',
    ...contentFields,
  };
  const host = createRecordingHost({ pageProgression: 'ltr', loadChapter: async () => content });
  await host.showDestination(locateChapterStart(0));
  return host.takeMessages().find(({ type }) => type === 'goTo');
}

test('allows a partial layout for a jump into a chapter of text', async () => {
  const message = await getJumpMessage({ text: 'x'.repeat(3000), imagePaths: ['a'] });
  expect(message.allowsPartialLayout).toBe(true);
});

test('requires the whole layout for a jump into a picture chapter', async () => {
  const message = await getJumpMessage({ text: 'x'.repeat(100), imagePaths: ['a', 'b'] });
  expect(message.allowsPartialLayout).toBe(false);
});

test('skips a message that violates the schema, and sends the next', () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const host = createRecordingHost({});

  host.postMessage({ type: 'turnPage', direction: 'sideways' });
  host.postMessage({ type: 'turnPage', direction: 'forward' });

  expect(host.takeMessages()).toEqual([{ type: 'turnPage', direction: 'forward' }]);
});
