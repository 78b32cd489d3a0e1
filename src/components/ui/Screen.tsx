import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface ScreenFrameProps extends PropsWithChildren {
  title: string;
  /** A tab has no way back, and its tab bar already clears the home indicator. */
  isTab?: boolean;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
}

/** A header over a body that stays clear of the keyboard. Fill it with a `ScreenBody` or a list. */
export function Screen({ title, isTab, actions, children }: ScreenFrameProps) {
  const { top } = useSafeAreaInsets();
  return (
    // Android draws edge to edge, where the window no longer shrinks for the keyboard by itself.
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-ground">
      <View className="flex-row items-center gap-3 px-4 pb-2" style={{ paddingTop: top + 12 }}>
        {!isTab && <BackButton />}
        <View className="min-h-11 flex-1 justify-center">
          <Text role="heading" variant={isTab ? "display" : "title"} numberOfLines={1}>
            {title}
          </Text>
        </View>
        {actions}
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

export function BackButton({ variant }: { variant?: "glass" }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  // `canGoBack()` is stale on the first render after sign-in restores a deep link.
  const isFirstRoute = useNavigationState(({ routes }) => routes[0]?.key === key);
  if (isFirstRoute) return null;
  return (
    <IconButton
      icon="arrow-left"
      variant={variant}
      label={t("common.back")}
      onPress={navigation.goBack}
    />
  );
}

export function ScreenBody({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
      <View className="grow gap-3 px-4 pt-2" style={{ paddingBottom: bottom + 16 }}>
        {children}
      </View>
    </ScrollView>
  );
}

/** The screen's main buttons, pinned above the keyboard and the home indicator. */
export function ScreenFooter({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="gap-2 border-t border-line bg-card px-4 pt-3"
      style={{ paddingBottom: Math.max(bottom, 16) }}
    >
      {children}
    </View>
  );
}
