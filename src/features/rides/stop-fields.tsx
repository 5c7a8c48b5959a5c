import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/card';
import { FieldError } from '@/components/form/field';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';

import type { StopName, Stops } from './ride-query';

interface StopFieldsProps {
  stops: Stops;
  isLocating: boolean;
  error: string | undefined;
  onChoose(name: StopName): void;
  /** Undefined if the phone has no map or the suppliers take no pin. */
  onPlacePin?(name: StopName): void;
}

/** The pickup above the drop-off, in one box. */
export function StopFields({ stops, isLocating, error, onChoose, onPlacePin }: StopFieldsProps): ReactNode {
  const { t, localize } = useTranslation();

  function renderStop(name: StopName): ReactNode {
    const place = stops[name];
    const label = t(`rides.${name}`);
    const placeholder = name === 'pickup' && isLocating ? t('rides.locating') : t(`rides.${name}Placeholder`);
    const text = place ? localize(place.name) : placeholder;
    return (
      <View className="flex-row items-center">
        <Touchable
          aria-label={`${label}: ${text}`}
          onPress={() => onChoose(name)}
          className="min-h-12 flex-1 flex-row items-center gap-3 px-3.5 py-1.5"
        >
          <View
            className={mergeClasses(
              'h-2.5 w-2.5 rounded-full',
              name === 'pickup' ? 'bg-primary' : 'bg-accent',
            )}
          />
          <View className="flex-1">
            <Text
              numberOfLines={2}
              className={mergeClasses('font-semibold text-button', !place && 'text-muted')}
            >
              {text}
            </Text>
            {place?.is_approximate && (
              <Text className="text-caption text-warning">{t('rides.approximate')}</Text>
            )}
          </View>
        </Touchable>
        {place?.kind === 'address' && onPlacePin && (
          <Touchable
            aria-label={t('rides.movePin', { label })}
            onPress={() => onPlacePin(name)}
            className="h-11 w-11 items-center justify-center"
          >
            <Icon name="edit-location-alt" color="primary" />
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <View className="gap-1.5">
      <View
        className={mergeClasses(
          'rounded-field border bg-background',
          error ? 'border-error' : 'border-border',
        )}
      >
        {renderStop('pickup')}
        <Divider className="ml-9" />
        {renderStop('dropOff')}
      </View>
      <FieldError error={error} />
    </View>
  );
}
