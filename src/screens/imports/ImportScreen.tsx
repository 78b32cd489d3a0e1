import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import {
  Button,
  EmptyState,
  Field,
  IconButton,
  Screen,
  ScreenBody,
  ScreenFooter,
} from "../../components/ui";
import { usePostPreview } from "../../hooks/imports/usePostPreview";
import type { ScreenProps } from "../../types/navigation";
import { ImportedPost } from "./ImportedPost";

export function ImportScreen({ route }: ScreenProps<"Import">) {
  const shared = String(route.params?.text ?? "");
  // A share that arrives while the screen is open starts it afresh.
  return <LinkImport key={shared} shared={shared} />;
}

function LinkImport({ shared }: { shared: string }) {
  const { t } = useTranslation();
  const link = usePostPreview(shared);

  function preview() {
    Keyboard.dismiss();
    void link.submit();
  }

  return (
    <Screen title={t("imports.title")}>
      <View className="px-4 py-2">
        <Field
          label={t("imports.link")}
          placeholder={t("imports.linkPlaceholder")}
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          readOnly={link.isBusy}
          value={link.text}
          onChangeText={link.edit}
          onSubmitEditing={preview}
          error={link.failure?.message}
          trailing={
            <IconButton
              icon="clipboard"
              variant="tint"
              label={t("imports.paste")}
              disabled={link.isBusy}
              onPress={link.paste}
            />
          }
        />
      </View>
      {link.post ? (
        <ImportedPost post={link.post} />
      ) : (
        <>
          <ScreenBody>
            <EmptyState icon="link" title={t("imports.introTitle")} detail={t("imports.intro")} />
          </ScreenBody>
          <ScreenFooter>
            <Button label={t("imports.preview")} isBusy={link.isBusy} onPress={preview} />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}
