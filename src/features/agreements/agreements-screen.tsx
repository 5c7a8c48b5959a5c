import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AgreementView } from '@/api/schema';
import { Card, Divider } from '@/components/card';
import { Icon, IconSquare } from '@/components/icon';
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
  const validityText = [agreement.valid_from, agreement.valid_until]
    .map((date) => formatPattern(date, t('common.formats.dateWithYear')))
    .join(' – ');
  return (
    <Card onPress={() => navigation.navigate('AgreementEditor', { agreementId: agreement.id })}>
      <View className="flex-row items-center gap-3">
        <IconSquare name={TRAVEL_ICONS[supplier.travel_type]} size="card" />
        <View className="flex-1 gap-0.5">
          <Text className="font-bold text-button">{localize(supplier.name)}</Text>
          <Text className="text-caption text-muted">{`${t(`travel.types.${supplier.travel_type}`)} · ${agreement.code}`}</Text>
        </View>
        <AgreementStatusPill validity={agreement} />
      </View>
      <Divider />
      <View className="flex-row items-center gap-2">
        <Icon name="event" size={18} />
        <Text className="flex-1">{validityText}</Text>
        <Icon name="chevron-right" />
      </View>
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
