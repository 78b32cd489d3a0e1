import timeZoneAt from "@photostructure/tz-lookup";
import * as contracts from "../../../domain/catalogue/listing";
import { endpoint } from "../platform/endpoint";
import { HOSTS_ONLY } from "./ownership";

export const proposeTimeZone = endpoint(
  contracts.proposeTimeZone,
  HOSTS_ONLY,
  async (_, { input }) => ({ timeZone: timeZoneAt(input.lat, input.lon) }),
);
