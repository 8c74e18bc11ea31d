import type { Annotation } from '@contracts/annotation';

import { HIGHLIGHT_COLORS, PALETTES } from '@/components/theme/palettes';

/** The colour of an annotation's bar and badge. */
export function getAnnotationColor({ color }: Pick<Annotation, 'color'>): string {
  return color === null ? PALETTES.dark['accent-text'] : HIGHLIGHT_COLORS[color];
}
