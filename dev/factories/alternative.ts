import type { OrderDetail } from '@/api/schema';

import { type Company, type Member, requestOutOfPolicyRoom } from './common';

export async function rejectWithAlternative(approver: Member, order: OrderDetail): Promise<void> {
  if (!order.approval) throw new Error(`order_id=${order.id} has no approval`);
  await approver.api.post('/approvals/{approval_id}/decision', {
    path: { approval_id: order.approval.id },
    body: {
      decision: 'reject',
      comment: 'The smaller room will do.',
      amount_fen: order.price_fen,
      suggests_alternative: true,
    },
  });
}

/** Requests the ¥650 room, and rejects it with the hotel's ¥450 room attached. */
export async function rejectRoomWithAlternative({ approver, traveller }: Company): Promise<OrderDetail> {
  const order = await requestOutOfPolicyRoom(traveller);
  await rejectWithAlternative(approver, order);
  return order;
}
