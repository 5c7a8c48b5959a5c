import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { BatchCandidate, ClaimSelection } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { AmountHeading } from '@/components/amount-card';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Pill } from '@/components/pill';
import { QueryErrorBanner } from '@/components/query-error-banner';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { useBatchPreview, useCreateBatch } from './batch-queries';
import { ALL_CLAIMS, isEverythingSelected, NO_CLAIMS } from './selection';

function CandidateSummary({ candidate }: { candidate: BatchCandidate }): ReactNode {
  const { t } = useTranslation();
  const { flagged_claim_count: flaggedCount, changed_account_count: changedCount } = candidate;
  return (
    <View className="gap-1">
      <AmountHeading title={candidate.payer_name} amountFen={candidate.total_fen} titleLineCount={2} />
      <Text className="text-caption text-muted">
        {t('expenses.payouts.claimCount', { count: candidate.claim_count })} ·{' '}
        {t('payments.personCount', { count: candidate.row_count })}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {flaggedCount > 0 && (
          <Pill tone="warning" icon="flag" label={t('payments.flaggedCount', { count: flaggedCount })} />
        )}
        {changedCount > 0 && (
          <Pill tone="warning" icon="warning" label={t('payments.changedCount', { count: changedCount })} />
        )}
      </View>
    </View>
  );
}

interface BatchCandidatesProps {
  selection: ClaimSelection;
  onSelectionChange(selection: ClaimSelection): void;
}

/** The batch that `selection` gives for each legal entity, and the claims that it leaves out. */
export function BatchCandidates({ selection, onSelectionChange }: BatchCandidatesProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useBatchPreview(selection);
  const creation = useCreateBatch();
  const { candidates = [], no_account_claim_count = 0, own_claim_count = 0 } = query.data ?? {};
  const isEverything = isEverythingSelected(selection);

  function createBatch({ legal_entity_id, total_fen }: BatchCandidate): void {
    // The queue can be empty by now, which unmounts this card and would drop the callbacks of `mutate`.
    creation.mutateAsync({ ...selection, legal_entity_id, total_fen }).then(
      (batch) => navigation.navigate('PaymentBatch', { batchId: batch.id }),
      () => undefined,
    );
  }

  return (
    <Card>
      <View className="-my-2 min-h-11 flex-row items-center justify-between gap-3">
        <Text role="heading" className="shrink font-semibold text-row">
          {t('payments.queue.title')}
        </Text>
        {(candidates.length > 0 || !isEverything) && (
          <Button
            variant="link"
            size="small"
            className="px-0"
            title={t(isEverything ? 'payments.queue.selectNone' : 'payments.queue.selectAll')}
            onPress={() => onSelectionChange(isEverything ? NO_CLAIMS : ALL_CLAIMS)}
          />
        )}
      </View>
      <QueryErrorBanner query={query} />
      <ErrorBanner error={creation.error} />
      {candidates.map((candidate) => (
        <View key={candidate.legal_entity_id} className="gap-2">
          <CandidateSummary candidate={candidate} />
          <Button
            title={t('payments.queue.create')}
            accessibilityLabel={`${t('payments.queue.create')}: ${candidate.payer_name}, ${formatMoney(candidate.total_fen)}`}
            isLoading={creation.isPending && creation.variables.legal_entity_id === candidate.legal_entity_id}
            isDisabled={!isOnline || query.isPlaceholderData}
            onPress={() => createBatch(candidate)}
          />
        </View>
      ))}
      {[
        query.data &&
          candidates.length + no_account_claim_count + own_claim_count === 0 &&
          t('payments.queue.noSelection'),
        no_account_claim_count > 0 && t('payments.queue.noAccountCount', { count: no_account_claim_count }),
        own_claim_count > 0 && t('payments.queue.ownCount', { count: own_claim_count }),
      ].map((note) =>
        note ? (
          <Text key={note} className="text-caption text-muted">
            {note}
          </Text>
        ) : null,
      )}
    </Card>
  );
}
