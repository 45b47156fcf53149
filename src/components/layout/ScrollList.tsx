import type {Ref} from 'react';
import {FlatList, type FlatListProps} from 'react-native';
import {useUnderBar} from './useUnderBar';

type ScrollListProps<Item> = Omit<FlatListProps<Item>, 'style'> & {
  ref?: Ref<FlatList<Item>>;
};

/** A `FlatList` that fills a pane, and on a tab scrolls under the bar. */
const ScrollList = <Item,>(props: ScrollListProps<Item>) => (
  <FlatList {...props} {...useUnderBar(props.contentContainerStyle)} />
);

export default ScrollList;
