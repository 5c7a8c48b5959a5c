import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { useTranslation } from '@/locales/use-translation';

/** The admin console's flag for deliveries that failed their last retry. */
export function IntegrationFailureBanner({ flaggedCount }: { flaggedCount: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (flaggedCount === 0) return null;
  return (
    <Banner
      tone="error"
      icon="sync-problem"
      title={t('integrations.failures.title', { count: flaggedCount })}
      message={t('integrations.failures.console')}
      action={{ title: t('integrations.review'), onPress: () => navigation.navigate('Integrations') }}
    />
  );
}
