import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';

interface ReadoutProps {
  label: string;
  value: string;
}

/** Sits in a wrapping row, where it takes a third of the width or more for large text. */
export function Readout({ label, value }: ReadoutProps): ReactElement {
  return (
    <Card accessible aria-label={`${label}: ${value}`} className="min-w-[30%] grow py-3 pl-3 pr-1">
      <AppText variant="headline" isTabular>
        {value}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
    </Card>
  );
}
