import { View } from "react-native";
import type { Experience } from "../../../domain/catalogue/experience";
import { ExperienceCard } from "./ExperienceCard";

interface ExperienceListProps {
  experiences: Experience[];
  onOpen(experienceId: string): void;
}

export function ExperienceList({ experiences, onOpen }: ExperienceListProps) {
  if (experiences.length === 0) return null;
  return (
    <View role="list" className="gap-3">
      {experiences.map((experience) => (
        <View role="listitem" key={experience.id}>
          <ExperienceCard experience={experience} onPress={() => onOpen(experience.id)} />
        </View>
      ))}
    </View>
  );
}
