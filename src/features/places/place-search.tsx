import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Location, PlaceLabel } from '@/api/schema';
import { Button } from '@/components/button';
import { SearchBox } from '@/components/form/search-box';
import { Icon } from '@/components/icon';
import { QueryContent } from '@/components/query-content';
import { ScrollContent } from '@/components/scroll-content';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/components/text-scale';
import { Touchable } from '@/components/touchable';
import { useDevice } from '@/device/device';
import { useCity } from '@/features/cities/queries';
import { useDebouncedValue } from '@/lib/use-debounced-value';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';

import { CurrentLocationButton } from './current-location-button';
import type { PinDraft } from './pin-editor';
import { PlaceGroup, PlaceRow } from './place-row';
import { PlaceSuggestions } from './place-suggestions';
import { usePlaceSearch } from './queries';

export interface PlaceSearchOptions {
  /** False restricts the choice to bundled places. */
  allowsAddress: boolean;
  allowsCurrentLocation?: boolean;
  placeholder?: string;
  /** A `PickerRow` that leads the results of a typed text. */
  renderTextRow?(text: string): ReactNode;
}

interface PlaceSearchProps extends PlaceSearchOptions {
  cityId: string;
  text: string;
  onChangeText(text: string): void;
  onSelect(place: Location): void;
  onChooseCity(): void;
  onPlacePin(draft: PinDraft): void;
  onEditSaved?(label: PlaceLabel): void;
}

export function PlaceSearch({
  cityId,
  text,
  allowsAddress,
  onSelect,
  ...props
}: PlaceSearchProps): ReactNode {
  const { t, localize } = useTranslation();
  const allowsPin = useDevice().Map !== null && allowsAddress;
  const isNarrow = useIsNarrow();
  const city = useCity(cityId);
  const cityName = city ? localize(city.name) : '';
  const searchText = useDebouncedValue(text.trim());
  const query = usePlaceSearch(searchText, cityId);
  const renderRows = (places: Location[]): ReactNode =>
    places.map((place) => <PlaceRow key={place.id} place={place} onSelect={onSelect} />);

  function renderResults(places: Location[], address: Location): ReactNode {
    const pinAction = {
      icon: 'edit-location-alt' as const,
      label: t('places.pin.set'),
      onPress: () => props.onPlacePin(address),
    };
    const namesPlace = places.some(
      ({ name }) => localize(name).toLowerCase() === address.address.toLowerCase(),
    );
    if (places.length === 0 && !allowsAddress) {
      return <EmptyState icon="search-off" title={t('places.empty')} message={t('places.emptyHint')} />;
    }
    return (
      <View>
        {props.renderTextRow?.(address.address)}
        {renderRows(places.filter((place) => place.city.id === cityId))}
        {allowsAddress && !namesPlace && (
          <PlaceRow place={address} action={allowsPin ? pinAction : undefined} onSelect={onSelect} />
        )}
        {renderRows(places.filter((place) => place.city.id !== cityId))}
      </View>
    );
  }

  function renderSuggestions(places: Location[]): ReactNode {
    const mapButton = allowsPin && city && (
      <Button
        variant="outline"
        size="small"
        icon="map"
        className="grow px-2"
        title={t('places.pin.open')}
        onPress={() => props.onPlacePin({ city, coordinates: city.coordinates, address: '' })}
      />
    );
    return (
      <>
        {props.allowsCurrentLocation ? (
          <CurrentLocationButton trailing={mapButton} onSelect={onSelect} />
        ) : (
          mapButton && <View className="flex-row">{mapButton}</View>
        )}
        <PlaceSuggestions allowsAddress={allowsAddress} onSelect={onSelect} onEditSaved={props.onEditSaved} />
        <PlaceGroup title={t('places.inCity', { city: cityName })}>{renderRows(places)}</PlaceGroup>
      </>
    );
  }

  return (
    <>
      <View className={mergeClasses('px-4 pb-2', !isNarrow && 'flex-row items-center gap-2')}>
        <Touchable
          aria-label={t('places.city', { city: cityName })}
          onPress={props.onChooseCity}
          className={mergeClasses('min-h-11 flex-row items-center', !isNarrow && 'max-w-[36%]')}
        >
          <Text numberOfLines={1} className="shrink font-semibold text-row text-primary">
            {cityName}
          </Text>
          <Icon name="arrow-drop-down" color="primary" />
        </Touchable>
        <View className={isNarrow ? undefined : 'flex-1'}>
          <SearchBox
            autoFocus
            placeholder={props.placeholder ?? t(allowsAddress ? 'places.searchAddress' : 'places.search')}
            value={text}
            onChangeText={props.onChangeText}
          />
        </View>
      </View>
      <QueryContent query={query}>
        {({ places, address }) => (
          <ScrollContent className="pt-2">
            {address ? renderResults(places, address) : renderSuggestions(places)}
          </ScrollContent>
        )}
      </QueryContent>
    </>
  );
}
