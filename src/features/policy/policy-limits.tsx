import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CityCap, PolicyRules } from '@/api/schema';
import type { LabelledValue } from '@/components/detail-row';
import { Text } from '@/components/text';
import { useCity } from '@/features/cities/queries';
import { getToday } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { CITY_TIERS } from './describe-policy';
import { DEDUCTION_KEYS } from './editor/allowance-values';
import { PolicyCard } from './policy-card';

function LimitRow({ label, description, value }: LabelledValue & { description?: string }): ReactNode {
  return (
    <View accessible className="gap-0.5 border-t border-border pt-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-4">
        <Text className="shrink font-medium">{label}</Text>
        <Text isTabular className="shrink font-bold text-row text-primary">
          {value}
        </Text>
      </View>
      {description ? <Text className="text-caption text-muted">{description}</Text> : null}
    </View>
  );
}

function CityCapRow({ cap }: { cap: CityCap }): ReactNode {
  const { t, localize, formatDateRange } = useTranslation();
  const city = useCity(cap.city_id);
  if (!city || (cap.end_date && cap.end_date < getToday())) return null;
  return (
    <LimitRow
      label={localize(city.name)}
      description={cap.start_date && cap.end_date ? formatDateRange(cap.start_date, cap.end_date) : undefined}
      value={t('profile.policy.upTo', { amount: formatMoney(cap.max_per_night_fen) })}
    />
  );
}

function Allowances({ rules }: { rules: PolicyRules }): ReactNode {
  const { t } = useTranslation();
  const { per_diem: perDiem, mileage_fen_per_km: mileageFen } = rules;
  if (!perDiem && !mileageFen) return null;
  return (
    <PolicyCard topic="allowances" note={t('expenses.allowances.note')}>
      {perDiem && (
        <>
          {CITY_TIERS.map((tier) => (
            <LimitRow
              key={tier}
              label={t(`profile.policy.tiers.${tier}`)}
              value={t('expenses.perDiem.wholeDay', { rate: formatMoney(perDiem.daily_fen[tier]) })}
            />
          ))}
          <LimitRow
            label={t('expenses.allowances.dayCounting')}
            description={t(`expenses.allowances.dayCountingHints.${perDiem.day_counting}`)}
            value={t(`expenses.perDiem.dayCounting.${perDiem.day_counting}`)}
          />
          <LimitRow
            label={t('expenses.allowances.deductions')}
            description={DEDUCTION_KEYS.map((key) => t(`expenses.allowances.${key}`)).join(' / ')}
            value={DEDUCTION_KEYS.map((key) => `${perDiem[key]}%`).join(' / ')}
          />
        </>
      )}
      {mileageFen ? (
        <LimitRow label={t('expenses.allowances.mileageRate')} value={formatMoney(mileageFen)} />
      ) : null}
    </PolicyCard>
  );
}

export function PolicyLimits({ rules }: { rules: PolicyRules }): ReactNode {
  const { t, formatNumber } = useTranslation();
  const formatCap = (capFen: number): string => t('profile.policy.upTo', { amount: formatMoney(capFen) });
  return (
    <>
      <PolicyCard topic="flights" note={t('profile.policy.flightsNote')}>
        <LimitRow label={t('profile.policy.cabin')} value={t(`travel.cabins.${rules.flight_max_cabin}`)} />
        <LimitRow
          label={t('profile.policy.domestic')}
          value={formatCap(rules.flight_max_domestic_price_fen)}
        />
        <LimitRow
          label={t('profile.policy.international')}
          value={formatCap(rules.flight_max_international_price_fen)}
        />
        {typeof rules.flight_min_advance_days === 'number' && (
          <LimitRow
            label={t('policies.advance.label')}
            value={t('policies.advance.value', { count: rules.flight_min_advance_days })}
          />
        )}
        {typeof rules.flight_max_above_lowest_fen === 'number' && (
          <LimitRow
            label={t('policies.lowestFare.label')}
            description={t('policies.lowestFare.description')}
            value={formatCap(rules.flight_max_above_lowest_fen)}
          />
        )}
      </PolicyCard>
      <PolicyCard topic="hotels" note={t('profile.policy.hotelsNote')}>
        {CITY_TIERS.map((tier) => (
          <LimitRow
            key={tier}
            label={t(`profile.policy.tiers.${tier}`)}
            description={t(`profile.policy.tierCities.${tier}`)}
            value={formatCap(rules.hotel_max_per_night_fen[tier])}
          />
        ))}
        {rules.hotel_city_caps?.map((cap, index) => (
          <CityCapRow key={index} cap={cap} />
        ))}
      </PolicyCard>
      <PolicyCard topic="trains">
        <LimitRow label={t('profile.policy.seat')} value={t(`travel.seatClasses.${rules.train_max_seat}`)} />
      </PolicyCard>
      <PolicyCard topic="cars">
        <LimitRow label={t('profile.policy.ride')} value={formatCap(rules.car_max_per_ride_fen)} />
      </PolicyCard>
      <PolicyCard topic="meals">
        <LimitRow label={t('profile.policy.meal')} value={formatCap(rules.meal_max_per_person_fen)} />
        <LimitRow label={t('profile.policy.diners')} value={formatNumber(rules.meal_max_diner_count)} />
      </PolicyCard>
      <Allowances rules={rules} />
    </>
  );
}
