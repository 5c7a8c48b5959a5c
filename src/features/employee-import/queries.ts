import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { ImportMode, ImportReport, operations } from '@/api/schema';
import { useExclusiveMutation } from '@/api/use-exclusive-mutation';
import type { PickedFile } from '@/device/device';
import { EMPLOYEE_MUTATION_META } from '@/features/employees/queries';

export type ImportOptions = Omit<NonNullable<operations['import_employees']['parameters']['query']>, 'mode'>;

export interface ImportRequest {
  file: PickedFile;
  options: ImportOptions;
}

function uploadImport(mode: ImportMode, { file, options }: ImportRequest): Promise<ImportReport> {
  return api.upload('/admin/employee-import', { query: { ...options, mode }, file: file.formValue });
}

export function usePreviewImport(): UseMutationResult<ImportReport, Error, ImportRequest> {
  return useMutation({ mutationFn: (request) => uploadImport('preview', request) });
}

export function useApplyImport(): UseMutationResult<ImportReport, Error, ImportRequest> {
  return useExclusiveMutation({
    mutationFn: (request) => uploadImport('apply', request),
    meta: EMPLOYEE_MUTATION_META,
  });
}
