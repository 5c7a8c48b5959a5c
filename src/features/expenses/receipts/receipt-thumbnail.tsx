import { type ReactNode, useState } from 'react';
import { Image, Keyboard, View } from 'react-native';

import type { ReceiptType, ReceiptView } from '@/api/schema';
import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/locales/use-translation';

import { useReceiptThumbnail } from './queries';
import { ReceiptViewer } from './receipt-viewer';

const FRAME_CLASSES =
  'h-14 w-14 items-center justify-center overflow-hidden rounded-tag border border-border bg-background';
const FORMAT_NAMES: Record<ReceiptType, string | null> = {
  'image/jpeg': null,
  'application/pdf': 'PDF',
  'application/ofd': 'OFD',
  'application/xml': 'XML',
};

/** Opens the viewer. */
export function ReceiptThumbnail({ receipt }: { receipt: ReceiptView }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const uri = useReceiptThumbnail(receipt).data;
  const formatName = FORMAT_NAMES[receipt.content_type];
  function openViewer(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }
  return (
    <>
      <Touchable aria-label={t('expenses.file.view')} onPress={openViewer} className={FRAME_CLASSES}>
        {uri ? (
          <Image source={{ uri }} style={{ width: '100%', height: '100%' }} />
        ) : (
          <View className="pb-3">
            <Icon name={formatName ? 'receipt-long' : 'image'} size={24} color="primary" />
          </View>
        )}
        <View className="absolute bottom-0 right-0 rounded-tl-tag bg-header px-1">
          {formatName ? (
            <Text maxFontSizeMultiplier={1} className="font-bold text-caption text-on-header">
              {formatName}
            </Text>
          ) : (
            <Icon name="zoom-in" size={16} color="on-header" />
          )}
        </View>
      </Touchable>
      {isOpen && <ReceiptViewer receipt={receipt} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Shows `icon` for an item without a receipt. */
export function ItemThumbnail({ receipt, icon }: { receipt: ReceiptView | null; icon: IconName }): ReactNode {
  if (receipt) return <ReceiptThumbnail receipt={receipt} />;
  return (
    <View className={FRAME_CLASSES}>
      <Icon name={icon} size={24} />
    </View>
  );
}
