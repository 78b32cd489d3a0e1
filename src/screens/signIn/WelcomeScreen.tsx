import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button, Card, Gradient, Notice, ScreenBody, Text } from "../../components/ui";
import { useWelcome } from "../../hooks/signIn/useWelcome";
import type { ScreenProps } from "../../types/navigation";

const LOGO = require("../../../assets/splash-icon.png");

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { hasExpired, providers, providerSignIn } = useWelcome();

  return (
    <View className="flex-1" style={{ paddingTop: top }}>
      <Gradient name="welcome" />
      <ScreenBody>
        <View className="grow items-center justify-center gap-2 px-6 py-6">
          <Image accessibilityLabel="" source={LOGO} style={{ width: 112, height: 112 }} />
          <Text role="heading" variant="display" className="pt-3">
            {t("common.appName")}
          </Text>
          <Text color="muted" className="max-w-64 text-center">
            {t("signIn.tagline")}
          </Text>
        </View>
        <Card className="gap-2 p-4 pb-2">
          {hasExpired && <Notice tone="caution" message={t("signIn.expired")} />}
          <Notice message={providerSignIn.failure?.message} />
          <Button
            icon="mail"
            label={t("signIn.withEmail")}
            onPress={() => navigation.navigate("EmailSignIn")}
          />
          {providers.map((provider) => (
            <Button
              key={provider}
              variant="outline"
              label={t(`signIn.with.${provider}`)}
              disabled={providerSignIn.isBusy}
              onPress={() => providerSignIn.run(provider)}
            />
          ))}
          <Button
            variant="plain"
            label={t("signIn.newHere")}
            onPress={() => navigation.navigate("CreateAccount")}
          />
        </Card>
      </ScreenBody>
    </View>
  );
}
