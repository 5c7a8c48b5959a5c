import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/button';
import { useDevice } from '@/device/device';

/** Dials a supplier's `phone`. Only its digits, plus sign and pauses reach the dialler. */
export function CallButton({ phone, ...props }: Omit<ButtonProps, 'onPress'> & { phone: string }): ReactNode {
  const device = useDevice();
  const dialNumber = (): void => void device.openUrl(`tel:${phone.replace(/[^\d+,]/g, '')}`);
  return <Button size="small" icon="call" {...props} onPress={dialNumber} />;
}
