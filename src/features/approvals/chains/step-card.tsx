import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StepType } from '@/api/schema';
import { Card } from '@/components/card';
import { SelectField } from '@/components/form/select-field';
import { TextField } from '@/components/form/text-field';
import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { APPROVING_ROLES } from '@/features/employees/approver-field';
import { useTranslation } from '@/locales/use-translation';

import { ColleagueField } from '../colleague-field';
import { hasInvalidThreshold, type StepValues } from './step-values';

const STEP_TYPES: StepType[] = ['approver', 'department_head', 'person', 'finance'];

function StepAction({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} className="h-11 w-11 items-center justify-center">
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

interface StepCardProps {
  index: number;
  step: StepValues;
  fieldErrors: Partial<Record<string, string>>;
  onChange(step: StepValues): void;
  onMoveUp?(): void;
  onRemove?(): void;
}

export function StepCard({
  index,
  step,
  fieldErrors,
  onChange,
  onMoveUp,
  onRemove,
}: StepCardProps): ReactNode {
  const { t } = useTranslation();
  const number = index + 1;
  return (
    <Card className="pt-2">
      <View className="-mb-1 -mr-2 min-h-11 flex-row items-center">
        <Text role="heading" className="flex-1 font-bold text-button">
          {t('approvals.chains.step', { number })}
        </Text>
        {onMoveUp && (
          <StepAction
            icon="arrow-upward"
            label={t('approvals.chains.moveUp', { number })}
            onPress={onMoveUp}
          />
        )}
        {onRemove && (
          <StepAction
            icon="delete-outline"
            label={t('approvals.chains.remove', { number })}
            onPress={onRemove}
          />
        )}
      </View>
      <SelectField
        label={t('approvals.chains.decider')}
        options={STEP_TYPES.map((value) => ({ value, label: t(`approvals.path.types.${value}`) }))}
        value={step.type}
        onChange={(type) => onChange({ ...step, type })}
      />
      {step.type === 'person' && (
        <ColleagueField
          label={t('approvals.chains.person')}
          roles={APPROVING_ROLES}
          value={step.person}
          error={fieldErrors[`steps.${index}.person_id`]}
          onChange={(person) => onChange({ ...step, person })}
        />
      )}
      <TextField
        label={t('approvals.chains.threshold')}
        prefix="¥"
        inputMode="decimal"
        placeholder={t('approvals.chains.anyAmount')}
        error={
          hasInvalidThreshold(step) ? t('common.errors.amount') : fieldErrors[`steps.${index}.above_fen`]
        }
        value={step.above}
        onChangeText={(above) => onChange({ ...step, above })}
      />
    </Card>
  );
}
