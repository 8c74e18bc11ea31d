import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

// `font-bold` names a family here, so it must replace `font-serif` instead of combining with it.
const mergeTailwindClasses = extendTailwindMerge({
  override: { classGroups: { 'font-weight': [] } },
  extend: { theme: { borderRadius: ['button', 'card', 'sheet'] } },
});

/** Joins class names; of two that set the same property, the later one applies. */
export function mergeClasses(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
