import type { alternatives as en } from '../en/alternatives';
import type { Translation } from '../translation';

export const alternatives: Translation<typeof en> = {
  offered: '符合差标，无需审批',
  saving: '可省 %{amount}',
  choose: '改选此方案',
  closest: '最接近的合规方案',
  priceNote: '以上为提交申请时的价格。',
  suggest: '推荐 %{price} 的合规方案',
  suggestHint: '%{option}，可省 %{amount}。',
  suggestedTo: '已推荐给 %{name}',
  suggestedBy: '%{name} 建议改订此方案',
  open: '查看最新价格并预订',
};
