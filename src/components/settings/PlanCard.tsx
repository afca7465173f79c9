import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import type { Entitlement } from '@/domain/billing/entitlement';
import { getPlanStatus } from '@/domain/billing/planStatus';
import { colors } from '@/theme/tokens';

interface PlanCardProps {
  entitlement: Entitlement;
}

export function PlanCard({ entitlement }: PlanCardProps): ReactElement {
  const { title, description } = getPlanStatus(entitlement);
  return (
    <Card accessible className="flex-row items-center gap-3 p-4">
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
    </Card>
  );
}
