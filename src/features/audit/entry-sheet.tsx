import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { AuditEntryView } from '@/api/schema';
import { Button } from '@/components/button';
import { FactRow } from '@/components/detail-row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';
import type { MainParamList } from '@/navigation/routes';

import { ChangeList } from './change-list';
import { describeChanges } from './describe-entry';

type SubjectRouteName = 'OrderDetail' | 'ApprovalDetail' | 'ClaimDetail' | 'EmployeeEditor';
type SubjectRoute = {
  [Name in SubjectRouteName]: { name: Name; params: MainParamList[Name] };
}[SubjectRouteName];

/** Only records that are never deleted have a route. */
function findSubjectRoute({ action, category, subject_id: id }: AuditEntryView): SubjectRoute | undefined {
  if (!id) return undefined;
  if (category === 'orders') return { name: 'OrderDetail', params: { orderId: id } };
  if (action.startsWith('request_')) return { name: 'ApprovalDetail', params: { approvalId: id } };
  if (category === 'employees') return { name: 'EmployeeEditor', params: { employeeId: id } };
  return action === 'claim_paid' ? { name: 'ClaimDetail', params: { claimId: id } } : undefined;
}

interface EntrySheetProps {
  entry: AuditEntryView;
  onFilterByActor(): void;
  onClose(): void;
}

export function EntrySheet({ entry, onFilterByActor, onClose }: EntrySheetProps): ReactNode {
  const translator = useTranslation();
  const { t, localize, formatInstant } = translator;
  const navigation = useNavigation();
  const subjectRoute = findSubjectRoute(entry);

  function openSubject({ name, params }: SubjectRoute): void {
    onClose();
    navigation.dispatch(StackActions.push(name, params));
  }

  const footer = (
    <>
      {subjectRoute && (
        <Button
          title={t(`audit.entry.open.${subjectRoute.name}`)}
          onPress={() => openSubject(subjectRoute)}
        />
      )}
      <Button
        variant="link"
        title={t('audit.entry.filterByActor', { name: entry.actor_name })}
        onPress={onFilterByActor}
      />
    </>
  );
  return (
    <Sheet title={t(`audit.actions.${entry.action}`)} footer={footer} onClose={onClose}>
      {entry.subject_name && <Text className="font-medium text-row">{localize(entry.subject_name)}</Text>}
      <FactRow
        facts={[
          { label: t('audit.filters.person'), value: entry.actor_name },
          { label: t('audit.entry.time'), value: formatInstant(entry.created_at) },
        ]}
      />
      <ChangeList changes={describeChanges(translator, entry)} />
    </Sheet>
  );
}
