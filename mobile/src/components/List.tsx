import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { contentStyle, Frame, scrolling, type FrameProps } from './Screen';

/** A column of cards too long to draw at once. */
export function List<Item>(props: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      {...scrolling}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={5}
      contentContainerStyle={contentStyle({})}
      {...props}
    />
  );
}

interface ListScreenProps<Item> extends FrameProps, FlatListProps<Item> {
  /** When it changes, the list starts again from its first few rows. */
  listKey?: string;
}

export function ListScreen<Item>({
  header,
  pinned,
  footer,
  add,
  listKey,
  ...list
}: ListScreenProps<Item>): ReactElement {
  return (
    <Frame {...{ header, pinned, footer, add }}>
      <List key={listKey} contentContainerStyle={contentStyle({ add })} {...list} />
    </Frame>
  );
}
