export const inbox = {
  views: { requests: 'New', upcoming: 'Upcoming', past: 'Past' },
  empty: {
    requests: 'Every request has been answered.',
    upcoming: 'No visits are coming up.',
    past: 'Finished bookings will appear here.',
  },
  seeSchedule: 'See the schedule',
  deadline: 'A request that runs out of time is declined automatically.',
  choose: 'Choose a booking to see it.',
  chooseDate: 'Choose a date',
  visits_one: '{{count}} visit',
  visits_other: '{{count}} visits',
  closed: 'Closed',
  dayOff: "This is one of the shop's weekly days off.",
  close: {
    title: 'Close this date',
    hint: "Owners can't book a closed date.",
    done: 'You have closed this date.',
  },
  slot: {
    free: 'Free',
    gone: 'No visit',
    blocked: 'Blocked',
    block: 'Block',
    unblock: 'Unblock',
  },
};
