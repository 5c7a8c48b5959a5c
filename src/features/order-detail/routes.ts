import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    OrderDetail: { orderId: string };
  }
}

export const ORDER_DETAIL_ROUTES = {
  OrderDetail: { path: 'orders/:orderId', load: () => require('./order-detail-screen').OrderDetailScreen },
} satisfies Partial<Routes>;
