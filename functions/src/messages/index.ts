import { onDocumentCreated } from "firebase-functions/firestore";
import type { Backend } from "../platform/backend";
import { keepLastMessage } from "./keepLastMessage";

export function messageFunctions(backend: Backend) {
  return {
    keepLastMessage: onDocumentCreated(
      { document: "conversations/{conversationId}/messages/{messageId}", retry: true },
      ({ params }) => keepLastMessage(backend, params.conversationId),
    ),
  };
}
