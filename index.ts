import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./App";
import { startFirebase } from "./src/api/firebase";
import { readSettings } from "./src/config/settings";
import { providerTokenSources } from "./src/device/providerSignIn";
import type { Services } from "./src/services";

const settings = readSettings();
startFirebase(settings.firebase);

// docs/deploying.md says how to connect a card processor and a media store here.
const services: Services = {
  payments: null,
  media: null,
  tokenSources: providerTokenSources(settings.clientIds, settings.signInReturnUrl),
  photonUrl: settings.photonUrl,
};

registerRootComponent(() => createElement(App, { services }));
