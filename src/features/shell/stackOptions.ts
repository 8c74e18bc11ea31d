import { PALETTES } from '@/components/theme/palettes';

/** Screens draw their own headers. */
export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: PALETTES.dark.background },
};
