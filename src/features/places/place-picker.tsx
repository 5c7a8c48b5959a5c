import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { City, Location, PlaceLabel } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { CitySearch } from '@/features/cities/city-picker';
import { useTranslation } from '@/locales/use-translation';

import { recentPlaces, useLikelyCityId } from './known-places';
import { type PinDraft, PinEditor } from './pin-editor';
import { PlaceSearch, type PlaceSearchOptions } from './place-search';
import { usePersonalPlaces, useSavePlace } from './queries';

export interface PlacePickerProps extends PlaceSearchOptions {
  title: string;
  /** The city that is searched first. */
  cityId: string | undefined;
  /** Opens the picker on the map. */
  initialPin?: PinDraft;
  onSelect(place: Location): void;
  onClose(): void;
}

/** One sheet for the search, the choice of a city, the pin and the saved places. Choosing a place closes it. */
export function PlacePicker({ title, initialPin, onSelect, onClose, ...props }: PlacePickerProps): ReactNode {
  const { t } = useTranslation();
  const likelyCityId = useLikelyCityId();
  const personal = usePersonalPlaces();
  const saving = useSavePlace();
  const [text, setText] = useState('');
  const [chosenCityId, setChosenCityId] = useState(props.cityId);
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  const [pinDraft, setPinDraft] = useState(initialPin);
  const [editedLabel, setEditedLabel] = useState<PlaceLabel>();

  function showSuggestions(): void {
    setEditedLabel(undefined);
    setIsChoosingCity(false);
    setPinDraft(undefined);
    setText('');
    saving.reset();
  }

  function savePlace(label: PlaceLabel, place: Location | null): void {
    saving.mutate({ label, place }, { onSuccess: showSuggestions });
  }

  function selectPlace(place: Location): void {
    if (editedLabel) return savePlace(editedLabel, place);
    // A point without text, such as the phone's location, cannot be recognized in a list.
    if (place.kind !== 'address' || place.address) recentPlaces.addItem(place);
    onSelect(place);
    onClose();
  }

  function selectCity(city: City): void {
    setChosenCityId(city.id);
    setIsChoosingCity(false);
  }

  function renderContent(): ReactNode {
    if (isChoosingCity) return <CitySearch onSelect={selectCity} />;
    if (pinDraft) {
      return <PinEditor draft={pinDraft} onSelect={selectPlace} onCancel={() => setPinDraft(undefined)} />;
    }
    return (
      <PlaceSearch
        {...(editedLabel ? { allowsAddress: true, allowsCurrentLocation: true } : props)}
        cityId={chosenCityId ?? likelyCityId}
        text={text}
        onChangeText={setText}
        onSelect={selectPlace}
        onChooseCity={() => setIsChoosingCity(true)}
        onPlacePin={setPinDraft}
        onEditSaved={editedLabel ? undefined : setEditedLabel}
      />
    );
  }

  const removeButton = editedLabel && personal?.[editedLabel] && !pinDraft && (
    <Button
      variant="destructiveOutline"
      size="small"
      title={t('places.saved.remove')}
      isDisabled={saving.isPending}
      onPress={() => savePlace(editedLabel, null)}
    />
  );
  return (
    <Sheet
      isFullHeight
      title={editedLabel ? t(`places.saved.title.${editedLabel}`) : title}
      footer={removeButton}
      onClose={editedLabel ? showSuggestions : onClose}
    >
      {saving.error && (
        <View className="px-4 pb-2">
          <ErrorBanner error={saving.error} />
        </View>
      )}
      {renderContent()}
    </Sheet>
  );
}
