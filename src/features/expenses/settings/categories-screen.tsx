import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import type { CompanyCategoryView } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { CardList } from '@/components/card-list';
import { getFormError, showFieldErrors } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import { SwitchRow } from '@/components/form/switch-row';
import { Header, HeaderButton } from '@/components/header';
import { ListRow, RowGroup } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';

import { useClaimOptions } from '../queries';
import { useSaveCategory } from './queries';

const NEW_CATEGORY = { name: '', is_tax_deductible: false, is_archived: false };

function CategorySheet({
  category,
  onClose,
}: {
  category?: CompanyCategoryView;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const mutation = useSaveCategory(category);
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: category ?? NEW_CATEGORY });
  const submit = handleSubmit((values) =>
    mutation.mutate(values, {
      onSuccess: onClose,
      onError: (error) => showFieldErrors(error, setError),
    }),
  );
  const footer = (
    <>
      <ErrorBanner error={getFormError(mutation.error)} onRetry={submit} />
      <Button title={t('common.save')} isLoading={mutation.isPending} onPress={submit} />
    </>
  );
  const switchNames = category
    ? (['is_tax_deductible', 'is_archived'] as const)
    : (['is_tax_deductible'] as const);
  return (
    <Sheet
      title={t(category ? 'expenses.companyCategories.edit' : 'expenses.companyCategories.add')}
      footer={footer}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" isRequired label={t('expenses.companyCategories.name')} />
      {switchNames.map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <SwitchRow
              label={t(`expenses.companyCategories.${name}`)}
              description={t(`expenses.companyCategories.hints.${name}`)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </Sheet>
  );
}

export function ExpenseCategoriesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useClaimOptions();
  const [editor, setEditor] = useState<{ categoryId?: string } | null>(null);
  const addition = { icon: 'add', onPress: () => setEditor({}) } as const;
  const additionTitle = t('expenses.companyCategories.add');
  return (
    <Screen
      header={
        <Header
          title={t('admin.expenseCategories.title')}
          actions={<HeaderButton label={additionTitle} {...addition} />}
        />
      }
    >
      <QueryContent query={query}>
        {({ company_categories: categories }) => (
          <CardList
            items={categories}
            onRefresh={query.refetch}
            renderItem={(category) => (
              <RowGroup>
                <ListRow
                  icon="label"
                  tone={category.is_archived ? 'muted' : 'primary'}
                  title={category.name}
                  subtitle={
                    category.is_tax_deductible ? t('expenses.companyCategories.is_tax_deductible') : undefined
                  }
                  trailing={
                    category.is_archived && <Pill label={t('expenses.companyCategories.is_archived')} />
                  }
                  onPress={() => setEditor({ categoryId: category.id })}
                />
              </RowGroup>
            )}
            empty={
              <EmptyState
                icon="label"
                title={t('expenses.companyCategories.empty')}
                message={t('expenses.companyCategories.emptyHint')}
                action={{ title: additionTitle, ...addition }}
              />
            }
          />
        )}
      </QueryContent>
      {editor && (
        <CategorySheet
          category={query.data?.company_categories.find(({ id }) => id === editor.categoryId)}
          onClose={() => setEditor(null)}
        />
      )}
    </Screen>
  );
}
