import { type ReactNode, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { OptionRow } from '@/components/option-row';
import { QueryErrorBanner } from '@/components/query-error-banner';
import { Sheet } from '@/components/sheet';
import { ColleaguePicker } from '@/features/employees/colleague-picker';
import { listDistinct } from '@/lib/lists';
import { useTranslation } from '@/locales/use-translation';
import type { Traveller } from '@/navigation/routes';
import { usePermissionCheck, useProfile } from '@/session/profile-context';
import { useColors } from '@/theme/use-colors';

import { useBookableTravellers } from './queries';

/** The server enforces the limit. */
const MAX_TRAVELLER_COUNT = 9;

interface TravellersSheetProps {
  travellers: Traveller[];
  onSelect(travellers: Traveller[]): void;
  /** `travellers` is undefined if the user has not changed the selection. */
  onOpenGuest(guestId: string | undefined, travellers: Traveller[] | undefined): void;
  onClose(): void;
}

export function TravellersSheet({
  travellers,
  onSelect,
  onOpenGuest,
  onClose,
}: TravellersSheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { id: userId, name: userName } = useProfile();
  const canBookForAnyone = usePermissionCheck()('manage_orders');
  const { data, error, isLoading, refetch } = useBookableTravellers();
  const [changedSelection, setSelection] = useState<Traveller[]>();
  const [isSearching, setIsSearching] = useState(false);
  const selection = changedSelection ?? travellers;
  const selectedIds = selection.map(({ id }) => id);
  const isOverLimit = selection.length > MAX_TRAVELLER_COUNT;

  function toggleTraveller({ id, name, is_guest }: Traveller): void {
    const others = selection.filter((traveller) => traveller.id !== id);
    setSelection(selectedIds.includes(id) ? others : [...others, { id, name, is_guest }]);
  }

  const describeAll = (
    people: Traveller[] = [],
    description?: string,
  ): (Traveller & { description?: string })[] => people.map((person) => ({ ...person, description }));
  const options = listDistinct(
    [
      ...describeAll([{ id: userId, name: userName }], t('travellers.sheet.you')),
      ...describeAll(data?.arranged_employees, t('travellers.sheet.arranged')),
      ...describeAll(data?.trip_companions, t('travellers.sheet.companion')),
      ...describeAll(
        data?.guests.map(({ id, name }) => ({ id, name, is_guest: true })),
        t('travellers.guests.label'),
      ),
      ...describeAll([...travellers, ...selection]),
    ],
    ({ id }) => id,
  );

  const footer = (
    <>
      {isOverLimit && (
        <Banner tone="warning" message={t('travellers.sheet.limit', { count: MAX_TRAVELLER_COUNT })} />
      )}
      <Button
        title={t('common.done')}
        isDisabled={selection.length === 0 || isOverLimit}
        onPress={() => onSelect(selection)}
      />
    </>
  );
  const title = t('travellers.sheet.title');
  if (isSearching) {
    return (
      <ColleaguePicker
        title={title}
        control="checkbox"
        selectedIds={selectedIds}
        footer={footer}
        onPressColleague={toggleTraveller}
        onClose={() => setIsSearching(false)}
      />
    );
  }
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <View>
        {options.map((option) => (
          <View key={option.id} className="justify-center">
            <OptionRow
              control="checkbox"
              label={option.name}
              description={option.description}
              leading={<Avatar name={option.name} />}
              // Leaves room for the Edit button, which cannot be nested in the row.
              labelClassName={option.is_guest ? 'pr-14' : undefined}
              isSelected={selectedIds.includes(option.id)}
              onPress={() => toggleTraveller(option)}
            />
            {option.is_guest && (
              <Button
                variant="link"
                size="small"
                className="absolute right-8 px-3"
                title={t('common.edit')}
                accessibilityLabel={t('travellers.guests.editNamed', { name: option.name })}
                onPress={() => onOpenGuest(option.id, selection)}
              />
            )}
          </View>
        ))}
      </View>
      {isLoading && <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />}
      <QueryErrorBanner query={{ data, error, refetch }} />
      <View className="flex-row flex-wrap gap-3">
        {canBookForAnyone && (
          <Button
            variant="outline"
            size="small"
            className="grow"
            icon="search"
            title={t('travellers.sheet.findEmployee')}
            onPress={() => setIsSearching(true)}
          />
        )}
        <Button
          variant="outline"
          size="small"
          className="grow"
          icon="person-add"
          title={t('travellers.guests.add')}
          onPress={() => onOpenGuest(undefined, changedSelection)}
        />
      </View>
      {!canBookForAnyone && <Banner tone="muted" message={t('travellers.sheet.hint')} />}
    </Sheet>
  );
}
