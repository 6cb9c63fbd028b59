import { View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { SheetFrame } from '@/components/ui/sheet';
import { spacing } from '@/constants/theme';
import type { InventoryWithTable } from '@/lib/model/inventory';
import type { StumpSummary } from '@/lib/model/stump';

import { StumpList } from './stump-list';

const ESTIMATED_ROW_HEIGHT = 68;
const MAX_VISIBLE_ROW_COUNT = 6;

interface StumpListSheetProps {
  title: string;
  stumps: StumpSummary[];
  inventory: InventoryWithTable;
  onPressStump: (stumpId: string) => void;
  onClose: () => void;
}

/** A virtualised list of stumps in a sheet. Choosing a stump closes it. */
export function StumpListSheet({
  title,
  stumps,
  inventory,
  onPressStump,
  onClose,
}: StumpListSheetProps) {
  const height = Math.min(stumps.length, MAX_VISIBLE_ROW_COUNT) * ESTIMATED_ROW_HEIGHT + spacing.xl;
  return (
    <SheetFrame title={title} onClose={onClose}>
      <View style={[layout.shrink, { height }]}>
        <StumpList
          stumps={stumps}
          inventory={inventory}
          onPressStump={(stumpId) => {
            onClose();
            onPressStump(stumpId);
          }}
        />
      </View>
    </SheetFrame>
  );
}
