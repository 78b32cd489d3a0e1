import { createFunctions } from "../../functions/src/createFunctions";
import { pointAdminAtEmulators, urlOf } from "../addresses";
import { standInProviders } from "../standIns/providers";

pointAdminAtEmulators();

export = createFunctions(standInProviders(urlOf("standIns")));
