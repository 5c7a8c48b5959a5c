import type { orphanedOrders as en } from '../en/orphaned-orders';
import type { Translation } from '../translation';

export const orphanedOrders: Translation<typeof en> = {
  note: '以下订单仍然有效，但行程已取消或员工已停用。点击订单即可退订。',
  reasons: { trip_cancelled: '行程已取消', employee_deactivated: '员工已停用' },
  refundValue: '当前可退',
  noRefund: '不可退',
  terms: '当地时间 %{time} 前手续费 %{fee}',
  freeTerms: '当地时间 %{time} 前可免费取消',
  emptyTitle: '暂无待退订单',
  emptyMessage: '已取消行程或已停用员工的订单会列在这里。',
};
