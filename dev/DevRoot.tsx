import { router } from 'expo-router';
import { use } from 'react';

import { AppRoot } from '@/AppRoot';
import { openAccount } from '@/storage/account';

import { TestLoginChooser } from './auth/TestLoginChooser';
import { createDevServices } from './createDevServices';

const servicesPromise = createDevServices();

// For the debugger's console and the Chromium tests, as in
// `hitherto.services.bookStore.setMode('slow')`.
void servicesPromise.then((services) => {
  Object.assign(globalThis, { hitherto: { services, router, openAccount } });
});

export function DevRoot() {
  return (
    <>
      <AppRoot services={use(servicesPromise)} />
      <TestLoginChooser />
    </>
  );
}
