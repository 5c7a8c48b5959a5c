import type { ReactNode } from 'react';

import { ListRow, RowGroup } from '@/components/list-row';
import { useTranslation } from '@/locales/use-translation';

const RULES = [
  { key: 'earn', icon: 'savings' },
  { key: 'spend', icon: 'redeem' },
  { key: 'refund', icon: 'undo' },
] as const;

export function PointsRules(): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {RULES.map(({ key, icon }) => (
        <ListRow
          key={key}
          icon={icon}
          tone="accent"
          title={t(`points.rules.${key}`)}
          subtitle={t(`points.rules.${key}Note`)}
        />
      ))}
    </RowGroup>
  );
}
