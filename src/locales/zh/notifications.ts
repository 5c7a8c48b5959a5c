import type { notifications as en } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof en> = {
  title: '消息通知',
  markAllRead: '全部标为已读',
  unread: '未读',
  unreadCount: '%{count} 条未读',
  empty: '暂无消息',
  emptyHint: '审批结果和订单变动会通过消息和邮件告知。',
};
