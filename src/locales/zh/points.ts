import type { points as en } from '../en/points';
import type { Translation } from '../translation';

export const points: Translation<typeof en> = {
  title: '我的积分',
  balance: '当前积分',
  worth: '下次预订可抵 %{amount}',
  totalEarned: '累计获得',
  totalSpent: '累计使用',
  negativeTitle: '积分余额为负',
  negativeMessage: '退订或改签扣回了你已使用的积分。无需补缴，余额转正后即可继续使用。',
  rules: {
    title: '积分规则',
    earn: '低于差标得积分',
    earnNote: '每为企业节省 ¥10 得 1 积分，预订确认后到账。',
    spend: '下单时抵扣',
    spendNote: '100 积分抵 ¥1，每单最多抵扣一半。',
    refund: '退订后积分还原',
    refundNote: '该订单获得的积分将扣回，使用的积分将退还。',
  },
  book: { flight: '订机票', hotel: '订酒店' },
  history: '积分明细',
  kinds: { earn: '节省奖励', spend: '订单抵扣', returned: '积分退还', reversed: '积分扣回' },
  emptyTitle: '还没有积分',
  emptyMessage: '预订低于差标的机票或酒店，即可获得积分。',
};
