import type { PropsWithChildren, ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { Person } from '@/api/schema';
import { Chip, ChipGroup } from '@/components/chip';
import { FormTextField } from '@/components/form/form-text-field';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { ViolationList } from '@/features/policy/policy-tags';
import { NoApproverBanner } from '@/features/requests/approval-banner';
import { useTranslation } from '@/locales/use-translation';

import type { CheckoutVerdict } from './checkout-terms';

const SUGGESTION_KEYS = {
  reason: (['schedule', 'soldOut', 'client', 'shortNotice'] as const).map(
    (key) => `checkout.reason.suggestions.${key}` as const,
  ),
  guestReason: (['interview', 'client', 'adviser'] as const).map(
    (key) => `checkout.guestReason.suggestions.${key}` as const,
  ),
};

/** The locale group of the reason. Only a guest's booking needs approval without a violation. */
export function getReasonGroup({ in_policy, violations }: CheckoutVerdict): keyof typeof SUGGESTION_KEYS {
  return in_policy || violations.length > 0 ? 'reason' : 'guestReason';
}

export interface ReasonValues {
  policy_reason: string;
}

interface ReasonFieldsProps extends PropsWithChildren {
  form: UseFormReturn<ReasonValues>;
  verdict: CheckoutVerdict;
  assignees: Person[];
}

function Assignees({
  assignees,
  exemptNames = [],
}: {
  assignees: Person[];
  exemptNames?: string[];
}): ReactNode {
  const { t, formatList } = useTranslation();
  if (assignees.length === 0) return <NoApproverBanner />;
  const names = formatList(assignees.map((assignee) => assignee.name));
  return (
    <View className="flex-row gap-2.5">
      <Icon name="how-to-reg" />
      <Text className="flex-1 text-muted">
        {exemptNames.length > 0
          ? t('checkout.reason.approversOfRest', { names, travellers: formatList(exemptNames) })
          : t('checkout.reason.approvers', { names })}
      </Text>
    </View>
  );
}

/** The policy violations, who decides on them, and the traveller's reason. `children` follow the violations. */
export function ReasonFields({ form, verdict, assignees, children }: ReasonFieldsProps): ReactNode {
  const { t, formatList } = useTranslation();
  const reason = useWatch({ control: form.control, name: 'policy_reason' }).trim();
  const group = getReasonGroup(verdict);
  const suggestions = SUGGESTION_KEYS[group].map((key) => t(key));

  function applySuggestion(suggestion: string): void {
    if (reason.includes(suggestion)) return;
    // A suggestion replaces another suggestion, and is appended to typed text.
    const text = reason && !suggestions.includes(reason) ? formatList([reason, suggestion]) : suggestion;
    form.setValue('policy_reason', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <ViolationList violations={verdict.violations} />
      {children}
      {!verdict.in_policy && <Assignees assignees={assignees} exemptNames={verdict.exemptNames} />}
      <View className="gap-2">
        <FormTextField
          isRequired
          multiline
          control={form.control}
          name="policy_reason"
          label={t(`checkout.${group}.label`)}
          placeholder={t(`checkout.${group}.placeholder`)}
        />
        <ChipGroup>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={reason.includes(suggestion)}
              onPress={() => applySuggestion(suggestion)}
            />
          ))}
        </ChipGroup>
      </View>
    </>
  );
}
