import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { DepartmentView } from '@/api/schema';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { RecordListScreen } from '@/components/record-list-screen';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { getParentPath, isInSubtree } from './department-paths';
import { useDepartments } from './queries';

const INDENT_WIDTH = 20;
const MAX_INDENT_COUNT = 4;

interface DepartmentCardProps {
  department: DepartmentView;
  /** Undefined for a department with none below it. */
  isExpanded?: boolean;
  onToggle(): void;
  onPress(): void;
}

function DepartmentCard({ department, isExpanded, onToggle, onPress }: DepartmentCardProps): ReactNode {
  const { t } = useTranslation();
  const { name, depth, head, employee_count: count } = department;
  const captions = [
    t('admin.employeeCount', { count }),
    head && t('admin.departments.headedBy', { name: head.name }),
  ];
  return (
    <View style={{ marginLeft: Math.min(depth, MAX_INDENT_COUNT) * INDENT_WIDTH }}>
      <Card className="flex-row gap-0 p-0">
        {isExpanded === undefined ? (
          <View className="w-12 items-center justify-center">
            <Icon name="circle" size={8} color="input-border" />
          </View>
        ) : (
          <Touchable
            aria-label={t(isExpanded ? 'admin.departments.collapse' : 'admin.departments.expand', { name })}
            onPress={onToggle}
            className="w-12 items-center justify-center"
          >
            <Icon name={isExpanded ? 'expand-circle-down' : 'add-circle-outline'} size={22} color="primary" />
          </Touchable>
        )}
        <Touchable onPress={onPress} className="min-h-[60px] flex-1 flex-row items-center gap-2 py-2.5 pr-3">
          <View className="flex-1 gap-0.5">
            <Text className="font-semibold text-row">{name}</Text>
            <Text className="text-caption text-muted">{captions.filter(Boolean).join(' · ')}</Text>
          </View>
          <Icon name="chevron-right" />
        </Touchable>
      </Card>
    </View>
  );
}

export function DepartmentsScreen({ navigation }: ScreenProps<'Departments'>): ReactNode {
  const query = useDepartments();
  const [collapsedPaths, setCollapsedPaths] = useState<string[]>([]);
  const parentIds = new Set(query.data?.map((department) => department.parent_id));

  function toggleDepartment({ path }: DepartmentView): void {
    setCollapsedPaths((paths) =>
      paths.includes(path) ? paths.filter((item) => item !== path) : [...paths, path],
    );
  }

  return (
    <RecordListScreen
      kind="departments"
      icon="lan"
      query={query}
      isListed={({ path }) => !collapsedPaths.some((root) => isInSubtree(getParentPath(path), root))}
      renderItem={(department) => (
        <DepartmentCard
          department={department}
          isExpanded={parentIds.has(department.id) ? !collapsedPaths.includes(department.path) : undefined}
          onToggle={() => toggleDepartment(department)}
          onPress={() => navigation.navigate('DepartmentEditor', { departmentId: department.id })}
        />
      )}
      onAdd={() => navigation.navigate('DepartmentEditor')}
    />
  );
}
