import { getAuth } from "firebase/auth";
import {
  type Account,
  CITY_NAME_LIMIT,
  openAccount,
  PERSON_NAME_LIMIT,
} from "../../domain/accounts/account";
import type { NamedPosition } from "../../domain/distance";
import { call } from "./call";
import { documentAt, liveDocument, writeNow } from "./firestore";

export const liveAccount = (userId: string) => liveDocument<Account>("users", userId, "always");

export function openMyAccount(): Promise<void> {
  const displayName = getAuth().currentUser?.displayName?.trim().slice(0, PERSON_NAME_LIMIT);
  return call(openAccount, { displayName: displayName || undefined });
}

export function saveHomeCity(userId: string, { name, lat, lon }: NamedPosition): Promise<void> {
  return editAccount(userId, {
    homeCity: name.slice(0, CITY_NAME_LIMIT),
    homeLat: lat,
    homeLon: lon,
  });
}

export function saveName(userId: string, displayName: string): Promise<void> {
  return editAccount(userId, { displayName });
}

function editAccount(userId: string, fields: Partial<Account>): Promise<void> {
  return writeNow((batch) => batch.update(documentAt(`users/${userId}`), fields));
}
