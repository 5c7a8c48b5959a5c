import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChainView } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { Header } from '@/components/header';
import { Icon, IconSquare } from '@/components/icon';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { Text } from '@/components/text';
import { Timeline } from '@/components/timeline';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { KIND_ICONS } from '../describe-kind';
import { useChains } from './queries';

function ChainCard({ chain: { kind, steps } }: { chain: ChainView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('ApprovalChainEditor', { kind })}>
      <View className="flex-row items-center gap-3">
        <IconSquare name={KIND_ICONS[kind]} />
        <Text className="flex-1 font-bold text-button">{t(`approvals.kinds.${kind}`)}</Text>
        <Icon name="chevron-right" />
      </View>
      <View className="pl-3">
        <Timeline
          steps={steps.map(({ type, person, is_staffed: isStaffed, above_fen: aboveFen }, index) => ({
            id: String(index),
            title: person?.name ?? t(`approvals.path.types.${type}`),
            caption:
              aboveFen === null ? undefined : t('approvals.path.above', { amount: formatMoney(aboveFen) }),
            note: person && !isStaffed ? t('approvals.chains.unstaffed', { name: person.name }) : undefined,
            tone: isStaffed ? 'primary' : 'warning',
          }))}
        />
      </View>
    </Card>
  );
}

export function ChainsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useChains();
  return (
    <Screen header={<Header title={t('admin.approvalChains.title')} />}>
      <QueryContent query={query}>
        {(chains) => (
          <ScrollContent onRefresh={query.refetch}>
            <Banner tone="primary" message={t('approvals.chains.note')} />
            {chains.map((chain) => (
              <ChainCard key={chain.kind} chain={chain} />
            ))}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
