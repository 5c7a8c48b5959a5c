import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CompanySettings } from '@/api/schema';
import { useExclusiveMutation } from '@/api/use-exclusive-mutation';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { useConfirmation } from '@/components/use-confirmation';
import { useDevice } from '@/device/device';
import { useTranslation } from '@/locales/use-translation';

import { useRotateInviteCode } from './queries';

export function InviteCodeCard({ settings }: { settings: CompanySettings }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { openSheet, sheetProps } = useConfirmation(useRotateInviteCode(), undefined);
  const code = settings.invite_code;
  const copyCode = useMutation({
    mutationFn: () => setStringAsync(code),
    onSuccess: () => showToast(t('admin.invite.copied')),
  });
  const shareCode = useExclusiveMutation({
    mutationFn: () => device.shareText(t('admin.invite.message', { company: settings.name, code })),
  });
  return (
    <Card title={t('admin.invite.title')}>
      <View className="rounded-field border border-dashed border-input-border bg-background px-3 py-5">
        <Text
          selectable
          adjustsFontSizeToFit
          numberOfLines={1}
          className="text-center font-bold text-hero tracking-[1px] text-primary"
        >
          {code}
        </Text>
      </View>
      <Text className="text-muted">{t('admin.invite.note')}</Text>
      <ErrorBanner error={copyCode.error ?? shareCode.error} />
      <View className="flex-row gap-3">
        <Button
          variant="outline"
          size="small"
          className="flex-1"
          icon="content-copy"
          title={t('admin.invite.copy')}
          onPress={copyCode.mutate}
        />
        <Button
          size="small"
          className="flex-1"
          icon="share"
          title={t('admin.invite.share')}
          onPress={shareCode.mutate}
        />
      </View>
      <Button
        variant="link"
        className="-mb-2 -mt-1"
        icon="autorenew"
        title={t('admin.invite.rotate')}
        onPress={openSheet}
      />
      {sheetProps && (
        <ConfirmSheet
          isDestructive
          title={t('admin.invite.rotateTitle')}
          message={t('admin.invite.rotateMessage', { code })}
          confirmTitle={t('admin.invite.rotateConfirm')}
          {...sheetProps}
        />
      )}
    </Card>
  );
}
