import type { IconName } from '../../../components/atoms/icons';

interface PolicySection {
  title: string;
  icon: IconName;
  paragraphs: string[];
}

/** The privacy policy. It must stay consistent with `docs/privacy.md`. */
export const POLICY_SECTIONS: PolicySection[] = [
  {
    title: 'No ads, no analytics',
    icon: 'privacy',
    paragraphs: [
      'Aim36 goes online only for your account and backup, and to report crashes. You can study without an account.',
    ],
  },
  {
    title: 'On your device',
    icon: 'device',
    paragraphs: [
      'Your exams, answers, drills, card reviews, target score and test date are saved on this device. So are your decks, photos and audio. If you’re a guest, Aim36 doesn’t upload any of it.',
      'Aim36 asks for the camera or microphone only when you add a photo or audio to a card. Photos are saved without their location.',
      'Your work isn’t in your iCloud or Google backup. On Android, it can be copied when you transfer your apps straight to a new device.',
    ],
  },
  {
    title: 'In your backup',
    icon: 'cloudUpload',
    paragraphs: [
      'If you sign in, the Aim36 server stores your email address and a copy of all that work. Photos and audio that you remove are erased from it after 30 days.',
      'The email service that sends your sign-in code sees your address. To limit how many codes are sent, the server keeps your email address and a scrambled form of your IP address for about a day after you ask for one.',
      'The server’s logs never hold your email address, IP address, sign-in codes or card text.',
    ],
  },
  {
    title: 'Crash reports',
    icon: 'alert',
    paragraphs: [
      'When the app crashes or hits an error, it can send a report to Google’s Firebase Crashlytics, even if you’re a guest.',
      'Aim36 labels the report with a random ID, not your email address. Crashlytics adds its own ID for this copy of the app, and details about your device.',
    ],
  },
  {
    title: 'Deleting your data',
    icon: 'trash',
    paragraphs: [
      '“Delete my data” in Settings erases your work from this device, and your account and backup from the server. If you’re offline, the server’s copy is erased once the app is back online.',
      'The server keeps only your account’s random ID, so that your other devices know to erase their copies. Older safety copies of the server hold your data until they expire.',
      'Signing out erases nothing. Your work stays hidden on this device until you sign in again.',
    ],
  },
];
