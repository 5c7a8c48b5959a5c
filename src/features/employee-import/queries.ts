import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { ImportMode, ImportReport } from '@/api/schema';
import type { PickedFile } from '@/device/device';
import { EMPLOYEE_MUTATION_META } from '@/features/employees/queries';

export function useImportEmployees(mode: ImportMode): UseMutationResult<ImportReport, Error, PickedFile> {
  return useMutation({
    mutationFn: (file) => api.upload('/admin/employee-import', { query: { mode }, file: file.formValue }),
    meta: mode === 'apply' ? EMPLOYEE_MUTATION_META : undefined,
  });
}
