import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IntegrationState, IntegrationSystem, SystemView } from '@/api/schema';
import { Card, Divider } from '@/components/card';
import { Icon, type IconName, IconSquare } from '@/components/icon';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/components/text-scale';
import { useTranslation } from '@/locales/use-translation';
import type { Tone } from '@/theme/tones';

const SYSTEM_ICONS: Record<IntegrationSystem, IconName> = {
  oa: 'fact-check',
  finance: 'account-balance',
  collaboration: 'forum',
};
const STATE_STYLES: Record<IntegrationState | 'unconnected', { tone: Tone; icon: IconName }> = {
  unconnected: { tone: 'muted', icon: 'link-off' },
  connected: { tone: 'success', icon: 'check-circle' },
  retrying: { tone: 'warning', icon: 'autorenew' },
  failed: { tone: 'error', icon: 'error' },
};

interface SystemCardProps extends SystemView {
  /** Names what a press does, beside the chevron. A narrow screen omits it. */
  actionTitle?: string;
  onPress(): void;
}

export function SystemCard({ system, integration, actionTitle, onPress }: SystemCardProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const state = integration?.state ?? 'unconnected';
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <IconSquare name={SYSTEM_ICONS[system]} size="card" />
        <View className="flex-1 items-start gap-1">
          <Text className="font-bold text-button">{t(`integrations.systems.${system}.name`)}</Text>
          <Pill label={t(`integrations.states.${state}`)} {...STATE_STYLES[state]} />
        </View>
      </View>
      <Divider />
      <View className="flex-row items-center gap-2">
        {integration ? (
          <View className="flex-1 gap-0.5">
            <Text className="font-medium">
              {`${t(`integrations.formats.${integration.format}.name`)} · ${t('integrations.eventCount', { count: integration.events.length })}`}
            </Text>
            <Text numberOfLines={1} ellipsizeMode="middle" className="text-caption text-muted">
              {integration.masked_url}
            </Text>
          </View>
        ) : (
          <Text className="flex-1 text-muted">{t(`integrations.systems.${system}.summary`)}</Text>
        )}
        {actionTitle && !isNarrow ? (
          <Text className="-mr-1 ml-1 font-semibold text-primary">{actionTitle}</Text>
        ) : null}
        <Icon name="chevron-right" color={actionTitle ? 'primary' : 'muted'} />
      </View>
    </Card>
  );
}
