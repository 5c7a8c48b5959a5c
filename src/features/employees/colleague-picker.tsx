import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { api } from '@/api/client';
import type { Colleague, Role } from '@/api/schema';
import { usePagedQuery } from '@/api/use-paged-query';
import { Avatar } from '@/components/avatar';
import { PagedList } from '@/components/card-list';
import { SearchBox } from '@/components/form/search-box';
import { OptionRow } from '@/components/option-row';
import { Sheet } from '@/components/sheet';
import { EmptyState } from '@/components/states';
import { useDebouncedValue } from '@/lib/use-debounced-value';
import { useTranslation } from '@/locales/use-translation';

interface ColleaguePickerProps {
  title: string;
  roles?: Role[];
  includesInvited?: boolean;
  /** Lists everyone, whatever their role and status. Only admins may. */
  includesLeavers?: boolean;
  /** Lists the travellers in the user's reports, leavers included. */
  isInReports?: boolean;
  /** A colleague who cannot be chosen, and is not listed. */
  excludedId?: string;
  control: 'radio' | 'checkbox';
  selectedIds: string[];
  onPressColleague(colleague: Colleague): void;
  onClose(): void;
  footer?: ReactNode;
}

export function ColleaguePicker({
  roles,
  includesInvited,
  includesLeavers,
  isInReports,
  excludedId,
  control,
  selectedIds,
  onPressColleague,
  ...sheet
}: ColleaguePickerProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());
  const query = usePagedQuery<Colleague>(
    ['colleagues', search, roles, includesInvited, includesLeavers, isInReports, excludedId],
    async (cursor) => {
      const page = await (includesLeavers
        ? api.get('/admin/employees', { query: { search, cursor } })
        : api.get('/colleagues', {
            query: {
              search,
              role: roles,
              includes_invited: includesInvited,
              is_in_reports: isInReports,
              cursor,
            },
          }));
      return { ...page, items: page.items.filter(({ id }) => id !== excludedId) };
    },
  );
  return (
    <Sheet isFullHeight {...sheet}>
      <View className="px-4">
        <SearchBox placeholder={t('common.colleagues.search')} value={text} onChangeText={setText} />
      </View>
      <PagedList
        query={query}
        empty={<EmptyState icon="person-search" title={t('common.colleagues.empty')} />}
        renderItem={(colleague) => (
          <OptionRow
            control={control}
            label={colleague.name}
            description={[
              colleague.status !== 'active' && t(`employees.statuses.${colleague.status}`),
              colleague.employee_number,
              colleague.department,
              colleague.email,
            ]
              .filter(Boolean)
              .join(' · ')}
            leading={<Avatar name={colleague.name} />}
            isSelected={selectedIds.includes(colleague.id)}
            onPress={() => onPressColleague(colleague)}
          />
        )}
      />
    </Sheet>
  );
}
