import { useTranslation } from "react-i18next";
import type { HostProfile } from "../../../domain/accounts/hostProfile";
import { Avatar, Badge, Card, Text } from "../ui";

export function HostIntro({ host }: { host: HostProfile }) {
  const { t } = useTranslation();
  return (
    <Card className="items-center gap-2 p-6">
      <Avatar name={host.name} url={host.avatarUrl} size={88} />
      <Text variant="title" className="self-stretch text-center">
        {host.name}
      </Text>
      {host.verified && <Badge tone="good" icon="check" label={t("experience.verified")} />}
      {host.bio ? (
        <Text color="muted" className="self-stretch text-center">
          {host.bio}
        </Text>
      ) : null}
    </Card>
  );
}
