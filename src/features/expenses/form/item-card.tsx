import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { PickedFile } from '@/device/device';
import { formatMoney, parseYuan } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { CATEGORY_ICONS, getCategoryLabelKey } from '../categories';
import { AttachmentField, UploadProgress } from './attachment-field';
import type { ClaimFormValues, ItemValues } from './form-values';
import { ItemFields } from './item-fields';
import type { ReceiptUpload } from './use-receipt-uploads';
import { ReceiptThumbnail, THUMBNAIL_CLASSES } from '../receipts/receipt-thumbnail';

interface ItemCardProps {
  control: Control<ClaimFormValues>;
  index: number;
  item: ItemValues;
  upload: ReceiptUpload | undefined;
  hasErrors: boolean;
  isExpanded: boolean;
  onToggle(): void;
  onUpload(file: PickedFile): void;
  onRemove(): void;
}

export function ItemCard({ control, index, item, upload, isExpanded, ...props }: ItemCardProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const amountFen = parseYuan(item.amount_fen);
  const isUploading = upload !== undefined && !upload.error;
  const isIncomplete = props.hasErrors || amountFen === null || (!item.receipt && !isUploading);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {item.receipt ? (
          <ReceiptThumbnail receipt={item.receipt} />
        ) : (
          <View className={THUMBNAIL_CLASSES}>
            <Icon name={CATEGORY_ICONS[item.category]} size={24} />
          </View>
        )}
        <Touchable
          aria-expanded={isExpanded}
          onPress={props.onToggle}
          className="min-h-14 flex-1 flex-row items-center gap-2"
        >
          <View className="flex-1 items-start gap-0.5">
            <Text className="font-semibold text-row">{t(getCategoryLabelKey(item.category))}</Text>
            <Text numberOfLines={1} className="max-w-full text-caption text-muted">
              {[formatDate(item.expense_date), item.description].filter(Boolean).join(' · ')}
            </Text>
            {isIncomplete && !isExpanded && (
              <Pill tone="error" icon="error" label={t('expenses.form.incomplete')} />
            )}
          </View>
          {amountFen !== null && (
            <Text isTabular className="font-semibold text-row">
              {formatMoney(amountFen)}
            </Text>
          )}
          <Icon name={isExpanded ? 'expand-less' : 'expand-more'} size={22} />
        </Touchable>
      </View>
      {isUploading && <UploadProgress fraction={upload.fraction} />}
      {/* Collapsed fields stay mounted, because the form validates only mounted fields. */}
      <View className="gap-4" style={{ display: isExpanded ? 'flex' : 'none' }}>
        <AttachmentField control={control} index={index} upload={upload} onUpload={props.onUpload} />
        <ItemFields control={control} index={index} />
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
