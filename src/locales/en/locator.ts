export const locator = {
  city: 'City',
  prompt: 'Choose a city',
  promptHint:
    'See who is there, arriving or leaving, and how to reach them. Each lookup is recorded in the audit log.',
  empty: 'Nobody is there that day',
  emptyHint: 'No approved trip, ticket or hotel stay matches this city and date.',
  export: 'Export',
  presences: { staying: 'In the city', arriving: 'Arriving', leaving: 'Leaving', passing: 'In and out' },
  noBooking: 'From their trip. No ticket or hotel is booked for that day.',
  noMobile: 'No mobile number',
  callHotel: 'Call hotel',
};
