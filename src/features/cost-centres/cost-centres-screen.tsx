import { type ReactNode, useState } from 'react';

import type { CostCentreUsageView } from '@/api/schema';
import { RecordListScreen } from '@/components/record-list-screen';

import { CostCentreCard } from './cost-centre-card';
import { CostCentreSheet } from './cost-centre-sheet';
import { useCostCentreUsage } from './queries';

export function CostCentresScreen(): ReactNode {
  const [sheet, setSheet] = useState<{ costCentre?: CostCentreUsageView } | null>(null);
  return (
    <>
      <RecordListScreen
        kind="costCentres"
        icon="account-tree"
        query={useCostCentreUsage()}
        renderItem={(costCentre) => (
          <CostCentreCard costCentre={costCentre} onPress={() => setSheet({ costCentre })} />
        )}
        onAdd={() => setSheet({})}
      />
      {sheet && <CostCentreSheet costCentre={sheet.costCentre} onClose={() => setSheet(null)} />}
    </>
  );
}
