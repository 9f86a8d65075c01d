export const legal = {
  contact: 'Questions and requests',
  licences: {
    title: 'Open-source licences',
    intro: 'Chageun is built with these fonts and libraries.',
    showTerms: 'Read the licence',
    hideTerms: 'Hide the licence',
  },
  terms: {
    title: 'Terms of service',
    summary:
      'Chageun is free to use. Its figures and advice help you decide, but do not replace having the car inspected.',
    sections: [
      {
        heading: 'The service',
        paragraphs: [
          'Chageun lets private car owners keep an expense and mileage log, see a value estimate and a maintenance guide, ask engineers, have quotes checked, book certified shops and talk with other owners. "We" means the operator of this service.',
        ],
      },
      {
        heading: 'Your account',
        paragraphs: [
          'You sign in with a code sent to your e-mail address or mobile number. Keep both to yourself: whoever receives the code can use your account. You must be 14 or older.',
          'Look up only cars that you own or look after. Collecting plate or price data in bulk is not allowed.',
        ],
      },
      {
        heading: 'Estimates and advice',
        paragraphs: [
          'A value estimate comes from recent sales of the same model. It is not an offer or an appraisal. Standard prices and quote verdicts are guides, and a real job may fairly cost more or less.',
          'Engineers answer from your words and photos, without seeing the car. If a red warning is lit, the brakes or steering feel wrong, or there is smoke or a smell of fuel, pull over safely and call for help. Do not wait for an answer.',
          'Receipts are read by software, which makes mistakes. Check each entry before you save it.',
        ],
      },
      {
        heading: 'Bookings',
        paragraphs: [
          'A booking is a request until the shop confirms it. One left unanswered for 24 hours, or until its time, is declined. You can cancel until two hours before the visit.',
          'The work, its price and its warranty are agreed between you and the shop. Chageun takes no payments.',
        ],
      },
      {
        heading: 'Selling your car',
        paragraphs: [
          'A sale summary is made from what you logged. We do not verify it, and we are not a party to the sale.',
        ],
      },
      {
        heading: 'What you post',
        paragraphs: [
          'What you write and upload stays yours. You allow us to store it and show it to the people that it is meant for.',
          'Abuse, hate, sexual content, spam, advertising, dangerous advice and other people’s personal details are not tolerated. You can report a post or comment and block its author. Reports from five people hide it until staff restore or remove it.',
        ],
      },
      {
        heading: 'Ending and changes',
        paragraphs: [
          'You can export your log and delete your account in Settings at any time.',
          'The service may pause for maintenance or faults. When these terms change, the new ones appear on this page. Nothing here limits your rights under the law of the Republic of Korea, which governs these terms.',
        ],
      },
    ],
  },
  privacy: {
    title: 'Privacy policy',
    summary:
      'We keep what the features need and nothing more. There is no advertising or tracking, and your data is never sold.',
    sections: [
      {
        heading: 'What we keep, and why',
        paragraphs: [
          'To sign you in and address you: your e-mail address or mobile number, display name, language and, if you give one, district.',
          'To keep your garage: each car’s plate and specifications, expenses, odometer readings, service history and receipt photos.',
          'To get you help: your questions, quotes, lookup reports, bookings, enquiries, posts and comments with their photos, and whom you have reported or blocked.',
          'To notify you: your notifications and, if you allow them, a push token for each phone.',
        ],
      },
      {
        heading: 'Who sees it',
        paragraphs: [
          'No other user sees your log or receipts. Engineers see the questions, quotes and reports that you send them, with the car details shown when you send.',
          'A shop sees your bookings and enquiries with that shop, your display name, the car, and any contact details that you put in them.',
          'Everyone who is signed in sees your posts and comments, with your display name.',
        ],
      },
      {
        heading: 'Photos',
        paragraphs: [
          'The camera and photo library open only when you add a photo. Location and camera details are removed from every photo. Receipts and pasted card messages are read on our own server and go to no outside service.',
        ],
      },
      {
        heading: 'Location',
        paragraphs: [
          'With your permission, your position is rounded to about 100 metres and sent to find nearby shops. The server does not store it. You can type a district instead.',
        ],
      },
      {
        heading: 'Services that we rely on',
        paragraphs: [
          'Our hosting provider stores the data for us. A mail or SMS provider gets your address or number to deliver a code.',
          'Push notifications pass through Expo and then Apple or Google, and the map on a phone is drawn by Apple or Google. Crash reports go to Sentry. These companies may process data outside Korea.',
          'Push texts, crash reports and server logs hold no plate, position, e-mail address or phone number.',
        ],
      },
      {
        heading: 'How long we keep it',
        paragraphs: [
          'Records stay until you delete them, their car or your account. A code works for five minutes, and a sign-in ends after 180 days without use. To stop abuse, we count requests under a scrambled form of your address or number for about a day.',
          'A photo of a registration document is deleted when its report is closed. Photos that belong to no record are deleted after about a week.',
          'Your garage, log and drafts are also saved on your device so that they work offline. Signing out removes them.',
        ],
      },
      {
        heading: 'Your choices',
        paragraphs: [
          'In Settings you can correct your profile, turn notifications off, export your log and delete your account, in the app or on the web.',
          'Deleting your account removes your records and photos at once; copies in backups go as those expire. Posts and comments stay as "deleted user" unless you choose to erase them too.',
        ],
      },
    ],
  },
};
