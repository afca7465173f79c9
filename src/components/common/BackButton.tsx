import type { ReactElement } from 'react';

import { useGoBack } from '@/hooks/useGoBack';

import { IconButton } from './IconButton';

export function BackButton(): ReactElement {
  return <IconButton icon="arrow-left" label="Back" onPress={useGoBack()} />;
}
