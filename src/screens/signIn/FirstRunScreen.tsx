import { useTranslation } from "react-i18next";
import { PlaceSearch } from "../../components/places/PlaceSearch";
import {
  Button,
  Card,
  Loadable,
  Notice,
  Screen,
  ScreenBody,
  Spinner,
  SwitchRow,
  Text,
} from "../../components/ui";
import { useEndSession } from "../../hooks/account/useEndSession";
import { useLocationToggle } from "../../hooks/account/useLocationToggle";
import { useFirstRun } from "../../hooks/signIn/useFirstRun";
import { usePlaceSearch } from "../../hooks/usePlaceSearch";

/** Also what a returning user sees for a moment, while their account loads. */
export function FirstRunScreen() {
  const { t } = useTranslation();
  const { account, chooseHome } = useFirstRun();
  const search = usePlaceSearch({ citiesOnly: true });
  const location = useLocationToggle();
  const endSession = useEndSession();

  return (
    <Screen
      title={t(account.data === undefined ? "common.appName" : "signIn.firstRun.title")}
      actions={
        <Button isCompact variant="plain" label={t("signIn.signOut")} onPress={endSession} />
      }
    >
      <Loadable remote={account}>
        {() => (
          <ScreenBody>
            <Text color="muted">{t("signIn.firstRun.intro")}</Text>
            <Card>
              <SwitchRow
                label={t("signIn.firstRun.useLocation")}
                hint={t("signIn.firstRun.useLocationHint")}
                {...location}
              />
            </Card>
            <Notice message={chooseHome.failure?.message} />
            {chooseHome.isBusy ? (
              <Spinner />
            ) : (
              <PlaceSearch
                label={t("signIn.firstRun.city")}
                placeholder={t("signIn.firstRun.cityPlaceholder")}
                onPick={chooseHome.run}
                {...search}
              />
            )}
          </ScreenBody>
        )}
      </Loadable>
    </Screen>
  );
}
