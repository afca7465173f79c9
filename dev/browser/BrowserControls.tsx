import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { useStore } from 'zustand';

import { PLANS } from '@/domain/billing/product';
import { colors, fontFamilies, typeScale } from '@/theme/tokens';

import { FAKE_BILLING_STATES, type FakeBilling, selectPurchasedPlan } from '../fakeBilling';
import type { MemoryWidget } from '../standIns/memoryWidget';
import { type PhoneConditions, phoneConditionsSchema } from '../standIns/phoneConditions';
import { OptionGroup } from './OptionGroup';
import { WidgetReplica } from './WidgetReplica';

const styles = StyleSheet.create({
  panel: { flexGrow: 0, width: 460, maxHeight: '100%' },
  content: { gap: 14 },
  heading: { ...typeScale.title, fontFamily: fontFamilies.semibold, color: colors.foreground },
});

export interface BrowserControlsProps {
  billing: FakeBilling;
  conditions: PhoneConditions;
  widget: MemoryWidget;
}

export function BrowserControls({
  billing,
  conditions,
  widget,
}: BrowserControlsProps): ReactElement {
  const billingData = useStore(billing.store);
  const current = useStore(conditions);
  const billingEvents = {
    expiry: billing.expireSubscription,
    approval: billing.approvePending,
    refusal: billing.declinePending,
  };
  const schemas = phoneConditionsSchema.entries;

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Text style={styles.heading}>Phone conditions</Text>
      <OptionGroup
        title="Purchased"
        options={['none', ...PLANS]}
        selectedOption={selectPurchasedPlan(billingData) ?? 'none'}
        onSelect={(plan) => billing.setPurchased(plan === 'none' ? null : plan)}
      />
      <OptionGroup
        title="Billing state"
        options={FAKE_BILLING_STATES}
        selectedOption={billingData.state}
        onSelect={billing.setState}
      />
      <OptionGroup
        title="Billing event"
        options={['expiry', 'approval', 'refusal']}
        onSelect={(event) => billingEvents[event]()}
      />
      <OptionGroup
        title="Photo permission"
        options={schemas.photoAccess.options}
        selectedOption={current.photoAccess}
        onSelect={(photoAccess) => conditions.setState({ photoAccess })}
      />
      <OptionGroup
        title="Notification permission"
        options={schemas.notifications.options}
        selectedOption={current.notifications}
        onSelect={(notifications) => conditions.setState({ notifications })}
      />
      <OptionGroup
        title="Disk"
        options={schemas.storage.options}
        selectedOption={current.storage}
        onSelect={(storage) => conditions.setState({ storage })}
      />
      <OptionGroup
        title="Image decoder"
        options={schemas.decoder.options}
        selectedOption={current.decoder}
        onSelect={(decoder) => conditions.setState({ decoder })}
      />
      <OptionGroup
        title="Backup file"
        options={schemas.archive.options}
        selectedOption={current.archive}
        onSelect={(archive) => conditions.setState({ archive })}
      />
      <OptionGroup
        title="Fill an empty journal with samples"
        options={['3', '40', '400', '3650']}
        onSelect={(entryCount) => location.assign(`/?entryCount=${entryCount}`)}
      />
      <WidgetReplica widget={widget} />
    </ScrollView>
  );
}
