import type { Translator } from '@/locales/use-translation';

/** Rounds to 10 m below 1 km, and otherwise to 0.1 km. */
export function formatDistance({ t }: Translator, distanceMetres: number): string {
  const roundedMetres = Math.round(distanceMetres / 10) * 10;
  if (roundedMetres < 1000) return t('places.metres', { distance: roundedMetres });
  return t('travel.kilometres', { distance: Math.round(distanceMetres / 100) / 10 });
}
