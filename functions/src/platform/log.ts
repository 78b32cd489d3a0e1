export { error as logError } from "firebase-functions/logger";
