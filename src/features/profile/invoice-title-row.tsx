import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { InvoiceTitle } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/locales/use-translation';

function InvoiceTitleSheet({ title, onClose }: { title: InvoiceTitle; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const copyText = useMutation({ mutationFn: (text: string) => setStringAsync(text) });
  const isCopied = (text: string): boolean => copyText.isSuccess && copyText.variables === text;
  const fields = [
    { label: t('profile.invoiceTitle.name'), value: title.name, lineCount: 3 },
    { label: t('profile.invoiceTitle.creditCode'), value: title.credit_code, lineCount: 1 },
  ];
  const wholeText = t('profile.invoiceTitle.text', { name: title.name, code: title.credit_code });
  const footer = (
    <>
      <ErrorBanner error={copyText.error} />
      <Button
        icon={isCopied(wholeText) ? 'check' : 'content-copy'}
        title={t(isCopied(wholeText) ? 'profile.invoiceTitle.copied' : 'profile.invoiceTitle.copyAll')}
        onPress={() => copyText.mutate(wholeText)}
      />
    </>
  );
  return (
    <Sheet title={t('profile.invoiceTitle.title')} footer={footer} onClose={onClose}>
      <Text className="text-muted">{t('profile.invoiceTitle.note')}</Text>
      {fields.map(({ label, value, lineCount }) => (
        <Touchable
          key={label}
          aria-label={t('profile.invoiceTitle.copyField', { label, value })}
          onPress={() => copyText.mutate(value)}
          className="flex-row items-center gap-3 rounded-field border border-border bg-background p-3"
        >
          <View className="flex-1 gap-1">
            <Text className="text-caption text-muted">{label}</Text>
            <Text
              numberOfLines={lineCount}
              adjustsFontSizeToFit
              className="font-bold text-button text-primary"
            >
              {value}
            </Text>
          </View>
          <Icon
            name={isCopied(value) ? 'check' : 'content-copy'}
            color={isCopied(value) ? 'success' : 'muted'}
          />
        </Touchable>
      ))}
    </Sheet>
  );
}

export function InvoiceTitleRow({ title }: { title: InvoiceTitle }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="receipt"
        title={t('profile.invoiceTitle.title')}
        subtitle={title.name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <InvoiceTitleSheet title={title} onClose={() => setIsOpen(false)} />}
    </>
  );
}
