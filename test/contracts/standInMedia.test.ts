import { standInMediaRemover } from "../../dev/standIns/media/remover";
import { standInMediaStore } from "../../dev/standIns/media/store";
import { urlOf } from "../support/stack";
import { describeMediaStore } from "./mediaStoreContract";

const url = `${urlOf("standIns")}/media`;

describeMediaStore("The stand-in file server", () => ({
  storeFor: () => standInMediaStore(url),
  remover: standInMediaRemover(url),
}));
