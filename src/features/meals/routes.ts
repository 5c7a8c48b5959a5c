import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    MealSearch: { booking?: Booking; cityId?: string } | undefined;
  }
}

export const MEALS_ROUTES = {
  MealSearch: { load: () => require('./meal-search-screen').MealSearchScreen },
} satisfies Partial<Routes>;
