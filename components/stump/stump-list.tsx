import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import type { InventoryWithTable } from '@/lib/model/inventory';
import type { StumpSummary } from '@/lib/model/stump';

import { StumpRow } from './stump-row';

interface StumpListProps {
  /** Ordered by number. */
  stumps: StumpSummary[];
  inventory: InventoryWithTable;
  onPressStump: (stumpId: string) => void;
}

/** A virtualised list that scrolls to its end when a stump is added there. */
export function StumpList({ stumps, inventory, onPressStump }: StumpListProps) {
  const listRef = useRef<FlashListRef<StumpSummary>>(null);
  const highestNumber = stumps.at(-1)?.number ?? 0;
  const previousHighestNumberRef = useRef(highestNumber);

  useEffect(() => {
    if (highestNumber > previousHighestNumberRef.current) {
      listRef.current?.scrollToEnd({ animated: false });
    }
    previousHighestNumberRef.current = highestNumber;
  }, [highestNumber]);

  return (
    <FlashList
      ref={listRef}
      data={stumps}
      keyExtractor={(stump) => stump.id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => (
        <StumpRow
          stump={item}
          inventory={inventory}
          numberDigitCount={String(highestNumber).length}
          onPress={onPressStump}
        />
      )}
    />
  );
}
