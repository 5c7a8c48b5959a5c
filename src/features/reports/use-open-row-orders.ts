import { useNavigation } from '@react-navigation/native';

import type { Grouping, ReportDefinition, ReportRow } from '@/api/schema';
import { useTranslation } from '@/locales/use-translation';

import { formatRowName } from './format-figures';

/** Returns a function that opens the orders of one row of the report with `filters`. */
export function useOpenRowOrders(filters: ReportDefinition): (grouping: Grouping, row: ReportRow) => void {
  const translator = useTranslation();
  const navigation = useNavigation();
  return (grouping, row) =>
    navigation.navigate('ReportOrders', {
      title: formatRowName(translator, grouping, row),
      query: { ...filters, group_by: grouping, group_key: row.key },
    });
}
