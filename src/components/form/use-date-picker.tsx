import { type ReactNode, useState } from 'react';

import { type DatePickerProps, useDevice } from '@/device/device';

/** Render `picker` beside the control that calls `openPicker`. It closes itself. */
export function useDatePicker({ onSelect, ...props }: Omit<DatePickerProps, 'onClose'>): {
  picker: ReactNode;
  openPicker(): void;
} {
  const { DatePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  function selectDate(date: string): void {
    setIsOpen(false);
    onSelect(date);
  }
  return {
    picker: isOpen && <DatePicker {...props} onSelect={selectDate} onClose={() => setIsOpen(false)} />,
    openPicker: () => setIsOpen(true),
  };
}
