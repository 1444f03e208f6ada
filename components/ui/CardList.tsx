import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT } from '@/constants/theme';

import { ListCell } from './ListCell';

interface CardListProps<Row> extends Omit<FlashListProps<Row>, 'data' | 'renderItem'> {
  rows: readonly Row[];
  renderRow: (row: Row) => ReactNode;
  /** The height to keep clear below the rows. The default is the safe area inset. */
  bottomInset?: number;
}

/** A virtualized list whose rows form one card. */
export function CardList<Row>({ rows, renderRow, bottomInset, ...props }: CardListProps<Row>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      data={rows}
      renderItem={({ item, index }) => (
        <ListCell index={index} rowCount={rows.length}>
          {renderRow(item)}
        </ListCell>
      )}
      // Otherwise a new sort or filter scrolls to wherever the first visible row went.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: LAYOUT.gutter,
        paddingTop: LAYOUT.contentPaddingTop,
        paddingBottom: (bottomInset ?? bottom) + LAYOUT.gutter,
      }}
      {...props}
    />
  );
}
