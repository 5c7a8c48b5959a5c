import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AgreementView } from '@/api/schema';
import { Card, Divider } from '@/components/card';
import { FactRow } from '@/components/detail-row';
import { IconSquare } from '@/components/icon';
import { RecordListScreen } from '@/components/record-list-screen';
import { Text } from '@/components/text';
import { TRAVEL_ICONS } from '@/features/offers/travel-types';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { AgreementStatusPill } from './agreement-status-pill';
import { useAgreements } from './queries';

function AgreementCard({ agreement }: { agreement: AgreementView }): ReactNode {
  const { t, localize, formatPattern } = useTranslation();
  const navigation = useNavigation();
  const { supplier } = agreement;
  // Agreements span years, so both dates state theirs.
  const formatDate = (date: string): string => formatPattern(date, t('common.formats.dateWithYear'));
  return (
    <Card onPress={() => navigation.navigate('AgreementEditor', { agreementId: agreement.id })}>
      <View className="flex-row items-center gap-3">
        <IconSquare name={TRAVEL_ICONS[supplier.travel_type]} size="card" />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <View className="shrink grow gap-0.5">
            <Text className="font-bold text-button">{localize(supplier.name)}</Text>
            <Text className="text-caption text-muted">{`${t(`travel.types.${supplier.travel_type}`)} · ${agreement.code}`}</Text>
          </View>
          <AgreementStatusPill validity={agreement} />
        </View>
      </View>
      <Divider />
      <FactRow
        facts={[
          { label: t('admin.agreements.validFrom'), value: formatDate(agreement.valid_from) },
          { label: t('admin.agreements.validUntil'), value: formatDate(agreement.valid_until) },
        ]}
      />
    </Card>
  );
}

export function AgreementsScreen({ navigation }: ScreenProps<'Agreements'>): ReactNode {
  return (
    <RecordListScreen
      kind="agreements"
      icon="handshake"
      query={useAgreements()}
      renderItem={(agreement) => <AgreementCard agreement={agreement} />}
      onAdd={() => navigation.navigate('AgreementEditor')}
    />
  );
}
