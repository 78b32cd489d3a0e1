// Never run: the test of the query finder reads this file as source.
import type { Firestore, Query } from "firebase-admin/firestore";
import { collection, getFirestore, limitToLast, orderBy, query, where } from "firebase/firestore";

const named = (name: string) => (db: Firestore) => db.collection(name);
const boats = named("boats");
const newestFirst = (base: Query) => base.orderBy("builtAt", "desc");

export function onTheServer(db: Firestore, fieldFromOutside: string) {
  return [
    boats(db).where("port", "==", "Lisbon").where("colour", "in", ["red"]),
    boats(db).where("port", "==", "Lisbon").limit(5).where("seats", ">", 2),
    newestFirst(boats(db).where("tags", "array-contains", "sail")),
    db.collectionGroup("oars").where("owner", "==", "Rui"),
    boats(db).where(fieldFromOutside, "==", 1),
  ];
}

export function inTheApp(boat: string, crew?: string) {
  const trips = collection(getFirestore(), `boats/${boat}/trips`);
  return query(trips, ...(crew ? [where("crew", "==", crew)] : []), orderBy("day"), limitToLast(9));
}
