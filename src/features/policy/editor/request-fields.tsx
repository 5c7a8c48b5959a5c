import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Card } from '@/components/card';
import { Chip, ChipGroup } from '@/components/chip';
import { SwitchRow } from '@/components/form/switch-row';
import { useTranslation } from '@/locales/use-translation';

import { TRAVEL_TYPES } from '../describe-policy';
import type { PolicyFormValues } from './form-values';

/** Whether a trip request is required, and for which travel types. */
export function RequestFields({ control }: { control: Control<PolicyFormValues> }): ReactNode {
  const { t } = useTranslation();
  const isRequired = useController({ control, name: 'require_request' }).field;
  const exemptTypes = useController({ control, name: 'request_exempt_types' }).field;
  return (
    <Card>
      <SwitchRow
        label={t('admin.policy.requireRequest')}
        description={t('admin.policy.requireRequestNote')}
        value={isRequired.value}
        onChange={isRequired.onChange}
      />
      {isRequired.value && (
        <ChipGroup label={t('policies.requestTypes')}>
          {TRAVEL_TYPES.map((type) => {
            const isExempt = exemptTypes.value.includes(type);
            const others = exemptTypes.value.filter((other) => other !== type);
            return (
              <Chip
                key={type}
                label={t(`travel.types.${type}`)}
                icon={isExempt ? undefined : 'check'}
                isSelected={!isExempt}
                onPress={() => exemptTypes.onChange(isExempt ? others : [...others, type])}
              />
            );
          })}
        </ChipGroup>
      )}
    </Card>
  );
}
