import type { policySimulation as en } from '../en/policy-simulation';
import type { Translation } from '../translation';

export const policySimulation: Translation<typeof en> = {
  action: '试算影响',
  title: '新差标试算',
  scope: '按近 %{days} 天的 %{orders} 笔订单试算，保存后才会生效。',
  outOfPolicy: '超标订单',
  excess: '超标金额',
  points: '员工获得积分',
  missingRequest: '缺少必需出差申请的订单',
  current: '按现行差标为 %{value}',
  unchanged: '无变化',
  noEffect: '新差标对这些订单没有影响。',
  mostAffected: '受影响最大的员工',
  affectedCount: '共 %{travellers} 人',
  travellerOrders: '%{orders} 笔中 %{outOfPolicy} 笔超标',
  travellerExcess: '超标 %{amount}',
  travellerMissingRequest: '%{orders} 笔无出差申请',
  travellerPoints: '积分 %{points}',
  note: '不含已退订单，不考虑成本中心预算。',
  emptyTitle: '暂无可试算的订单',
  emptyMessage: '近 %{days} 天没有预订，你仍可保存新差标。',
};
