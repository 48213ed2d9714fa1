import {createContext, useContext, type Ref, type RefObject} from 'react';
import {View, type LayoutChangeEvent, type ViewProps} from 'react-native';

interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

/** A ref, so that the handler of an unmounted cell still reads the current count. */
export const ItemCountContext = createContext<RefObject<number>>({current: 0});

/**
 * Drops an `onLayout` event that arrives after the list has shrunk below `index`, on which
 * FlashList 2.3.3 throws: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({index, onLayout, ...props}: ListCellProps) {
  const itemCount = useContext(ItemCountContext);

  function handleLayout(event: LayoutChangeEvent) {
    if (index < itemCount.current) {
      onLayout?.(event);
    }
  }

  return <View {...props} onLayout={handleLayout} />;
}
