import { createContext, useContext } from "react";
import type { TokenSources } from "./identity";
import type { MediaStore } from "./media";
import type { PaymentSheet } from "./payments";

/** The outside services that an entry point hands to the app. Null means that none is connected. */
export interface Services {
  payments: PaymentSheet | null;
  media: MediaStore | null;
  tokenSources: TokenSources;
  photonUrl: string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("The entry point must hand its services to App.");
  return services;
}

/** Undefined when there is no key or no media store. */
export function useMediaUrl(key: string | undefined): string | undefined {
  const { media } = useServices();
  return key ? media?.urlFor(key) : undefined;
}
