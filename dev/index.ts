import { registerRootComponent } from "expo";
import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import { startFirebase } from "../src/api/firebase";
import { host, ports } from "./app/addresses";
import { DevApp } from "./app/DevApp";
import { PROJECT_ID } from "./ports";

const { auth, firestore, functions } = startFirebase({ projectId: PROJECT_ID, apiKey: "emulator" });
connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
connectFirestoreEmulator(firestore, host, ports.firestore);
connectFunctionsEmulator(functions, host, ports.functions);

registerRootComponent(DevApp);
