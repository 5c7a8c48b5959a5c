import type { ReactNode } from 'react';

import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { ClaimEditor } from './claim-editor';
import { useClaim } from '../queries';

function SavedClaimEditor({ claimId, onSaved }: { claimId: string; onSaved(): void }): ReactNode {
  return (
    <QueryContent query={useClaim(claimId)}>
      {(claim) => <ClaimEditor claim={claim} onSaved={onSaved} />}
    </QueryContent>
  );
}

export function ClaimFormScreen({ route, navigation }: ScreenProps<'ClaimForm'>): ReactNode {
  const { t } = useTranslation();
  const { claimId, tripId, receipts } = route.params ?? {};
  return (
    <Screen header={<Header title={t(claimId ? 'expenses.form.editTitle' : 'expenses.newClaim')} />}>
      {claimId ? (
        <SavedClaimEditor claimId={claimId} onSaved={() => navigation.popTo('ClaimDetail', { claimId })} />
      ) : (
        <ClaimEditor
          initialTripId={tripId}
          initialReceipts={receipts}
          onSaved={(id) => navigation.replace('ClaimDetail', { claimId: id })}
        />
      )}
    </Screen>
  );
}
