import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import type { DepartmentForm, DepartmentView } from '@/api/schema';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { showFieldErrors } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import { SaveBar } from '@/components/form/save-bar';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { EmptyState } from '@/components/states';
import { showToast } from '@/components/toast';
import { useConfirmation } from '@/components/use-confirmation';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { ApproverField } from '../approver-field';
import { DepartmentField } from './department-field';
import { createDepartmentForm, useDeleteDepartment, useDepartments, useSaveDepartment } from './queries';

function DeleteButton({ department }: { department: DepartmentView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet, sheetProps } = useConfirmation(useDeleteDepartment(), department.id, () =>
    navigation.dispatch(StackActions.popTo('Departments')),
  );
  return (
    <>
      <Button variant="destructiveOutline" title={t('admin.departments.delete')} onPress={openSheet} />
      {sheetProps && (
        <ConfirmSheet
          isDestructive
          title={t('admin.deleteTitle', { name: department.name })}
          message={t('admin.departments.deleteMessage')}
          confirmTitle={t('common.delete')}
          {...sheetProps}
        />
      )}
    </>
  );
}

interface DepartmentFieldsProps {
  departments: DepartmentView[];
  /** Undefined for a new department. */
  department?: DepartmentView;
}

function DepartmentFields({ departments, department }: DepartmentFieldsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, formState, handleSubmit, setError } = useForm<Required<DepartmentForm>>({
    defaultValues: department
      ? createDepartmentForm(department)
      : { name: '', parent_id: null, head_id: null },
  });
  const parentId = useController({ control, name: 'parent_id' }).field;
  const headId = useController({ control, name: 'head_id' }).field;
  const saveDepartment = useSaveDepartment(department);
  const submitForm = handleSubmit((values) =>
    saveDepartment.mutate(values, {
      onSuccess() {
        showToast(t('common.saved'));
        navigation.dispatch(StackActions.popTo('Departments'));
      },
      onError: (error) => showFieldErrors(error, setError),
    }),
  );
  return (
    <>
      <ScrollContent>
        <Card className="gap-4">
          <FormTextField control={control} name="name" isRequired label={t('admin.departments.name')} />
          <DepartmentField
            label={t('admin.departments.parent')}
            error={formState.errors.parent_id?.message}
            path={departments.find(({ id }) => id === parentId.value)?.path ?? ''}
            excludedPath={department?.path}
            onChange={({ id }) => parentId.onChange(id)}
          />
          <ApproverField
            label={t('admin.departments.head')}
            hint={t('admin.departments.headHint')}
            clearTitle={t('admin.departments.noHead')}
            error={formState.errors.head_id?.message}
            initialApprover={department?.head ?? null}
            onChange={headId.onChange}
          />
        </Card>
        {department && <DeleteButton department={department} />}
      </ScrollContent>
      <SaveBar mutation={saveDepartment} hasChanges={formState.isDirty} onSave={submitForm} />
    </>
  );
}

export function DepartmentEditorScreen({ route, navigation }: ScreenProps<'DepartmentEditor'>): ReactNode {
  const { t } = useTranslation();
  const departmentId = route.params?.departmentId;
  const query = useDepartments();
  return (
    <Screen header={<Header title={t(departmentId ? 'admin.departments.edit' : 'admin.departments.add')} />}>
      <QueryContent query={query}>
        {(departments) => {
          const department = departments.find(({ id }) => id === departmentId);
          if (department || !departmentId)
            return <DepartmentFields departments={departments} department={department} />;
          return (
            <EmptyState
              icon="lan"
              title={t('admin.departments.missing')}
              action={{ title: t('common.back'), onPress: navigation.goBack }}
            />
          );
        }}
      </QueryContent>
    </Screen>
  );
}
