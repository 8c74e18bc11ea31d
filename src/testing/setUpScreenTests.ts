import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

// Counted in fake time, so a slow machine cannot fail a `findBy` query.
configure({ asyncUtilTimeout: 15_000 });

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@/components/theme/useAppFonts', () => ({ useAppFonts: () => true }));

// FlashList renders only the items that fit its measured size. Its own jestSetup.js would also
// replace `FlashList` with an export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 4_000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
  };
});

// This hook re-renders a list one frame after its first layout, which can fall outside `act`.
// It serves only the `onLoad` prop.
jest.mock('@shopify/flash-list/dist/recyclerview/hooks/useOnLoad', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/hooks/useOnLoad'),
  useOnListLoad: () => ({ isLoaded: true }),
}));

// A phone has no `Buffer`. Seeing Node's, this library would take Expo's UTF-8-only `TextDecoder`
// for Node's complete one, so it is loaded while the global is hidden.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;
