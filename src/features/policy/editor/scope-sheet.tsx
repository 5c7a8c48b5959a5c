import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { getFieldErrors } from '@/api/api-error';
import type { PolicyView } from '@/api/schema';
import { Banner } from '@/components/banner';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Field } from '@/components/form/field';
import { getFormError } from '@/components/form/field-errors';
import { TextField } from '@/components/form/text-field';
import { OptionRow } from '@/components/option-row';
import { QueryContent } from '@/components/query-content';
import { useTranslation } from '@/locales/use-translation';

import { createPolicyForm, useGrades, usePolicies, useSavePolicy } from '../queries';

interface ScopeSheetProps {
  /** Undefined for a new policy. */
  policy?: PolicyView;
  onSaved(policy: PolicyView): void;
  onClose(): void;
}

/** A policy's name and the grades that it applies to. */
export function ScopeSheet({ policy, onSaved, onClose }: ScopeSheetProps): ReactNode {
  const { t } = useTranslation();
  const [initialForm] = useState(createPolicyForm(policy));
  const [form, setForm] = useState(initialForm);
  const gradesQuery = useGrades();
  const otherPolicies = usePolicies().data?.filter(({ id }) => id !== policy?.id);
  const savePolicy = useSavePolicy(policy);
  const fieldErrors = getFieldErrors(savePolicy.error);

  function toggleGrade(gradeId: string): void {
    const others = form.grade_ids.filter((id) => id !== gradeId);
    setForm({ ...form, grade_ids: form.grade_ids.includes(gradeId) ? others : [...others, gradeId] });
  }

  return (
    <ConfirmSheet
      title={t(policy ? 'policies.scope.title' : 'policies.add')}
      confirmTitle={t(policy ? 'common.save' : 'policies.scope.create')}
      hasChanges={form !== initialForm}
      mutation={{ isPending: savePolicy.isPending, error: getFormError(savePolicy.error) }}
      onConfirm={() => savePolicy.mutate(form, { onSuccess: onSaved })}
      onClose={onClose}
    >
      <TextField
        label={t('policies.scope.name')}
        placeholder={t('policies.scope.namePlaceholder')}
        hint={policy ? undefined : t('policies.scope.createHint')}
        error={fieldErrors.name}
        value={form.name}
        onChangeText={(name) => setForm({ ...form, name })}
      />
      <Field label={t('policies.scope.grades')} error={fieldErrors.grade_ids}>
        <QueryContent query={gradesQuery}>
          {(grades) => (
            <View>
              {grades.length === 0 && <Banner tone="muted" message={t('policies.scope.empty')} />}
              {grades.map((grade) => {
                const current = otherPolicies?.find((other) => other.grade_ids.includes(grade.id));
                const captions = [
                  t('policies.employeeCount', { count: grade.employee_count }),
                  current && t('policies.scope.movesFrom', { name: current.name }),
                ];
                return (
                  <OptionRow
                    key={grade.id}
                    control="checkbox"
                    label={grade.name}
                    description={captions.filter(Boolean).join(' · ')}
                    isSelected={form.grade_ids.includes(grade.id)}
                    onPress={() => toggleGrade(grade.id)}
                  />
                );
              })}
            </View>
          )}
        </QueryContent>
      </Field>
    </ConfirmSheet>
  );
}
