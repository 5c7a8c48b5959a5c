import { type ReactNode, useState } from 'react';

import type { ExchangeRateView } from '@/api/schema';
import { Button } from '@/components/button';
import { PagedList } from '@/components/card-list';
import { Header, HeaderButton } from '@/components/header';
import { ListRow, RowGroup } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';

import { NewRateSheet, RateDeletionSheet } from './exchange-rate-sheets';
import { useExchangeRates } from './queries';

export function ExchangeRatesScreen(): ReactNode {
  const { t, formatDate } = useTranslation();
  const query = useExchangeRates();
  const [isAdding, setIsAdding] = useState(false);
  const [rateToDelete, setRateToDelete] = useState<ExchangeRateView | null>(null);
  const addition = { icon: 'add', onPress: () => setIsAdding(true) } as const;
  return (
    <Screen
      header={
        <Header
          title={t('admin.exchangeRates.title')}
          actions={<HeaderButton label={t('expenses.rates.add')} {...addition} />}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={(rate) => {
          const title = `${rate.currency} 1 = ¥${rate.yuan_per_unit}`;
          return (
            <RowGroup>
              <ListRow
                icon="currency-exchange"
                title={title}
                subtitle={t('expenses.rates.since', { date: formatDate(rate.valid_from) })}
                trailing={
                  <Button
                    variant="link"
                    size="small"
                    className="-mr-2 px-2"
                    title={t('common.delete')}
                    accessibilityLabel={`${t('common.delete')}: ${title}`}
                    onPress={() => setRateToDelete(rate)}
                  />
                }
              />
            </RowGroup>
          );
        }}
        empty={
          <EmptyState
            icon="currency-exchange"
            title={t('expenses.rates.empty')}
            message={t('expenses.rates.emptyHint')}
            action={{ title: t('expenses.rates.add'), ...addition }}
          />
        }
      />
      {isAdding && <NewRateSheet onClose={() => setIsAdding(false)} />}
      {rateToDelete && <RateDeletionSheet rate={rateToDelete} onClose={() => setRateToDelete(null)} />}
    </Screen>
  );
}
