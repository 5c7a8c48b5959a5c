import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { JoinRequestView } from '@/api/schema';
import type { PagedQuery } from '@/api/use-paged-query';
import { Avatar } from '@/components/avatar';
import { ErrorBanner } from '@/components/banner';
import { Button, type ButtonProps } from '@/components/button';
import { Card } from '@/components/card';
import { QueryErrorBanner } from '@/components/query-error-banner';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { useTranslation } from '@/locales/use-translation';

import { type JoinDecision, useDecideJoinRequest } from './queries';

function JoinRequestCard({ request }: { request: JoinRequestView }): ReactNode {
  const { t, formatInstant } = useTranslation();
  const decideRequest = useDecideJoinRequest(request.id);
  const { name } = request;

  function sendDecision(decision: JoinDecision): void {
    const message = t(decision === 'confirm' ? 'admin.employees.confirmed' : 'admin.employees.declined', {
      name,
    });
    decideRequest.mutate(decision, { onSuccess: () => showToast(message) });
  }

  function getButtonProps(decision: JoinDecision): ButtonProps {
    return {
      size: 'small',
      className: 'flex-1',
      title: t(`admin.employees.${decision}`),
      accessibilityLabel: t(`admin.employees.${decision}Named`, { name }),
      isLoading: decideRequest.isPending && decideRequest.variables === decision,
      isDisabled: decideRequest.isPending || decideRequest.isSuccess,
      onPress: () => sendDecision(decision),
    };
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={name} />
        <View className="flex-1 gap-0.5">
          <Text className="font-semibold text-row">{name}</Text>
          <Text>{request.email}</Text>
          <Text className="text-caption text-muted">
            {t('admin.employees.requestedAt', { time: formatInstant(request.created_at) })}
          </Text>
        </View>
      </View>
      {decideRequest.isError && (
        <ErrorBanner error={decideRequest.error} onRetry={() => sendDecision(decideRequest.variables)} />
      )}
      <View className="flex-row gap-3">
        <Button variant="destructiveOutline" {...getButtonProps('decline')} />
        <Button {...getButtonProps('confirm')} />
      </View>
    </Card>
  );
}

export function JoinRequests({ query }: { query: PagedQuery<JoinRequestView> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('admin.employees.joinRequests')}>
      <QueryErrorBanner query={query} />
      {query.data?.map((request) => (
        <JoinRequestCard key={request.id} request={request} />
      ))}
      {query.hasNextPage && (
        <Button
          variant="link"
          title={t('admin.employees.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
