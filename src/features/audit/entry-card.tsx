import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AuditAction, AuditEntryView } from '@/api/schema';
import { Card } from '@/components/card';
import { Icon, IconSquare } from '@/components/icon';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';
import type { Tone } from '@/theme/tones';

import { CATEGORY_ICONS } from './audit-filter';
import { ChangeList } from './change-list';
import { describeChanges } from './describe-entry';

const MAX_CHANGE_COUNT = 4;

const ACTION_TONES: Partial<Record<AuditAction, Tone>> = {
  request_approved: 'success',
  claim_paid: 'success',
  request_rejected: 'error',
  agreement_deleted: 'error',
  integration_disconnected: 'error',
  employee_deactivated: 'error',
};

export function EntryCard({ entry, onPress }: { entry: AuditEntryView; onPress(): void }): ReactNode {
  const translator = useTranslation();
  const { t, localize, formatInstant } = translator;
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <IconSquare name={CATEGORY_ICONS[entry.category]} tone={ACTION_TONES[entry.action]} />
        <View className="flex-1">
          <Text className="font-bold text-row">{t(`audit.actions.${entry.action}`)}</Text>
          {entry.subject_name && (
            <Text numberOfLines={2} className="text-muted">
              {localize(entry.subject_name)}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" />
      </View>
      <ChangeList changes={describeChanges(translator, entry)} maxCount={MAX_CHANGE_COUNT} />
      <View className="flex-row items-center gap-1.5">
        <Icon name="person" size={16} />
        <Text numberOfLines={1} className="flex-1 font-medium text-caption">
          {entry.actor_name}
        </Text>
        <Text className="text-caption text-muted">{formatInstant(entry.created_at)}</Text>
      </View>
    </Card>
  );
}
