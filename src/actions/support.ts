import { getPlanStatus } from '@/domain/billing/planStatus';
import type { MailDraft } from '@/services/mail.service';

import type { AppContext } from './context';
import { logError, logRejection } from './errorLog';

/** Short enough to read, and for a mail app to accept in a `mailto:` URL. */
const MAX_DRAFT_LOG_BYTES = 3000;
const LOG_HEADING = 'Recent errors, without your notes or photos. You can delete these lines:';

export async function createSupportDraft(context: AppContext): Promise<MailDraft> {
  const { services, stores } = context;
  const { appVersion, osName, osVersion, modelName, supportAddress } = services.device.getInfo();
  const logLines = await logRejection(
    context,
    'readErrorLog',
    services.logger.readLines(MAX_DRAFT_LOG_BYTES),
  );
  const details = [
    `App version: ${appVersion}`,
    `System: ${osName} ${osVersion}`,
    `Device: ${modelName}`,
    `Plan: ${getPlanStatus(stores.entitlement.getState().entitlement).title}`,
    ...(logLines?.length ? ['', LOG_HEADING, ...logLines] : []),
  ];
  // The leading blank lines leave room for the user's message.
  return {
    recipient: supportAddress,
    subject: 'Evenline support',
    body: `\n\n${details.join('\n')}`,
  };
}

/** Resolves with false if no mail app could open `draft`. */
export async function openSupportDraft(context: AppContext, draft: MailDraft): Promise<boolean> {
  try {
    await context.services.mail.openDraft(draft);
    return true;
  } catch (error) {
    logError(context, 'openSupportDraft', error);
    return false;
  }
}
