import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { KeyboardScrollView } from './KeyboardScrollView';
import { PageColumn } from './PageColumn';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface ListScreenProps<Item>
  extends
    Omit<ScreenFrameProps, 'children' | 'width'>,
    Pick<FlashListProps<Item>, 'onEndReached' | 'initialScrollIndex'> {
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** Controls that stay above the list. */
  toolbar?: ReactNode;
  /** Content that scrolls away above the items. */
  introduction?: ReactNode;
  emptyState: ReactNode;
  /** A new value returns the list to its top, as after a change of filter. */
  listKey?: string;
}

const STATIC_CONTENT_POSITION = { disabled: true };

/** A screen with a virtualized list. */
export function ListScreen<Item>({
  items,
  getKey,
  renderItem,
  toolbar,
  introduction,
  emptyState,
  listKey,
  onEndReached,
  initialScrollIndex,
  ...frameProps
}: ListScreenProps<Item>) {
  const insets = useSafeAreaInsets();
  const paddingBottom = (frameProps.footer ? 0 : insets.bottom) + spacing.sm;
  return (
    <ScreenFrame {...frameProps}>
      {toolbar && <PageColumn style={styles.block}>{toolbar}</PageColumn>}
      <FlashList
        key={listKey}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => <PageColumn style={styles.item}>{renderItem(item)}</PageColumn>}
        ListHeaderComponent={
          introduction ? (
            <PageColumn gap="md" style={styles.block}>
              {introduction}
            </PageColumn>
          ) : null
        }
        ListEmptyComponent={<PageColumn>{emptyState}</PageColumn>}
        onEndReached={onEndReached}
        initialScrollIndex={initialScrollIndex}
        maintainVisibleContentPosition={STATIC_CONTENT_POSITION}
        keyboardDismissMode="on-drag"
        renderScrollComponent={KeyboardScrollView}
        contentContainerStyle={{ paddingBottom }}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  block: { paddingTop: spacing.xxs, paddingBottom: spacing.md },
  item: { paddingBottom: spacing.sm },
});
