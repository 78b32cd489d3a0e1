import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Experience } from "../../../domain/catalogue/experience";
import { liveUpcomingSlots } from "../../api/experiences";
import { liveHostProfile } from "../../api/hosts";
import { OfferBanner } from "../../components/coupons/OfferBanner";
import { CategoryBadge } from "../../components/experience/CategoryBadge";
import { ExperienceFacts } from "../../components/experience/ExperienceFacts";
import { HeroPage } from "../../components/experience/HeroPage";
import { HostCard } from "../../components/experience/HostCard";
import { PriceTag } from "../../components/experience/PriceTag";
import { UpcomingDates } from "../../components/experience/UpcomingDates";
import { MeetingMap } from "../../components/maps/MeetingMap";
import {
  Button,
  Card,
  FactRow,
  IconButton,
  Loadable,
  Notice,
  ScreenFooter,
  Section,
  Text,
} from "../../components/ui";
import { useOffer } from "../../hooks/booking/useOffer";
import { useExperienceActions } from "../../hooks/feed/useExperienceActions";
import { useMeetingPoint } from "../../hooks/feed/useMeetingPoint";
import { useLive } from "../../hooks/useLive";
import { useNow } from "../../hooks/useNow";
import { usePlayback } from "../../hooks/usePlayback";
import { PlanningButtons } from "./PlanningButtons";

export function ExperienceDetail({ experience }: { experience: Experience }) {
  const { t } = useTranslation();
  const now = useNow();
  const playback = usePlayback();
  const actions = useExperienceActions(experience);
  const meetingPoint = useMeetingPoint(experience);
  const slots = useLive(liveUpcomingSlots(experience.id, now));
  const host = useLive(liveHostProfile(experience.hostId));
  const { offerPrice, banner } = useOffer();
  const isListed = experience.status === "approved";
  const canBook = isListed && !actions.isOwn;

  return (
    <View className="flex-1 bg-ground">
      <HeroPage
        experience={experience}
        playback={playback}
        actions={
          isListed && (
            <IconButton
              variant="glass"
              icon="share"
              label={t("experience.share")}
              onPress={actions.share}
            />
          )
        }
      >
        <View className="gap-3">
          <View className="items-start gap-2">
            <CategoryBadge category={experience.category} tone="action" />
            <Text role="heading" variant="display" className="w-full">
              {experience.title}
            </Text>
          </View>
          {!canBook && (
            <Notice
              tone="action"
              message={t(isListed ? "experience.yours" : "experience.notListed")}
            />
          )}
          {canBook && banner && <OfferBanner {...banner} />}
          <Text selectable>{experience.description}</Text>
          {isListed && <PlanningButtons experience={experience} actions={actions} />}
        </View>
        <ExperienceFacts experience={experience} />
        <Section title={t("experience.dates")}>
          <Loadable remote={slots}>
            {(found) => (
              <UpcomingDates
                slots={found}
                timeZone={experience.timeZone}
                now={now}
                onPick={canBook ? actions.book : undefined}
              />
            )}
          </Loadable>
        </Section>
        <Section title={t("experience.meetingPoint")}>
          <Card>
            <MeetingMap lat={experience.lat} lon={experience.lon} />
            <FactRow icon="map-pin" title={experience.address} detail={meetingPoint.howFar} />
            <Button
              isCompact
              variant="tint"
              icon="navigation"
              label={t("common.openInMaps")}
              onPress={meetingPoint.openMaps}
            />
          </Card>
        </Section>
        <Section title={t("experience.host")}>
          <HostCard experience={experience} profile={host.data} onPress={actions.openHost} />
        </Section>
      </HeroPage>
      <ScreenFooter>
        <View className="flex-row items-center gap-3">
          <PriceTag of={experience} offerMinor={offerPrice(experience)} />
          {canBook && (
            <Button label={t("experience.book")} onPress={actions.book} className="w-2/5" />
          )}
        </View>
      </ScreenFooter>
    </View>
  );
}
