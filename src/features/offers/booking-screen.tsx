import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { MAX_BAR_FONT_SCALE } from '@/components/text-scale';
import { type Translator, useTranslation } from '@/locales/use-translation';
import type { Itinerary } from '@/navigation/routes';

import { useBooking, useOtherTravellers } from './booking';

function describeStep({ t }: Translator, { legCount, nextLegs, isRoundTrip }: Itinerary): string {
  const step = { step: legCount - nextLegs.length, total: legCount };
  if (!isRoundTrip) return t('routeSearch.steps.leg', step);
  return t(nextLegs.length > 0 ? 'routeSearch.steps.outbound' : 'routeSearch.steps.return');
}

function Notice({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon name={icon} size={16} color="on-accent" />
      <Text
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className="shrink font-semibold text-caption text-on-accent"
      >
        {text}
      </Text>
    </View>
  );
}

/** The frame of a booking flow's screens. It names the leg being chosen, and travellers other than the user. */
export function BookingScreen({ header, children }: PropsWithChildren<{ header: ReactNode }>): ReactNode {
  const translator = useTranslation();
  const { t, formatList } = translator;
  const { itinerary } = useBooking();
  const names = useOtherTravellers()?.map(({ name }) => name);
  return (
    <Screen isBooking header={header}>
      {(itinerary || names) && (
        <View className="bg-header px-4 pb-2.5">
          <View className="flex-row flex-wrap gap-x-4 gap-y-1 rounded-field bg-accent px-3 py-1.5">
            {itinerary && <Notice icon="sync-alt" text={describeStep(translator, itinerary)} />}
            {names && (
              <Notice
                icon={names.length > 1 ? 'group' : 'person'}
                text={t('companyOrders.booking.banner', { name: formatList(names) })}
              />
            )}
          </View>
        </View>
      )}
      {children}
    </Screen>
  );
}
