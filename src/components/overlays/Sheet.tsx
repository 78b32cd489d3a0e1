import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton, Text } from "../ui";
import { Overlay } from "./Overlay";

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** For content whose height keeps changing, such as search results. */
  isTall?: boolean;
}

/** A bottom sheet, open while it is mounted. iOS shows one overlay at a time: close it before a dialog. */
export function Sheet({ title, onClose, isTall, children }: SheetProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} className="justify-end">
      <View
        className={`w-full max-w-phone shrink rounded-t-card bg-ground ${isTall ? "grow" : ""}`}
        style={{ marginTop: top + 48, paddingBottom: bottom }}
      >
        <View className="flex-row items-center gap-3 p-4 pb-2">
          <Text role="heading" variant="title" className="flex-1">
            {title}
          </Text>
          <IconButton icon="x" label={t("common.close")} onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 px-4 pb-4 pt-1"
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}
