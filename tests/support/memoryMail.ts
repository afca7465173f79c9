import type { MailDraft, MailService } from '@/services/mail.service';

export interface MemoryMail extends MailService {
  /** Every draft that was opened, oldest first. */
  drafts: MailDraft[];
  setHasMailApp(hasMailApp: boolean): void;
}

export function createMemoryMail(): MemoryMail {
  const drafts: MailDraft[] = [];
  let hasMailApp = true;

  return {
    drafts,
    setHasMailApp(value) {
      hasMailApp = value;
    },
    openDraft(draft) {
      if (!hasMailApp) return Promise.reject(new Error('No app handles mailto: URLs'));
      drafts.push(draft);
      return Promise.resolve();
    },
  };
}
