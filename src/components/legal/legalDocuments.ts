import { Platform } from 'react-native';

import { FREE_ENTRY_LIMIT } from '@/domain/billing/quota';

export interface LegalSection {
  heading: string;
  text: string;
}

export interface LegalDocument {
  title: string;
  summary: string;
  sections: LegalSection[];
}

const STOREFRONT_NAME = Platform.OS === 'ios' ? 'the App Store' : 'Google Play';

const SYSTEM_BACKUP_TEXT =
  Platform.OS === 'ios'
    ? "If you back up this device to iCloud or a computer, your journal is part of that backup. You control this in your device's settings."
    : "Your journal is left out of Android's cloud backup. It is included when you transfer your data directly to a new phone.";

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy Policy',
  summary: 'Evenline collects nothing and uploads nothing.',
  sections: [
    {
      heading: 'Your journal',
      text: 'Your photos, notes, dates and measurements are stored on this device. There is no account, no analytics and no advertising.',
    },
    {
      heading: 'Your photos',
      text: 'Evenline receives only the photos you pick and measures them on this device. It keeps its own copies, without the location or camera details, and never changes the originals.',
    },
    {
      heading: 'Daily reminder',
      text: 'The reminder is off until you turn it on. This device schedules and shows it, with no server, and its text never includes anything from your journal.',
    },
    { heading: 'Device backups', text: SYSTEM_BACKUP_TEXT },
    {
      heading: 'Exports, sharing and the widget',
      text: 'A backup you export or an image you share is a file that you hold, and it goes only where you send it. Exported backups are not encrypted, so keep them somewhere safe. If you add the widget, it shows your latest photo outside the app.',
    },
    {
      heading: 'Purchases',
      text: `Payments are handled by ${STOREFRONT_NAME}, under its own privacy policy. Evenline asks the store for prices and whether you have a plan, and never sees your name or payment details.`,
    },
    {
      heading: 'Error log',
      text: 'When something goes wrong, Evenline records the time, the step that failed and the technical error in a small file on this device. The log never holds a note, a photo or the name of a file you picked. Older errors make way for new ones, and Delete all entries clears it.',
    },
    {
      heading: 'Support',
      text: 'Contact support opens an email with your app version, system version, device model, plan and the latest lines of the error log. You can read or delete any of it first. Nothing is sent until you send it, and we use it only to answer you.',
    },
    {
      heading: 'Deleting your data',
      text: 'Delete one entry, or all of them in Settings, at any time. If the journal is ever damaged and repaired, Evenline keeps the damaged copy, with its notes, on this device until you use Delete all entries. Removing the app deletes the journal from this device. Backups and shared images stay until you delete them.',
    },
  ],
};

export const TERMS_OF_USE: LegalDocument = {
  title: 'Terms of Use',
  summary: 'Your journal belongs to you.',
  sections: [
    {
      heading: 'Using Evenline',
      text: `You may use Evenline on your devices under these terms and those of ${STOREFRONT_NAME}. We claim no rights over anything in your journal.`,
    },
    {
      heading: 'Free and paid plans',
      text: `The free plan holds ${FREE_ENTRY_LIMIT} entries and never expires. A paid plan adds unlimited entries to fill your year wall, the home-screen widget, sharing, and image exports.`,
    },
    {
      heading: 'Subscriptions',
      text: 'Monthly and annual plans are charged to your store account and renew automatically at the price shown. To stop a renewal, cancel at least 24 hours before it, under Manage subscription in Settings. Removing the app does not cancel a subscription.',
    },
    {
      heading: 'Free trial',
      text: 'New subscribers may be offered a free trial. It becomes a paid subscription unless you cancel at least 24 hours before it ends.',
    },
    {
      heading: 'Lifetime',
      text: 'Lifetime is a single payment. It does not cancel a subscription you already have, so cancel that one yourself.',
    },
    {
      heading: 'When a plan ends',
      text: `You can still view, edit and delete every entry. Sharing, image exports and the widget are locked. Backups stay available, and you can add an entry only while you have fewer than ${FREE_ENTRY_LIMIT}. Refunds are handled by ${STOREFRONT_NAME}.`,
    },
    {
      heading: 'No guarantees',
      text: 'Tilt is estimated from a photo, so do not rely on it for navigation, building or safety. Evenline is provided as it is, and we cannot recover a lost journal. Nothing here limits your rights under consumer law.',
    },
  ],
};
