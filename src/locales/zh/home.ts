import type { home as en } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof en> = {
  greetings: { morning: '上午好', afternoon: '下午好', evening: '晚上好' },
  notifications: '消息通知',
  unreadNotifications: '消息通知，%{count} 条未读',
  notActivated: '企业账户待开通',
  approvals: '待我审批',
  pendingApprovals: '有 %{count} 条申请等待处理',
  unreadTickets: '%{count} 个工单有新消息',
  setUpCompany: '完成企业初始设置',
  nextBooking: '即将出行',
  upcomingTrips: '近期行程',
};
