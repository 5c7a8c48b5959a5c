import { type ReactNode, useState } from 'react';

import { getFieldErrors } from '@/api/api-error';
import type { ChainPreviewForm, Person } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Card, Divider } from '@/components/card';
import { TextField } from '@/components/form/text-field';
import { QueryErrorBanner } from '@/components/query-error-banner';
import { Text } from '@/components/text';
import { ApprovalPath } from '@/features/requests/approval-path';
import { parseYuan } from '@/lib/money';
import { useDebouncedValue } from '@/lib/use-debounced-value';
import { useTranslation } from '@/locales/use-translation';

import { ColleagueField } from '../colleague-field';
import { useChainPreview } from './queries';
import { readChainStep, type StepValues } from './step-values';

function PreviewPath({ form }: { form: ChainPreviewForm }): ReactNode {
  const query = useChainPreview(form);
  const [fieldError] = Object.values(getFieldErrors(query.error));
  if (fieldError) return <Banner tone="warning" message={fieldError} />;
  if (query.error) return <QueryErrorBanner query={query} />;
  return query.data && <ApprovalPath isPreview steps={query.data} />;
}

/** Routes the unsaved `steps` for an example employee and amount. */
export function PreviewCard({ steps }: { steps: StepValues[] }): ReactNode {
  const { t } = useTranslation();
  const [employee, setEmployee] = useState<Person | null>(null);
  const [amount, setAmount] = useState('3000');
  const amountFen = parseYuan(useDebouncedValue(amount));
  const debouncedSteps = useDebouncedValue(steps);
  return (
    <Card title={t('approvals.chains.trial')}>
      <ColleagueField label={t('approvals.chains.employee')} value={employee} onChange={setEmployee} />
      <TextField
        label={t('approvals.chains.amount')}
        prefix="¥"
        inputMode="decimal"
        value={amount}
        onChangeText={setAmount}
      />
      <Divider className="-mx-4 my-1" />
      {employee && amountFen !== null ? (
        <PreviewPath
          form={{ steps: debouncedSteps.map(readChainStep), employee_id: employee.id, amount_fen: amountFen }}
        />
      ) : (
        <Text className="text-muted">{t('approvals.chains.trialHint')}</Text>
      )}
    </Card>
  );
}
