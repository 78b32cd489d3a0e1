import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { HostProfile } from "../../../domain/accounts/hostProfile";
import type { Experience } from "../../../domain/catalogue/experience";
import { liveHostProfile, livePublishedBy } from "../../api/hosts";
import { ExperienceCard } from "../../components/cards/ExperienceCard";
import { PagedList } from "../../components/lists/PagedList";
import { Sheet } from "../../components/overlays/Sheet";
import { HostIntro } from "../../components/profile/HostIntro";
import { VideoTile } from "../../components/profile/VideoTile";
import {
  Button,
  EmptyState,
  Loadable,
  Notice,
  Screen,
  ScreenFooter,
  Section,
  Text,
} from "../../components/ui";
import { useAccount } from "../../hooks/account/useAccount";
import { useLive } from "../../hooks/useLive";
import { useLivePages } from "../../hooks/useLivePages";
import type { ScreenProps } from "../../types/navigation";

export function HostProfileScreen({ route, navigation }: ScreenProps<"HostProfile">) {
  const { t } = useTranslation();
  const { hostId } = route.params;
  const isOwn = useAccount().id === hostId;
  const profile = useLive(liveHostProfile(hostId));
  const listings = useLivePages((size) => livePublishedBy(hostId, size));

  const headerOf = (host: HostProfile) => (
    <View className="gap-4">
      <HostIntro host={host} />
      {isOwn && !host.bio && <Notice tone="action" message={t("profile.host.noBio")} />}
      <Section title={t("profile.host.videos")} />
    </View>
  );

  return (
    <Screen title={t("profile.host.title")}>
      <Loadable remote={profile}>
        {(host) =>
          host ? (
            <PagedList
              columns={2}
              paged={listings}
              keyOf={({ id }) => id}
              header={headerOf(host)}
              empty={<Text color="muted">{t("profile.host.noVideos")}</Text>}
            >
              {(listing) => (
                <VideoTile
                  listing={listing}
                  onPress={() => navigation.push("Experience", { experienceId: listing.id })}
                />
              )}
            </PagedList>
          ) : (
            <EmptyState
              icon="user-x"
              title={t("profile.host.gone")}
              detail={t("profile.host.goneDetail")}
            />
          )
        }
      </Loadable>
      {isOwn ? (
        <ScreenFooter>
          <Button
            icon="edit-2"
            label={t("profile.host.edit")}
            onPress={() => navigation.navigate("EditHostProfile")}
          />
        </ScreenFooter>
      ) : (
        <MessageHost listings={listings.data ?? []} />
      )}
    </Screen>
  );
}

/** A thread is tied to an experience, so with several the traveller says which. */
function MessageHost({ listings }: { listings: Experience[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);
  const [first, second] = listings;
  if (!first) return null;

  function askAbout({ id }: Experience) {
    setIsChoosing(false);
    navigation.navigate("Thread", { experienceId: id });
  }

  return (
    <ScreenFooter>
      <Button
        icon="message-circle"
        label={t("profile.host.message")}
        onPress={() => (second ? setIsChoosing(true) : askAbout(first))}
      />
      {isChoosing && (
        <Sheet title={t("profile.host.askAbout")} onClose={() => setIsChoosing(false)}>
          {listings.map((listing) => (
            <ExperienceCard
              key={listing.id}
              experience={listing}
              onPress={() => askAbout(listing)}
            />
          ))}
        </Sheet>
      )}
    </ScreenFooter>
  );
}
