import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

import type { ChangeText } from './describe-entry';

function ChangeRow({ change: { label, before, value } }: { change: ChangeText }): ReactNode {
  const { t } = useTranslation();
  const accessibilityLabel =
    before === undefined
      ? t('audit.entry.value', { label, value })
      : t('audit.entry.change', { label, before, after: value });
  return (
    <View accessible aria-label={accessibilityLabel} className="flex-row flex-wrap justify-between gap-x-2">
      <Text className="shrink text-muted">{label}</Text>
      <Text className="min-w-0 shrink font-semibold">
        {before !== undefined && <Text className="text-muted">{`${before} → `}</Text>}
        {value}
      </Text>
    </View>
  );
}

/** Shows the first `maxCount` changes, and counts the others. */
export function ChangeList({
  changes,
  maxCount = Infinity,
}: {
  changes: ChangeText[];
  maxCount?: number;
}): ReactNode {
  const { t } = useTranslation();
  if (changes.length === 0) return null;
  return (
    <View className="gap-2 rounded-field bg-background p-3">
      {changes.slice(0, maxCount).map((change, index) => (
        <ChangeRow key={index} change={change} />
      ))}
      {changes.length > maxCount && (
        <Text className="font-medium text-caption text-primary">
          {t('audit.entry.moreChanges', { count: changes.length - maxCount })}
        </Text>
      )}
    </View>
  );
}
