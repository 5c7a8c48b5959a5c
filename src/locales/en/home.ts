export const home = {
  greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  notifications: 'Notifications',
  unreadNotifications: 'Notifications, %{count} unread',
  notActivated: 'Booking opens soon',
  approvals: 'Approvals',
  pendingApprovals: { one: '1 request is waiting for you', other: '%{count} requests are waiting for you' },
  unreadTickets: { one: '1 ticket has a new message', other: '%{count} tickets have new messages' },
  setUpCompany: 'Set up your company',
  nextBooking: 'Next booking',
  upcomingTrips: 'Upcoming trips',
};
