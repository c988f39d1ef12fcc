import { useRef, type ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** Keeps its newest content in view. */
export function EndScroll(props: ScrollViewProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const showEnd = (): void => scroll.current?.scrollToEnd({ animated: false });
  return <ScrollView {...props} ref={scroll} tabIndex={0} onContentSizeChange={showEnd} />;
}
