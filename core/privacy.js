import { LINK_DAYS } from './limits.js';

/** Shown in Settings and served at /privacy. */
export const PRIVACY_SECTIONS = [
  {
    title: 'What we collect',
    points: [
      'Personal info: your name, email address and Google account identifier.',
      'What you put in a report: its address, details, photos and financial assumptions. Location and other metadata are removed from every photo that we store.',
      'App activity: when you make and send reports, and the name and email of each lender you send one to. Your lender list and its notes stay on your phone.',
      'Device identifiers: a random sign-in token for each phone. Your IP address is used to limit abuse and is not stored.',
    ],
  },
  {
    title: 'Who receives it',
    points: [
      "The AI model's operator receives the photos, address and home details in order to analyze them. It never receives your name or the asking price.",
      `Lenders you choose, and anyone who has a report's link, can see its photos, its financial figures and your name and email for ${LINK_DAYS} days.`,
      'Our mail provider carries those emails, and Google confirms who you are at sign-in.',
      'Nothing is sold, and there is no advertising or tracking.',
    ],
  },
  {
    title: 'Deleting your data',
    points: [
      'Deleting a report removes its photos and ends its links.',
      'To delete your account, sign in to the app on any phone, open Settings and choose Delete account. Your sessions and links end at once, and all your records and files are removed within 30 days.',
      'Emails that were sent and PDFs that were saved stay with the people who have them.',
    ],
  },
];
