import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    /** Without `date`, the search starts with an immediate meal. */
    MealSearch: { booking?: Booking; cityId?: string; date?: string } | undefined;
  }
}

export const MEALS_ROUTES = {
  MealSearch: { load: () => require('./meal-search-screen').MealSearchScreen },
} satisfies Partial<Routes>;
