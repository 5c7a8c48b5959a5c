import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { ImportMode, ImportReport, operations } from '@/api/schema';
import type { PickedFile } from '@/device/device';
import { EMPLOYEE_MUTATION_META } from '@/features/employees/queries';

export type ImportOptions = Omit<NonNullable<operations['import_employees']['parameters']['query']>, 'mode'>;

export interface ImportRequest {
  file: PickedFile;
  options: ImportOptions;
}

export function getImportKey(mode: ImportMode): string[] {
  return ['employee-import', mode];
}

export function useImportEmployees(mode: ImportMode): UseMutationResult<ImportReport, Error, ImportRequest> {
  return useMutation({
    mutationKey: getImportKey(mode),
    mutationFn: ({ file, options }) =>
      api.upload('/admin/employee-import', { query: { ...options, mode }, file: file.formValue }),
    meta: mode === 'apply' ? EMPLOYEE_MUTATION_META : undefined,
  });
}
