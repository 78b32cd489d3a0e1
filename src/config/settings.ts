import { PUBLIC_PHOTON_URL } from "../../domain/places";

function required(name: string, value: string | undefined): string {
  if (!value) throw new Error(`EXPO_PUBLIC_${name} is not set. See .env.example.`);
  return value;
}

/** Expo fills in each `process.env.EXPO_PUBLIC_…` at build time, so each is written out whole. */
export function readSettings() {
  const projectId = required("FIREBASE_PROJECT_ID", process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID);
  return {
    firebase: {
      projectId,
      apiKey: required("FIREBASE_API_KEY", process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
      appId: required("FIREBASE_APP_ID", process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    },
    signInReturnUrl: `https://us-central1-${projectId}.cloudfunctions.net/signInReturn`,
    clientIds: {
      apple: process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
      google: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
    },
    photonUrl: process.env.EXPO_PUBLIC_PHOTON_URL || PUBLIC_PHOTON_URL,
  };
}
