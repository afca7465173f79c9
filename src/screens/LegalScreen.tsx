import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BackButton } from '@/components/common/BackButton';
import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollContent } from '@/components/common/ScrollContent';
import {
  type LegalDocument,
  PRIVACY_POLICY,
  TERMS_OF_USE,
} from '@/components/legal/legalDocuments';

interface LegalScreenProps {
  document: LegalDocument;
}

function LegalScreen({ document }: LegalScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={document.title} leading={<BackButton />} />
      <ScrollContent>
        <Card className="p-4">
          <AppText variant="title">{document.summary}</AppText>
        </Card>
        {document.sections.map(({ heading, text }) => (
          <View key={heading} className="mt-2 gap-1">
            <AppText variant="bodyStrong" role="heading">
              {heading}
            </AppText>
            <AppText tone="secondary">{text}</AppText>
          </View>
        ))}
      </ScrollContent>
    </Screen>
  );
}

export function PrivacyPolicyScreen(): ReactElement {
  return <LegalScreen document={PRIVACY_POLICY} />;
}

export function TermsOfUseScreen(): ReactElement {
  return <LegalScreen document={TERMS_OF_USE} />;
}
