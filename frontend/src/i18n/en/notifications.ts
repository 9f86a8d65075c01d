export const notifications = {
  title: 'Notifications',
  bell: 'Notifications, {{unread}} unread',
  unread: 'Unread',
  readAll: 'Mark all as read',
  empty: 'Answers, reminders and news of bookings will appear here.',
  choose: 'Notification settings',
  kinds: {
    answers: { name: 'Engineer advice', detail: 'New messages in your threads' },
    quotes: { name: 'Quote checks', detail: 'When an engineer has reviewed a quote' },
    maintenance: { name: 'Maintenance', detail: 'When a service falls due' },
    bookings: { name: 'Bookings', detail: 'Requests, confirmations and cancellations' },
    enquiries: { name: 'Shop enquiries', detail: 'New messages in an enquiry' },
    community: { name: 'Community', detail: 'Comments on your posts' },
    reports: { name: 'Vehicle reports', detail: 'When a report has been dealt with' },
  },
  permission: {
    unasked: 'This phone gets no push notifications yet.',
    allow: 'Turn on',
    refused: "Notifications for Chageun are off in your phone's settings.",
    openSettings: 'Open settings',
    unsupported: 'Push notifications go to the phone app. Here, look under the bell.',
  },
};
