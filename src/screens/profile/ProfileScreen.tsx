import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Avatar,
  Button,
  Card,
  FactRow,
  Gradient,
  Notice,
  Screen,
  ScreenBody,
  Section,
  SwitchRow,
  Text,
} from "../../components/ui";
import { liveHostProfile } from "../../api/hosts";
import { useAccount } from "../../hooks/account/useAccount";
import { useLocationToggle } from "../../hooks/account/useLocationToggle";
import { useSignOut } from "../../hooks/outbox/useSignOut";
import { useBecomeHost } from "../../hooks/profile/useBecomeHost";
import { useLive } from "../../hooks/useLive";
import { HomeCitySheet, NameSheet } from "./AccountSheets";

const ROLE_SECTIONS = { traveller: HostingInvitation, host: HostingMenu, curator: CuratorMenu };

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, displayName, email, homeCity, role } = useAccount();
  const hostProfile = useLive(role === "host" ? liveHostProfile(id) : null);
  const location = useLocationToggle();
  const signOut = useSignOut();
  const [editing, setEditing] = useState<"name" | "homeCity">();
  const closeSheet = () => setEditing(undefined);
  const RoleSection = ROLE_SECTIONS[role];

  return (
    <Screen isTab title={t("common.tabs.Profile")}>
      <ScreenBody>
        <View className="flex-row items-center gap-4 pb-1">
          <Avatar name={displayName} url={hostProfile.data?.avatarUrl} size={72} />
          <View className="flex-1">
            <Text variant="title">{displayName}</Text>
            <Text color="muted">{email}</Text>
          </View>
        </View>

        <RoleSection />

        <Section title={t("profile.settings")}>
          <Card>
            <FactRow
              icon="user"
              title={t("signIn.name")}
              detail={displayName}
              onPress={() => setEditing("name")}
            />
            <FactRow
              icon="home"
              title={t("signIn.firstRun.city")}
              detail={homeCity}
              onPress={() => setEditing("homeCity")}
            />
            <SwitchRow
              label={t("signIn.firstRun.useLocation")}
              hint={t("signIn.firstRun.useLocationHint")}
              {...location}
            />
          </Card>
        </Section>

        <Button className="mt-2" variant="outline" label={t("signIn.signOut")} onPress={signOut} />
        <Button
          variant="dangerPlain"
          label={t("profile.deletion.title")}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ScreenBody>
      {editing === "name" && <NameSheet onClose={closeSheet} />}
      {editing === "homeCity" && <HomeCitySheet onClose={closeSheet} />}
    </Screen>
  );
}

function HostingInvitation() {
  const { t } = useTranslation();
  const { run, isBusy, failure } = useBecomeHost();
  return (
    <View className="gap-2 overflow-hidden rounded-card p-4">
      <Gradient name="violet" />
      <Text variant="title" color="card">
        {t("profile.hosting.pitch")}
      </Text>
      <Text variant="small" color="card" className="pb-1">
        {t("profile.hosting.pitchDetail")}
      </Text>
      <Notice message={failure?.message} />
      <Button
        variant="highlight"
        label={t("profile.hosting.become")}
        isBusy={isBusy}
        onPress={run}
      />
    </View>
  );
}

function HostingMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: hostId } = useAccount();
  return (
    <Section title={t("profile.hosting.title")}>
      <Card>
        <FactRow
          icon="video"
          title={t("studio.title")}
          detail={t("profile.hosting.studioDetail")}
          onPress={() => navigation.navigate("Studio")}
        />
        <FactRow
          icon="smile"
          title={t("profile.host.title")}
          detail={t("profile.hosting.profileDetail")}
          onPress={() => navigation.navigate("HostProfile", { hostId })}
        />
      </Card>
    </Section>
  );
}

function CuratorMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t("profile.curating.title")}>
      <Card>
        <FactRow
          icon="check-square"
          title={t("review.queue")}
          detail={t("profile.curating.queueDetail")}
          onPress={() => navigation.navigate("ReviewQueue")}
        />
        <FactRow
          icon="tag"
          title={t("profile.curating.coupons")}
          detail={t("profile.curating.couponsDetail")}
          onPress={() => navigation.navigate("Coupons")}
        />
      </Card>
    </Section>
  );
}
