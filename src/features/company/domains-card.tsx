import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { CompanySettings } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { TextEditSheet } from '@/components/form/text-edit-sheet';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useConfirmation } from '@/components/use-confirmation';
import { useTranslation } from '@/locales/use-translation';

import { useUpdateCompanySettings } from './queries';

function DomainRow({ domain, settings }: { domain: string; settings: CompanySettings }): ReactNode {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useConfirmation(useUpdateCompanySettings(settings), {
    ...settings,
    allowed_email_domains: settings.allowed_email_domains.filter((other) => other !== domain),
  });
  return (
    <View className="flex-row items-center gap-2 rounded-field border border-border bg-background pl-3">
      <Icon name="alternate-email" size={18} />
      <Text className="flex-1 py-2 font-medium text-row">{domain}</Text>
      <Touchable
        aria-label={t('admin.company.removeDomain', { domain })}
        onPress={openSheet}
        className="h-11 w-11 items-center justify-center"
      >
        <Icon name="close" />
      </Touchable>
      {sheetProps && (
        <ConfirmSheet
          isDestructive
          title={t('admin.company.removeTitle', { domain })}
          message={t('admin.company.removeMessage')}
          confirmTitle={t('admin.company.remove')}
          {...sheetProps}
        />
      )}
    </View>
  );
}

export function DomainsCard({ settings }: { settings: CompanySettings }): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateCompanySettings(settings);
  const [isAdding, setIsAdding] = useState(false);
  const domains = settings.allowed_email_domains;
  return (
    <Card title={t('admin.company.domains')}>
      <Text className="text-muted">{t('admin.company.domainsNote')}</Text>
      {domains.length === 0 && <Banner tone="warning" message={t('admin.company.noDomains')} />}
      {domains.map((domain) => (
        <DomainRow key={domain} domain={domain} settings={settings} />
      ))}
      <Button
        variant="outline"
        size="small"
        icon="add"
        title={t('admin.company.addDomain')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <TextEditSheet
          title={t('admin.company.addDomain')}
          field={{
            label: t('admin.company.domain'),
            hint: t('admin.company.domainHint'),
            inputMode: 'url',
            autoCapitalize: 'none',
            autoCorrect: false,
          }}
          mutation={updateSettings}
          createBody={(domain) => ({ ...settings, allowed_email_domains: [...domains, domain] })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Card>
  );
}
