import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { HostProfile } from "../../../domain/accounts/hostProfile";
import { liveHostProfile } from "../../api/hosts";
import { GalleryNotice } from "../../components/studio/GalleryNotice";
import {
  Avatar,
  Button,
  FormField,
  Loadable,
  Notice,
  Screen,
  ScreenBody,
  ScreenFooter,
} from "../../components/ui";
import { useAccount } from "../../hooks/account/useAccount";
import { useHostProfileForm } from "../../hooks/profile/useHostProfileForm";
import { useLive } from "../../hooks/useLive";
import { RoleGate } from "../RoleGate";

export function EditHostProfileScreen() {
  const { t } = useTranslation();
  const profile = useLive(liveHostProfile(useAccount().id));
  return (
    <Screen title={t("profile.host.edit")}>
      <RoleGate admits="host">
        <Loadable remote={profile}>{(host) => host && <HostProfileForm host={host} />}</Loadable>
      </RoleGate>
    </Screen>
  );
}

function HostProfileForm({ host }: { host: HostProfile }) {
  const { t } = useTranslation();
  const { control, submit, isBusy, failure, picture, removePicture, gallery } =
    useHostProfileForm(host);

  return (
    <>
      <ScreenBody>
        <View className="flex-row items-center gap-4">
          <Avatar name={host.name} url={picture} size={88} />
          <View className="flex-1 items-start">
            {gallery && (
              <Button
                isCompact
                variant="tint"
                label={t("profile.host.choosePicture")}
                isBusy={gallery.isBusy}
                onPress={gallery.open}
              />
            )}
            {picture ? (
              <Button
                isCompact
                variant="dangerPlain"
                label={t("profile.host.removePicture")}
                onPress={removePicture}
              />
            ) : null}
          </View>
        </View>
        {gallery && (
          <GalleryNotice gallery={gallery} whenDenied={t("profile.host.pictureDenied")} />
        )}
        <FormField
          control={control}
          name="name"
          label={t("profile.host.name")}
          hint={t("profile.host.nameHint")}
          autoCapitalize="words"
        />
        <FormField control={control} name="bio" label={t("profile.host.bio")} multiline />
      </ScreenBody>
      <ScreenFooter>
        <Notice message={failure?.message} />
        <Button label={t("common.save")} isBusy={isBusy} onPress={submit} />
      </ScreenFooter>
    </>
  );
}
