import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Paged } from "../../types/paged";
import { Button, Loadable, Notice } from "../ui";

interface PagedListProps<Item> {
  paged: Paged<Item>;
  keyOf(item: Item): string;
  empty: ReactElement;
  header?: ReactElement;
  columns?: number;
  children(item: Item): ReactElement;
}

/** Loads the next page as its end nears, and reloads when pulled down. */
export function PagedList<Item>({
  paged,
  keyOf,
  empty,
  header,
  columns = 1,
  children,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [isPulled, setIsPulled] = useState(false);
  const { error, hasMore, isFetching, loadMore, refetch } = paged;

  async function reload() {
    setIsPulled(true);
    await refetch();
    setIsPulled(false);
  }

  const footer = (
    <View className="gap-3" style={{ paddingBottom: bottom }}>
      <Notice message={error?.message} />
      {(error || hasMore) && (
        <Button
          label={t(error ? "common.retry" : "common.showMore")}
          variant="tint"
          isBusy={isFetching}
          onPress={hasMore ? loadMore : refetch}
        />
      )}
    </View>
  );

  return (
    <FlatList
      data={paged.data ?? []}
      keyExtractor={keyOf}
      renderItem={({ item }) => children(item)}
      onEndReached={() => hasMore && !isFetching && !error && loadMore()}
      onEndReachedThreshold={1}
      refreshing={isPulled}
      onRefresh={reload}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 px-4 py-2"
      numColumns={columns}
      {...(columns > 1 && { columnWrapperClassName: "gap-3" })}
      ListHeaderComponent={header}
      ListEmptyComponent={<Loadable remote={paged}>{() => empty}</Loadable>}
      ListFooterComponent={paged.data && footer}
    />
  );
}
