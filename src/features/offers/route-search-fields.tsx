import { Fragment, type ReactNode, useEffect } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { DateField } from '@/components/form/date-field';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/components/text-scale';
import { useCity } from '@/features/cities/queries';
import { getFirst } from '@/lib/lists';
import { useTranslation } from '@/locales/use-translation';

import { useOtherTravellers } from './booking';
import { isServedCity, RouteFields, type RouteType } from './route-fields';
import { createNextLeg, getLegDates, type JourneyKind, type RouteSearchValues } from './route-search';
import { getBookableDates } from './search-dates';
import { useHomeCityId } from './trip-queries';

const KINDS: Record<RouteType, JourneyKind[]> = {
  flight: ['oneWay', 'roundTrip', 'multiCity'],
  train: ['oneWay', 'roundTrip'],
};
const MIN_LEG_COUNT = 2;
const MAX_LEG_COUNT = 6;

function LegHeading({ index, onRemove }: { index: number; onRemove?(): void }): ReactNode {
  const { t } = useTranslation();
  const title = t('routeSearch.leg', { number: index + 1 });
  return (
    <View className="-mb-1 min-h-6 flex-row items-center justify-between">
      <Text role="heading" className="font-bold text-row">
        {title}
      </Text>
      {onRemove && (
        <Button
          variant="link"
          size="small"
          className="-my-2.5 -mr-3 px-3"
          title={t('routeSearch.remove')}
          accessibilityLabel={t('routeSearch.removeNamed', { leg: title })}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

/** Fills an empty origin with the user's home city, once that has loaded. */
function useHomeOrigin(type: RouteType): void {
  const { getValues, setValue } = useFormContext<RouteSearchValues>();
  const city = useCity(useHomeCityId() ?? '');
  const isOwnBooking = useOtherTravellers() === undefined;
  const cityId = isOwnBooking && city && isServedCity(type, city) ? city.id : undefined;
  useEffect(() => {
    const { origin, destination } = getFirst(getValues('legs'));
    if (cityId && !origin.cityId && destination.cityId !== cityId) setValue('legs.0.origin', { cityId });
  }, [cityId, getValues, setValue]);
}

/** The kind of journey, with its cities and dates. Requires a `FormProvider` of `RouteSearchValues`. */
export function RouteSearchFields({ type }: { type: RouteType }): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<RouteSearchValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'legs' });
  const [kind, legs, returnDate] = useWatch({ control, name: ['kind', 'legs', 'returnDate'] });
  useHomeOrigin(type);
  const isMultiCity = kind === 'multiCity';
  const hasDatesInRow = !useIsNarrow() && kind === 'roundTrip';
  const dates = getLegDates([...legs.map((leg) => leg.departureDate), returnDate]);
  const addLeg = (): void => append(createNextLeg(getFirst(legs.slice(-1))), { shouldFocus: false });

  function selectKind(newKind: JourneyKind): void {
    if (newKind === kind) return;
    if (newKind === 'multiCity') addLeg();
    else remove(fields.map((_, index) => index).slice(1));
    setValue('kind', newKind);
  }

  function renderDate(
    index: number,
    label: string,
    name: 'returnDate' | `legs.${number}.departureDate`,
  ): ReactNode {
    const { minDate, maxDate } = getBookableDates();
    return (
      <DateField
        variant="search"
        // Two fields in one row have no room for icons.
        {...(hasDatesInRow && { className: 'flex-1', icon: undefined })}
        label={label}
        minDate={dates[index - 1] ?? minDate}
        maxDate={maxDate}
        value={dates[index] ?? minDate}
        onChange={(date) => setValue(name, date)}
      />
    );
  }

  return (
    <>
      <SegmentedControl
        options={KINDS[type].map((value) => ({ value, label: t(`routeSearch.kinds.${value}`) }))}
        value={kind}
        onChange={selectKind}
      />
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          {isMultiCity && (
            <LegHeading
              index={index}
              onRemove={fields.length > MIN_LEG_COUNT ? () => remove(index) : undefined}
            />
          )}
          <RouteFields type={type} legIndex={index} />
          <View className={hasDatesInRow ? 'flex-row gap-3' : 'gap-3'}>
            {renderDate(
              index,
              t(kind === 'roundTrip' ? 'routeSearch.departure' : 'offers.date'),
              `legs.${index}.departureDate`,
            )}
            {kind === 'roundTrip' && renderDate(1, t('routeSearch.return'), 'returnDate')}
          </View>
        </Fragment>
      ))}
      {isMultiCity && fields.length < MAX_LEG_COUNT && (
        <Button variant="outline" size="small" icon="add" title={t('routeSearch.addLeg')} onPress={addLeg} />
      )}
    </>
  );
}
