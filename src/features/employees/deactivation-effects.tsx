import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { DeactivationPreview } from '@/api/schema';
import { Banner } from '@/components/banner';
import { ListRow, RowGroup } from '@/components/list-row';
import { Text } from '@/components/text';
import { getStartTime, summarizeDetails } from '@/features/offers/describe-details';
import { TRAVEL_ICONS } from '@/features/offers/travel-types';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

function PreviewGroup({
  title,
  note,
  children,
}: PropsWithChildren<{ title: string; note: string }>): ReactNode {
  return (
    <View className="gap-2">
      <View className="gap-0.5">
        <Text role="heading" className="font-bold text-row">
          {title}
        </Text>
        <Text className="text-caption text-muted">{note}</Text>
      </View>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

interface DeactivationEffectsProps {
  preview: DeactivationPreview;
  /** Closes the enclosing sheet. */
  onNavigate(): void;
}

export function DeactivationEffects({ preview, onNavigate }: DeactivationEffectsProps): ReactNode {
  const translator = useTranslation();
  const { t, localize, formatLocalTime } = translator;
  const navigation = useNavigation();
  const { future_orders: orders, open_claims: claims } = preview;
  const routingNotes = [
    preview.assigned_approval_count > 0 &&
      t('employees.deactivation.approvals', { count: preview.assigned_approval_count }),
    preview.report_count > 0 && t('employees.deactivation.reports', { count: preview.report_count }),
  ].filter(Boolean);

  if (preview.is_last_admin) return <Banner tone="error" message={t('employees.deactivation.lastAdmin')} />;
  return (
    <>
      {routingNotes.length > 0 && <Banner tone="warning" message={routingNotes.join('\n')} />}
      {orders.length + claims.length === 0 && (
        <Banner tone="success" message={t('employees.deactivation.nothingOpen')} />
      )}
      {orders.length > 0 && (
        <PreviewGroup
          title={t('employees.deactivation.bookings', { count: orders.length })}
          note={t('employees.deactivation.bookingsNote')}
        >
          {orders.map((order) => {
            const { details } = order.offer;
            return (
              <ListRow
                key={order.id}
                icon={TRAVEL_ICONS[order.type]}
                title={summarizeDetails(translator, details).title}
                subtitle={formatLocalTime(getStartTime(details))}
                value={formatMoney(order.price_fen)}
                onPress={() => {
                  onNavigate();
                  navigation.navigate('OrderDetail', { orderId: order.id });
                }}
              />
            );
          })}
        </PreviewGroup>
      )}
      {claims.length > 0 && (
        <PreviewGroup
          title={t('employees.deactivation.claims', { count: claims.length })}
          note={t('employees.deactivation.claimsNote')}
        >
          {claims.map((claim) => (
            <ListRow
              key={claim.id}
              icon="receipt-long"
              title={localize(claim.title)}
              subtitle={t(
                claim.status === 'approved'
                  ? 'employees.deactivation.claimApproved'
                  : 'employees.deactivation.claimSubmitted',
              )}
              value={formatMoney(claim.total_fen)}
              onPress={() => {
                onNavigate();
                navigation.navigate('ClaimDetail', { claimId: claim.id });
              }}
            />
          ))}
        </PreviewGroup>
      )}
    </>
  );
}
