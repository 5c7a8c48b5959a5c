import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import type { ItemAssessment } from '@/api/schema';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { PickedFile } from '@/device/device';
import { useTranslation } from '@/locales/use-translation';

import { CATEGORY_ICONS, getCategoryLabelKey } from '../categories';
import { describeFlags, WarningLines } from '../claim-flags';
import { describeCalculation } from '../describe-item';
import { ItemHeading } from '../item-heading';
import { useClaimOptions } from '../queries';
import { AttachmentField } from './attachment-field';
import type { ClaimFormValues, ItemValues } from './form-values';
import { ItemFields } from './item-fields';
import { ItemThumbnail } from '../receipts/receipt-thumbnail';
import { UploadStatus } from '../receipts/upload-status';
import { isInProgress, type ReceiptUpload } from '../receipts/use-receipt-uploads';

interface ItemCardProps {
  control: Control<ClaimFormValues>;
  index: number;
  item: ItemValues;
  amountFen: number;
  assessment: ItemAssessment | undefined;
  upload: ReceiptUpload | undefined;
  hasErrors: boolean;
  isExpanded: boolean;
  onToggle(): void;
  onPick(files: PickedFile[]): void;
  onRemove(): void;
}

export function ItemCard({ control, index, item, upload, isExpanded, ...props }: ItemCardProps): ReactNode {
  const translator = useTranslation();
  const { t, formatDate } = translator;
  const { amountFen, assessment } = props;
  const companyCategory = useClaimOptions().data?.company_categories.find(
    ({ id }) => id === item.company_category_id,
  );
  const isMileage = item.category === 'mileage';
  const isUploading = isInProgress(upload);
  const isIncomplete = !isUploading && (props.hasErrors || amountFen === 0 || !(item.receipt || isMileage));
  const calculation = assessment && describeCalculation(translator, assessment);
  return (
    <Card className="p-3">
      <View className="flex-row items-center gap-3">
        <ItemThumbnail
          receipt={item.receipt}
          icon={isUploading ? 'receipt' : CATEGORY_ICONS[item.category]}
        />
        <Touchable
          aria-expanded={isExpanded}
          onPress={props.onToggle}
          className="min-h-14 flex-1 flex-row items-center gap-2"
        >
          <View className="flex-1 items-start gap-0.5">
            <ItemHeading
              title={companyCategory?.name ?? t(getCategoryLabelKey(item.category))}
              amountFen={amountFen}
            />
            <Text numberOfLines={1} className="max-w-full text-caption text-muted">
              {[formatDate(item.expense_date), item.description].filter(Boolean).join(' · ')}
            </Text>
            {calculation ? <Text className="text-caption text-muted">{calculation}</Text> : null}
            {isIncomplete && !isExpanded && (
              <Pill tone="error" icon="error" label={t('expenses.form.incomplete')} />
            )}
          </View>

          <Icon name={isExpanded ? 'expand-less' : 'expand-more'} size={22} />
        </Touchable>
      </View>
      {upload && <UploadStatus upload={upload} onRetry={() => props.onPick([upload.file])} />}
      {assessment && <WarningLines messages={describeFlags(translator, assessment, item.receipt?.invoice)} />}
      {/* Collapsed fields stay mounted, because the form validates only mounted fields. */}
      <View className="gap-4 p-1" style={{ display: isExpanded ? 'flex' : 'none' }}>
        {!isMileage && !isUploading && (
          <AttachmentField control={control} index={index} onPick={props.onPick} />
        )}
        <ItemFields control={control} index={index} item={item} />
        <Button
          variant="destructiveOutline"
          size="small"
          icon="delete-outline"
          title={t('expenses.form.removeItem')}
          onPress={props.onRemove}
        />
      </View>
    </Card>
  );
}
