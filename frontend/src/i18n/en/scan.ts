export const scan = {
  title: 'Scan receipt',
  review: 'Review',
  place: 'Receipt {{number}}/{{total}}',
  start: {
    headline: 'Snap it, and it’s logged',
    tip: 'Lay it flat and fit it all in the frame',
    library: 'Up to {{most}} photos or screenshots',
    pasteDetail: 'For when there is no receipt',
  },
  manual: 'Enter by hand',
  retake: 'Retake',
  saveAndNext: 'Save and next',
  openPhoto: 'Open the receipt full screen',
  progress: {
    preparing: 'Preparing the photo',
    sending: 'Sending the photo',
    reading: 'Reading the receipt',
  },
  problem: {
    blurred: {
      title: 'The photo is blurred',
      message: 'Hold the phone still in good light, and tap the text to focus.',
    },
    noReceipt: {
      title: 'No receipt in this photo',
      message: 'Get closer, so that the receipt fills the frame.',
    },
    notSpending: {
      title: 'This is a refund or a failed payment',
      message:
        'No money was spent, so there is nothing to add. If the payment is in the log, edit or delete it there.',
    },
    refused: "Couldn't read this photo",
  },
  queued:
    "We can't read the receipt right now. The photo is kept and will be read later, so enter what you know and save.",
  stillReading: "Still reading. What you type won't be overwritten.",
  doubt: {
    unsure: '{{field}}: hard to read. Please compare it with the receipt.',
    unread: '{{field}}: not found on the receipt. Please check it.',
  },
  suggestions: {
    title: 'The receipt has been read',
    useOne: 'Use {{field}} {{value}}',
    use: 'Use',
    useAll: 'Use all',
    keepMine: 'Keep mine',
  },
  otherCar: {
    fuel: 'This is a fuel receipt, and {{car}} is electric.',
    charging: "This is a charging receipt, and {{car}} doesn't plug in.",
    keep: 'Keep on this car as Other',
  },
  discard: {
    action: 'Discard receipt',
    title: 'Discard this receipt?',
    message: "It won't be added to the log.",
    confirm: 'Discard',
  },
  paste: {
    title: 'Paste a card message',
    field: 'Card message',
    hint: 'For a self-service pump, paste the deposit, charge and cancellation together.',
    example: 'Copy the text message from your card company and paste it here.',
    fromClipboard: 'Paste',
    read: 'Read message',
    noPayment: "We couldn't find a payment in this. Paste the whole message.",
    notSpending: 'This payment was cancelled or declined, so there is nothing to log.',
  },
  waiting: {
    toReview_one: '{{count}} receipt is waiting to be checked',
    toReview_other: '{{count}} receipts are waiting to be checked',
    differs: 'A receipt was read. Compare it with what you entered.',
    compare: 'Compare',
  },
};
