export const support = {
  title: 'Help and support',
  statuses: { open: 'Open', answered: 'Answered', closed: 'Closed' },
  contacts: {
    hotline: 'Call the hotline',
    email: 'Send an e-mail',
    openFailed: 'This phone has no app for that. Reach us at %{address}.',
  },
  tickets: {
    title: 'My support tickets',
    seeAll: 'See all',
    new: 'New ticket',
    emptyTitle: 'No tickets yet',
    emptyMessage: "Ask your company's travel team anything. Replies arrive here and by e-mail.",
    offline: "Your tickets will load when you're back online.",
    unread: { one: '1 unread message', other: '%{count} unread messages' },
  },
  form: {
    subject: 'Subject',
    subjectPlaceholder: 'In a few words',
    text: 'How can we help?',
    textHint: "Your company's travel team replies here and by e-mail.",
    order: 'Order (optional)',
    orderTitle: 'Which order is it about?',
    orderHint: 'Whoever answers will see this order.',
    removeOrder: 'Remove the order',
    noOrders: 'You have no orders yet',
    submit: 'Send ticket',
  },
  thread: {
    title: 'Support ticket',
    message: 'Message',
    placeholder: 'Write a message',
    send: 'Send',
    staffAuthor: '%{name} · Support',
    awaitingReply: "We'll notify you here and by e-mail when there's a reply.",
    close: 'Close ticket',
    closeTitle: 'Close this ticket?',
    closeMessage: 'The conversation stays, and the ticket can be reopened at any time.',
    closed: 'This ticket is closed.',
    reopen: 'Reopen ticket',
    order: 'Order %{reference}',
    traveller: 'Traveller',
    confirmationNumber: 'Confirmation number',
    price: 'Price',
    openOrder: 'Open the order',
  },
  inbox: {
    title: 'Support inbox',
    imminent: 'Travelling within 24h',
    waiting: 'Waiting %{duration}',
    waitingDays: { one: 'Waiting 1 day', other: 'Waiting %{count} days' },
    justNow: 'Just in',
    empty: { open: 'Nobody is waiting', answered: 'No answered tickets', closed: 'No closed tickets' },
    emptyMessage: "Colleagues' tickets appear here as they arrive.",
  },
  settings: {
    note: 'Everyone sees these under Help and support. Leave one empty to hide it.',
    hotline: 'Hotline',
    email: 'Support e-mail',
    inboxNote: 'Support agents answer tickets. Without one, admins do.',
  },
  order: { help: 'Get help', helpNote: 'Ask your travel team about this order' },
  rating: {
    order: {
      prompt: 'How was it?',
      sheetTitle: 'Rate this booking',
      readOnlyTitle: "Traveller's rating",
      commentHint: 'Your travel admins see this with your name.',
    },
    ticket: {
      prompt: 'How was the help you got?',
      sheetTitle: 'Rate the help',
      readOnlyTitle: "Requester's rating",
      commentHint: 'Support agents and travel admins see this with your name.',
    },
    own: 'Your rating',
    edit: 'Edit rating',
    stars: { one: '1 star', other: '%{count} stars' },
    scores: { veryPoor: 'Very poor', poor: 'Poor', fair: 'OK', good: 'Good', excellent: 'Excellent' },
    comment: 'Comment (optional)',
    submit: 'Send rating',
    sent: 'Thanks for your rating',
  },
  ratings: {
    tickets: 'Satisfaction with support',
    lowestFirst: 'Lowest rated first',
    average: '%{score} out of 5',
    ratingCount: { one: '1 rating', other: '%{count} ratings' },
    commentCount: { one: '1 comment', other: '%{count} comments' },
    withComments: 'With comments',
    emptyTitle: 'No ratings yet',
    emptyMessage: 'Travellers can rate a booking once it has ended.',
    noComments: 'No comments yet',
  },
  help: {
    title: 'Quick answers',
    search: 'Search for an answer',
    emptyTitle: 'No answer matches',
    emptyMessage: 'Try another word, or send a ticket.',
    answers: {
      refund: {
        question: 'How do I cancel a booking?',
        answer:
          "Open it under Orders and ask for a refund. You see the supplier's fee before you confirm, and the booking stays valid until the supplier confirms. The rest of the price goes back to your company.",
      },
      change: {
        question: 'Can I change a flight, train or hotel?',
        answer:
          "Yes: open the order and choose Change. You see the fee and the price difference first. The cities stay the same, and a train ticket can be changed once. Rides and meals can't be changed, so cancel and book again.",
      },
      disruption: {
        question: 'What if my flight is delayed or cancelled?',
        answer:
          "We notify you of a new departure time. If the supplier cancels, the whole price is refunded to your company and you can book again. If you're stuck, send a ticket from the order: travel within 24 hours goes to the top of the queue.",
      },
      policy: {
        question: 'Can I book something out of policy?',
        answer:
          "Yes, with a reason and an approval. Nothing is booked or held until it's approved, so the price can change or it can sell out. Your limits are under My travel policy in Profile.",
      },
      approval: {
        question: 'Who approves my request, and when?',
        answer:
          'My travel policy in Profile lists who decides, in order. Admins are reminded when a step has waited 4 hours, and can decide it instead. A booking request expires when the travel starts, and you can withdraw it before then.',
      },
      processing: {
        question: 'Why is my order still processing?',
        answer:
          "The supplier hasn't given its result yet. Don't book again: we keep asking, and the order updates by itself. If it fails, nothing is charged and your points come back.",
      },
      payment: {
        question: 'Do I have to pay anything myself?',
        answer:
          'Your company pays for what you book here. The exception is a meal above your limit: you can choose to pay the excess at the table instead of asking for approval.',
      },
      trip: {
        question: 'Do I need a trip request first?',
        answer:
          "Only if your company's policy requires one. Then you need an approved trip that lists you and covers the booking's cities and dates. Cancelling a trip doesn't cancel its bookings by itself.",
      },
      waitlist: {
        question: 'How does a train waitlist work?',
        answer:
          "Nothing is charged until a seat is confirmed, and you can leave the waitlist free until then. If there's still no seat at departure, the order is cancelled and any points you spent come back.",
      },
      claim: {
        question: 'How do I claim expenses I paid myself?',
        answer:
          'Start a claim under Expenses and add each item with its receipt. Once it is approved, finance pays it to the bank account in your Profile. Bookings that your company paid for can go in a claim, but are not paid out to you.',
      },
      points: {
        question: 'How do I earn and spend points?',
        answer:
          'A booking in policy earns 1 point for every whole ¥10 below your limit. 100 points are worth ¥1, and points can pay up to half of an order. A refund takes back the points it earned and returns the ones you spent.',
      },
      documents: {
        question: 'Which ID do I need?',
        answer:
          'Flights and trains need your mobile number and a resident ID, a passport, or a Hong Kong, Macao or Taiwan permit. International flights need a passport. Add them under Traveller details in Profile.',
      },
      offline: {
        question: 'What works without a connection?',
        answer:
          'You can read the orders and trips that this phone has already loaded, and these answers. Searching, booking, refunds and tickets need a connection. Nothing is sent later without you.',
      },
    },
  },
};
