import { act, fireEvent, screen } from 'expo-router/testing-library';

import { acceptUploads } from '@/features/sync/testing/acceptUploads';
import { addTestBook, createAnnotationFields } from '@/storage/testing/testRecords';
import { renderApp } from '@/testing/renderApp';

export async function addAnnotatedBooks(account) {
  for (const title of ['Emma', 'Persuasion']) {
    const book = await addTestBook(account, { title });
    await account.storage.annotations.put(
      createAnnotationFields(book.id, { text: `From ${title}` }),
    );
  }
}

export function renderSettings({ handlers, ...options } = {}) {
  return renderApp({
    url: '/settings',
    handlers: { syncRecords: acceptUploads, deleteMyData: () => ({}), ...handlers },
    ...options,
  });
}

export async function pressControl(role, name) {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => fireEvent.press(control));
}
