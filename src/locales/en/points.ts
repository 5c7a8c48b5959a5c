export const points = {
  title: 'Points',
  balance: 'Your balance',
  worth: 'Worth %{amount} on your next booking',
  totalEarned: 'Earned so far',
  totalSpent: 'Spent so far',
  negativeTitle: 'Your balance is below zero',
  negativeMessage:
    "A refund or change took back points you had already spent. You owe nothing, and can spend again once you've earned them back.",
  rules: {
    title: 'How points work',
    earn: 'Book below your limit',
    earnNote: 'Every ¥10 you save the company earns 1 point, once the booking is confirmed.',
    spend: 'Spend them at checkout',
    spendNote: '100 points are worth ¥1, and can pay for up to half of an order.',
    refund: 'Refunds reverse them',
    refundNote: 'Points an order earned are taken back, and points you spent on it are returned.',
  },
  book: { flight: 'Book a flight', hotel: 'Book a hotel' },
  history: 'History',
  kinds: { earn: 'Earned', spend: 'Spent', returned: 'Returned', reversed: 'Taken back' },
  emptyTitle: 'No points yet',
  emptyMessage: 'Choose a flight or hotel below your limit to earn your first points.',
};
