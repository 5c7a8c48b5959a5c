import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { findRecord } from '@/api/api-error';
import { api } from '@/api/client';
import { mergeChanges } from '@/api/merge-changes';
import { saveAtRevision } from '@/api/save-at-revision';
import type {
  DepartmentForm,
  DepartmentView,
  GradeForm,
  GradeView,
  LegalEntityForm,
  LegalEntityUsage,
  LegalEntityView,
} from '@/api/schema';

import { EMPLOYEE_MUTATION_META } from '../queries';

const META = {
  invalidates: [...EMPLOYEE_MUTATION_META.invalidates, 'bills', 'policy', 'reports', 'report-views'],
} as const;

export function useDepartments(): UseQueryResult<DepartmentView[]> {
  return useQuery({ queryKey: ['admin', 'departments'], queryFn: () => api.get('/admin/departments') });
}

export function createDepartmentForm({ name, parent_id, head }: DepartmentView): Required<DepartmentForm> {
  return { name, parent_id, head_id: head?.id ?? null };
}

/** Creates a department if `department` is undefined. */
export function useSaveDepartment(
  department?: DepartmentView,
): UseMutationResult<DepartmentView, Error, Required<DepartmentForm>> {
  const [initial] = useState(department);
  return useMutation({
    async mutationFn(body) {
      if (!initial) return api.post('/admin/departments', { body });
      return saveAtRevision(async (query) => {
        const current = findRecord(await api.get('/admin/departments'), initial.id);
        return api.put('/admin/departments/{department_id}', {
          path: { department_id: initial.id },
          query,
          body: mergeChanges(createDepartmentForm(initial), body, createDepartmentForm(current)),
        });
      });
    },
    meta: META,
  });
}

export function useDeleteDepartment(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (id) => api.delete('/admin/departments/{department_id}', { path: { department_id: id } }),
    meta: META,
  });
}

/** Creates a grade if `gradeId` is undefined. */
export function useSaveGrade(gradeId?: string): UseMutationResult<GradeView, Error, GradeForm> {
  return useMutation({
    mutationFn: (body) =>
      gradeId
        ? api.put('/admin/grades/{grade_id}', { path: { grade_id: gradeId }, body })
        : api.post('/admin/grades', { body }),
    meta: META,
  });
}

export function useDeleteGrade(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (id) => api.delete('/admin/grades/{grade_id}', { path: { grade_id: id } }),
    meta: META,
  });
}

export function useLegalEntities(): UseQueryResult<LegalEntityUsage[]> {
  return useQuery({ queryKey: ['admin', 'legal-entities'], queryFn: () => api.get('/admin/legal-entities') });
}

export function createLegalEntityForm(entity?: LegalEntityView): LegalEntityForm {
  return { name: entity?.name ?? '', credit_code: entity?.credit_code ?? '' };
}

/** Creates a legal entity if `entity` is undefined. */
export function useSaveLegalEntity(
  entity?: LegalEntityView,
): UseMutationResult<LegalEntityView, Error, LegalEntityForm> {
  const [initial] = useState(entity);
  return useMutation({
    async mutationFn(body) {
      if (!initial) return api.post('/admin/legal-entities', { body });
      return saveAtRevision(async (query) => {
        const current = findRecord(await api.get('/admin/legal-entities'), initial.id);
        return api.put('/admin/legal-entities/{legal_entity_id}', {
          path: { legal_entity_id: initial.id },
          query,
          body: mergeChanges(createLegalEntityForm(initial), body, createLegalEntityForm(current)),
        });
      });
    },
    meta: META,
  });
}

export function useDeleteLegalEntity(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (id) =>
      api.delete('/admin/legal-entities/{legal_entity_id}', { path: { legal_entity_id: id } }),
    meta: META,
  });
}
