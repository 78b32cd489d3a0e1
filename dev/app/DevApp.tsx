import { App } from "../../App";
import { standInsUrl } from "./addresses";
import { mediaStore } from "./mediaStore";
import { tokenSources } from "./tokenSources";

const services = {
  payments: null,
  media: mediaStore,
  tokenSources,
  photonUrl: `${standInsUrl}/photon`,
};

export function DevApp() {
  return <App services={services} />;
}
