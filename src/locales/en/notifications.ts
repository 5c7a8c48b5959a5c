export const notifications = {
  title: 'Notifications',
  markAllRead: 'Mark all as read',
  unread: 'Unread',
  unreadCount: '%{count} unread',
  empty: 'No notifications yet',
  emptyHint: 'Decisions on your requests and changes to your bookings arrive here, and by e-mail.',
};
