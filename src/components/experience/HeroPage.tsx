import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Experience } from "../../../domain/catalogue/experience";
import type { Playback } from "../../types/playback";
import { BackButton, Text } from "../ui";
import { ClipPlayer } from "../video/ClipPlayer";
import { Layer } from "../video/Layer";
import { MuteButton } from "../video/MuteButton";
import { Scrim } from "../video/Scrim";

const HERO_SHARE = 0.5;
const BAR_HEIGHT = 64;

interface HeroPageProps extends PropsWithChildren {
  experience: Experience;
  playback: Playback;
  /** Buttons at the end of the top bar. */
  actions: ReactNode;
}

/** A page that opens on the experience's clip. Once that has scrolled away, the top bar turns solid. */
export function HeroPage({ experience, playback, actions, children }: HeroPageProps) {
  const { top } = useSafeAreaInsets();
  const heroHeight = Math.round(useWindowDimensions().height * HERO_SHARE);
  const [isPastHero, setIsPastHero] = useState(false);

  return (
    <View className="flex-1">
      {playback.isActive && <StatusBar style="light" />}
      <Layer
        className={`absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 px-4 pb-2 ${isPastHero ? "bg-night" : "bg-night/0"}`}
        style={{ paddingTop: top + 12 }}
      >
        <BackButton variant="glass" />
        <Text aria-hidden variant="heading" color="card" numberOfLines={1} className="flex-1">
          {isPastHero && experience.title}
        </Text>
        {actions}
      </Layer>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsPastHero(nativeEvent.contentOffset.y > heroHeight - top - BAR_HEIGHT)
        }
      >
        <View className="items-end justify-end p-4" style={{ height: heroHeight }}>
          <ClipPlayer
            of={experience}
            playback={playback}
            presence={playback.isActive && !isPastHero ? "current" : "hidden"}
          >
            <Scrim edge="top" height={top + 2 * BAR_HEIGHT} />
          </ClipPlayer>
          <MuteButton playback={playback} />
        </View>
        <View className="gap-6 p-4 pb-6">{children}</View>
      </ScrollView>
    </View>
  );
}
