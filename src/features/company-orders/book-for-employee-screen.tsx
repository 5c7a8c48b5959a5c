import type { ReactNode } from 'react';

import { Header } from '@/components/header';
import { ListRow, RowGroup } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { Section } from '@/components/section';
import { TravelTiles } from '@/features/offers/travel-tiles';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

const RULES = [
  { key: 'policy', icon: 'policy' },
  { key: 'documents', icon: 'badge' },
  { key: 'points', icon: 'stars' },
  { key: 'notice', icon: 'notifications' },
] as const;

export function BookForEmployeeScreen({ route }: ScreenProps<'BookForEmployee'>): ReactNode {
  const { t } = useTranslation();
  const { traveller } = route.params;
  return (
    <Screen isBooking header={<Header title={t('companyOrders.booking.action')} subtitle={traveller.name} />}>
      <ScrollContent>
        <TravelTiles booking={{ traveller }} />
        <Section title={t('companyOrders.booking.rules')}>
          <RowGroup>
            {RULES.map(({ key, icon }) => (
              <ListRow
                key={key}
                icon={icon}
                tone="muted"
                title={t(`companyOrders.booking.${key}Title`)}
                subtitle={t(`companyOrders.booking.${key}Note`)}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
