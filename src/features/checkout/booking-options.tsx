import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TravelType } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Card, Divider } from '@/components/card';
import { Chip, ChipGroup } from '@/components/chip';
import { SwitchRow } from '@/components/form/switch-row';
import { TextField } from '@/components/form/text-field';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

import type { CheckoutChoices } from './checkout-terms';

const SEAT_PREFERENCES = [null, 'window', 'aisle'] as const;

interface BookingOptionsProps {
  type: TravelType;
  choices: CheckoutChoices;
  fieldErrors: Record<string, string>;
  onChange(changes: Partial<CheckoutChoices>): void;
}

/** The choices that only some travel types have. */
export function BookingOptions({ type, choices, fieldErrors, onChange }: BookingOptionsProps): ReactNode {
  const { t } = useTranslation();
  if (type === 'car') {
    return (
      <Card>
        <TextField
          label={t('checkout.ride.note')}
          placeholder={t('checkout.ride.notePlaceholder')}
          error={fieldErrors.driver_note}
          value={choices.driver_note}
          onChangeText={(text) => onChange({ driver_note: text })}
        />
      </Card>
    );
  }
  if (type !== 'train') return null;
  return (
    <Card title={t('checkout.train.title')}>
      <View className="gap-1">
        <ChipGroup label={t('checkout.train.seatPreference')}>
          {SEAT_PREFERENCES.map((preference) => (
            <Chip
              key={preference}
              label={t(`travel.seatPreferences.${preference ?? 'any'}`)}
              isSelected={choices.seat_preference === preference}
              onPress={() => onChange({ seat_preference: preference })}
            />
          ))}
        </ChipGroup>
        <Text className="text-caption text-muted">{t('checkout.train.seatHint')}</Text>
      </View>
      <Divider className="-mx-4" />
      <SwitchRow
        label={t('checkout.train.mailToCompany')}
        description={t('checkout.train.mailHint')}
        value={choices.mail_to_company}
        onChange={(value) => onChange({ mail_to_company: value })}
      />
      <Banner tone="primary" icon="badge" message={t('checkout.train.boarding')} />
    </Card>
  );
}
