import { type ClassValue, clsx } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import { FONT_SIZES, RADII } from './tokens';

const mergeTailwindClasses = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(RADII) },
    classGroups: { 'font-size': [{ text: Object.keys(FONT_SIZES) }] },
  },
});

/** Joins class names. Of two that set the same property, the later wins. */
export function mergeClasses(...classes: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classes));
}
