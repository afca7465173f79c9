import { getPlanStatus } from '@/domain/billing/planStatus';
import type { MailDraft } from '@/services/mail.service';

import type { AppContext } from './context';

export function getAppVersion({ services }: AppContext): string {
  return services.device.getInfo().appVersion;
}

export function createSupportDraft({ services, stores }: AppContext): MailDraft {
  const { appVersion, osName, osVersion, modelName, supportAddress } = services.device.getInfo();
  const details = [
    `App version: ${appVersion}`,
    `System: ${osName} ${osVersion}`,
    `Device: ${modelName}`,
    `Plan: ${getPlanStatus(stores.entitlement.getState().entitlement).title}`,
  ];
  // The leading blank lines leave room for the user's message.
  return {
    recipient: supportAddress,
    subject: 'Evenline support',
    body: `\n\n${details.join('\n')}`,
  };
}

/** Resolves with false if no mail app could open the draft. */
export async function openSupportDraft(context: AppContext): Promise<boolean> {
  try {
    await context.services.mail.openDraft(createSupportDraft(context));
    return true;
  } catch {
    return false;
  }
}
