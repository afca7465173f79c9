import { type Href, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';

interface LegalLinkProps {
  label: string;
  href: Href;
}

function LegalLink({ label, href }: LegalLinkProps): ReactElement {
  const router = useRouter();
  return (
    <Pressable
      role="link"
      aria-label={label}
      onPress={() => router.navigate(href)}
      className="min-h-12 justify-center rounded-control px-3 active:bg-border"
    >
      <AppText variant="captionMedium">{label}</AppText>
    </Pressable>
  );
}

export function LegalLinks(): ReactElement {
  return (
    // The negative margin offsets the empty part of the 48 pt touch targets.
    <View className="-my-3 flex-row flex-wrap justify-center">
      <LegalLink label="Terms of Use" href="/terms" />
      <LegalLink label="Privacy Policy" href="/privacy" />
    </View>
  );
}
