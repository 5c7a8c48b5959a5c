import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { OwnDocument } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { DetailRow } from '@/components/detail-row';
import { IconSquare } from '@/components/icon';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

import { useDeleteDocument } from './queries';

function DeleteDocumentSheet({ document, onClose }: { document: OwnDocument; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const deleteDocument = useDeleteDocument();
  return (
    <ConfirmSheet
      isDestructive
      title={t('profile.details.deleteTitle')}
      message={t('profile.details.deleteMessage', {
        document: t(`travel.documentTypes.${document.type}`),
        number: document.masked_number,
      })}
      confirmTitle={t('common.delete')}
      mutation={deleteDocument}
      onConfirm={() => deleteDocument.mutate(document.type, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function DocumentCard({ document }: { document: OwnDocument }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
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
          onPress={() => setIsDeleting(true)}
        />
      </View>
      {isDeleting && <DeleteDocumentSheet document={document} onClose={() => setIsDeleting(false)} />}
    </Card>
  );
}

export function PrivacyNotice(): ReactNode {
  const { t } = useTranslation();
  return <Banner tone="primary" icon="lock" message={t('profile.details.privacy')} />;
}
