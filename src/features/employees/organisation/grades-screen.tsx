import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { GradeView } from '@/api/schema';
import { FormTextField } from '@/components/form/form-text-field';
import { ListRow, RowGroup } from '@/components/list-row';
import { RecordListScreen } from '@/components/record-list-screen';
import { useGrades } from '@/features/policy/queries';
import { useTranslation } from '@/locales/use-translation';

import { useDeleteGrade, useSaveGrade } from './queries';
import { RecordSheet } from './record-sheet';

function GradeSheet({ grade, onClose }: { grade?: GradeView; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name: grade?.name ?? '' } });
  return (
    <RecordSheet
      kind="grades"
      record={grade}
      form={form}
      saveRecord={useSaveGrade(grade?.id)}
      deleteRecord={useDeleteGrade()}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        isRequired
        label={t('admin.grades.name')}
        hint={t('admin.grades.nameHint')}
      />
    </RecordSheet>
  );
}

export function GradesScreen(): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ grade?: GradeView } | null>(null);
  return (
    <>
      <RecordListScreen
        kind="grades"
        icon="military-tech"
        query={useGrades()}
        renderItem={(grade) => (
          <RowGroup>
            <ListRow
              icon="military-tech"
              title={grade.name}
              value={t('admin.employeeCount', { count: grade.employee_count })}
              onPress={() => setSheet({ grade })}
            />
          </RowGroup>
        )}
        onAdd={() => setSheet({})}
      />
      {sheet && <GradeSheet grade={sheet.grade} onClose={() => setSheet(null)} />}
    </>
  );
}
