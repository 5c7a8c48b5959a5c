import { useFlashListContext } from '@shopify/flash-list';
import { type ReactNode, useEffect } from 'react';

/**
 * Scrolls the enclosing `FlashList` to its top when `resetKey` changes. Goes in the list's header. A new `key`
 * on the list would do the same, but would render every visible item again.
 */
export function ScrollReset({ resetKey }: { resetKey: string }): ReactNode {
  const list = useFlashListContext();
  useEffect(() => {
    list?.getRef()?.scrollToOffset({ offset: 0, animated: false });
  }, [list, resetKey]);
  return null;
}
