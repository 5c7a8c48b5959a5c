export const orphanedOrders = {
  note: 'These are still booked, but the trip was cancelled or the employee was deactivated. Open one to refund it.',
  reasons: { trip_cancelled: 'Trip cancelled', employee_deactivated: 'Employee deactivated' },
  refundValue: 'Refund today',
  noRefund: 'No refund',
  terms: 'Fee %{fee} until %{time}, local time',
  freeTerms: 'Free to cancel until %{time}, local time',
  emptyTitle: 'Nothing to refund',
  emptyMessage: 'Bookings appear here when their trip is cancelled or their traveller is deactivated.',
};
