import { useLayoutEffect, useRef, useState } from "react";
import { RefreshControl, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { palette } from "../../theme";
import type { PagerProps } from "../../types/pager";
import { pagesAround } from "../../utils/paging";

/** Android rounds offsets to pixels, so a page at rest can be off by a sliver. */
const SLIVER = 0.02;

/** The platform's own paging scroll view, so the drag never waits for JavaScript. */
export function Pager({ label, count, index, onMove, onRefresh, renderPage }: PagerProps) {
  const { top } = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);
  const [height, setHeight] = useState(0);
  const [peeking, setPeeking] = useState<number>();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const scrolledTo = useRef({ index: 0, height: 0 });

  useLayoutEffect(() => {
    if (scrolledTo.current.index === index && scrolledTo.current.height === height) return;
    scrolledTo.current = { index, height };
    scrollView.current?.scrollTo({ y: index * height, animated: false });
  }, [index, height]);

  function follow(offset: number) {
    if (height === 0) return;
    const position = Math.min(count - 1, Math.max(0, offset / height));
    const nearest = Math.round(position);
    const lean = position - nearest;
    setPeeking(Math.abs(lean) > SLIVER ? nearest + Math.sign(lean) : undefined);
    if (nearest === scrolledTo.current.index) return;
    scrolledTo.current.index = nearest;
    onMove(nearest);
  }

  async function refresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <ScrollView
      ref={scrollView}
      aria-label={label}
      pagingEnabled
      scrollsToTop={false}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      contentContainerStyle={{ height: count * height }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={palette.card}
          progressViewOffset={top}
        />
      }
    >
      {pagesAround(index, count).map(({ slot, page }) => (
        <View
          key={slot}
          aria-hidden={page !== index}
          className="absolute inset-x-0"
          style={{ top: page * height, height }}
        >
          {renderPage(page, page === index ? "current" : page === peeking ? "peeking" : "hidden")}
        </View>
      ))}
    </ScrollView>
  );
}
