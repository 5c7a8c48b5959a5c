import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { CardList } from '@/components/card-list';
import type { FieldProps } from '@/components/form/field';
import { PickerField } from '@/components/form/picker-field';
import { SearchBox } from '@/components/form/search-box';
import { OptionRow } from '@/components/option-row';
import { QueryContent } from '@/components/query-content';
import { Sheet } from '@/components/sheet';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';

import { getParentPath, isInSubtree } from './department-paths';
import { useDepartments } from './queries';

interface DepartmentFieldProps extends FieldProps {
  /** Empty for no department. */
  path: string;
  /** Leaves out this department and those below it. */
  excludedPath?: string;
  /** Offers the typed text as a new department, which has no id yet. */
  allowsNew?: boolean;
  onChange(department: { id: string | null; path: string }): void;
}

type DepartmentPickerProps = DepartmentFieldProps & { onClose(): void };

function DepartmentPicker({
  label,
  path,
  excludedPath,
  allowsNew,
  onChange,
  onClose,
}: DepartmentPickerProps): ReactNode {
  const { t } = useTranslation();
  const query = useDepartments();
  const [text, setText] = useState('');
  const search = text.trim().toLowerCase();
  const matches = (query.data ?? []).filter(
    (item) =>
      item.path.toLowerCase().includes(search) && !(excludedPath && isInSubtree(item.path, excludedPath)),
  );
  const isNew =
    search && !matches.some((item) => [item.path, item.name].some((key) => key.toLowerCase() === search));

  function selectDepartment(department: { id: string | null; path: string }): void {
    onChange(department);
    onClose();
  }

  const footer =
    allowsNew && isNew ? (
      <Button
        icon="add"
        title={t('admin.departments.create', { name: text.trim() })}
        onPress={() => selectDepartment({ id: null, path: text.trim() })}
      />
    ) : (
      <Button
        variant="outline"
        title={t('common.none')}
        onPress={() => selectDepartment({ id: null, path: '' })}
      />
    );
  return (
    <Sheet isFullHeight title={label} footer={footer} onClose={onClose}>
      <View className="px-4">
        <SearchBox
          placeholder={t(allowsNew ? 'admin.departments.searchOrCreate' : 'admin.departments.search')}
          value={text}
          onChangeText={setText}
        />
      </View>
      <QueryContent query={query}>
        {() => (
          <CardList
            items={matches}
            empty={
              <EmptyState
                icon="lan"
                title={t(search ? 'admin.departments.noMatch' : 'admin.departments.emptyTitle')}
              />
            }
            renderItem={(item) => (
              <OptionRow
                label={item.name}
                description={getParentPath(item.path)}
                isSelected={item.path === path}
                onPress={() => selectDepartment(item)}
              />
            )}
          />
        )}
      </QueryContent>
    </Sheet>
  );
}

export function DepartmentField(props: DepartmentFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { label, hint, error, path } = props;
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        text={path || t('common.none')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DepartmentPicker {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
