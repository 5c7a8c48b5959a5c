import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorBody } from '@/api/api-error';
import type { ImportRefusal } from '@/api/schema';
import { useExclusiveMutation } from '@/api/use-exclusive-mutation';
import { useIsOnline } from '@/api/use-is-online';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Header } from '@/components/header';
import { BottomBar, Screen } from '@/components/screen';
import { LoadingState } from '@/components/states';
import { useDevice } from '@/device/device';
import { useTranslation } from '@/locales/use-translation';

import { ImportGuide } from './import-guide';
import { ImportPreview } from './import-preview';
import { ImportResult } from './import-result';
import { type ImportRequest, useApplyImport, usePreviewImport } from './queries';

/** Android's file providers report a CSV file under any of the types after the first. */
const SPREADSHEET_MIME_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
];

export function EmployeeImportScreen(): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const isOnline = useIsOnline();
  const previewImport = usePreviewImport();
  const applyImport = useApplyImport();

  function requestPreview(newRequest: ImportRequest): void {
    applyImport.reset();
    previewImport.mutate(newRequest);
  }

  const pickFile = useExclusiveMutation({
    mutationFn: () => device.pickDocument(SPREADSHEET_MIME_TYPES),
    onSuccess(file) {
      if (file) requestPreview({ file, options: {} });
    },
  });
  const request = previewImport.variables;
  // Applying checks the file again, against data that may have changed since the preview.
  const refusedReport = getErrorBody<ImportRefusal>(applyImport.error, 'invalid_rows')?.report;
  const report = refusedReport ?? previewImport.data;
  const changeCount = report?.can_apply ? report.added_count + report.updated_count : 0;
  const header = <Header title={t('employees.import.title')} subtitle={request?.file.name} />;
  const chooseTitle = t(request ? 'employees.import.chooseAnother' : 'employees.import.choose');

  if (applyImport.data) {
    return (
      <Screen header={header}>
        <ImportResult report={applyImport.data} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {previewImport.isPending && (
        <View className="flex-1 overflow-hidden">
          <LoadingState />
        </View>
      )}
      {!previewImport.isPending &&
        (request && report ? (
          <ImportPreview
            report={report}
            options={request.options}
            onChangeOptions={(changes) =>
              requestPreview({ ...request, options: { ...request.options, ...changes } })
            }
          />
        ) : (
          <ImportGuide />
        ))}
      <BottomBar>
        <ErrorBanner error={pickFile.error} onRetry={pickFile.mutate} />
        {request && <ErrorBanner error={previewImport.error} onRetry={() => previewImport.mutate(request)} />}
        {request && changeCount > 0 && (
          <>
            <ErrorBanner error={applyImport.error} onRetry={() => applyImport.mutate(request)} />
            <Button
              title={t('employees.import.apply', { count: changeCount })}
              isLoading={applyImport.isPending}
              isDisabled={!isOnline}
              onPress={() => applyImport.mutate(request)}
            />
          </>
        )}
        <Button
          icon="upload-file"
          variant={changeCount > 0 ? 'link' : 'primary'}
          title={previewImport.isPending ? t('employees.import.checking') : chooseTitle}
          isLoading={previewImport.isPending}
          isDisabled={!isOnline || applyImport.isPending || pickFile.isPending}
          onPress={pickFile.mutate}
        />
      </BottomBar>
    </Screen>
  );
}
