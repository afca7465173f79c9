import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import type { Entitlement } from '@/domain/billing/entitlement';
import { getPlanStatus } from '@/domain/billing/planStatus';
import type { Plan } from '@/domain/billing/product';
import { colors } from '@/theme/tokens';

interface PlanCardProps {
  entitlement: Entitlement;
  pendingPlan: Plan | null;
}

export function PlanCard({ entitlement, pendingPlan }: PlanCardProps): ReactElement {
  const { title, description, notice } = getPlanStatus(entitlement, pendingPlan);
  return (
    <Card accessible className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="caption" tone="secondary">
            Plan
          </AppText>
          <AppText variant="title">{title}</AppText>
          <AppText variant="caption" tone="secondary">
            {description}
          </AppText>
        </View>
        {entitlement.active && <Icon name="check-decagram" size={28} color={colors.level} />}
      </View>
      {notice !== null && (
        <View className="flex-row items-center gap-2 border-t border-border pt-3">
          <Icon
            name={pendingPlan ? 'clock-outline' : 'autorenew'}
            size={20}
            color={colors.clockwise}
          />
          <AppText variant="captionMedium" className="flex-1">
            {notice}
          </AppText>
        </View>
      )}
    </Card>
  );
}
