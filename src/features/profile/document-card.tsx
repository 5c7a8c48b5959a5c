import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OwnDocument } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { DetailRow } from '@/components/detail-row';
import { IconSquare } from '@/components/icon';
import { Text } from '@/components/text';
import { useConfirmation } from '@/components/use-confirmation';
import { useTranslation } from '@/locales/use-translation';

import { useDeleteDocument } from './queries';

export function DocumentCard({ document }: { document: OwnDocument }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet, sheetProps } = useConfirmation(useDeleteDocument(), document.type);
  const typeName = t(`travel.documentTypes.${document.type}`);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconSquare name={document.type === 'passport' ? 'public' : 'badge'} />
        <Text className="flex-1 font-bold text-button">{typeName}</Text>
      </View>
      <DetailRow label={t('profile.document.legalName')} value={document.legal_name} />
      <DetailRow label={t('profile.document.number')} value={document.masked_number} />
      <Divider />
      <View className="flex-row gap-3">
        <Button
          variant="outline"
          size="small"
          className="flex-1"
          title={t('profile.details.replace')}
          accessibilityLabel={t('profile.details.replaceNamed', { document: typeName })}
          onPress={() => navigation.navigate('DocumentForm', { type: document.type })}
        />
        <Button
          variant="destructiveOutline"
          size="small"
          className="flex-1"
          title={t('common.delete')}
          accessibilityLabel={t('profile.details.deleteNamed', { document: typeName })}
          onPress={openSheet}
        />
      </View>
      {sheetProps && (
        <ConfirmSheet
          {...sheetProps}
          isDestructive
          title={t('profile.details.deleteTitle')}
          message={t('profile.details.deleteMessage', { document: typeName, number: document.masked_number })}
          confirmTitle={t('common.delete')}
        />
      )}
    </Card>
  );
}

export function PrivacyNotice(): ReactNode {
  const { t } = useTranslation();
  return <Banner tone="primary" icon="lock" message={t('profile.details.privacy')} />;
}
