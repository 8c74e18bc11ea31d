import { createRecordingHost } from '@/webview/testing/createRecordingHost';

import { locateChapterStart } from './destination';

async function getJumpMessage(content) {
  const host = createRecordingHost({ loadChapter: async () => ({ index: 0, ...content }) });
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
