import firebaseDevConfig from "../firebase.dev.json";

const { auth, firestore, functions } = firebaseDevConfig.emulators;

export const EMULATOR_PROJECT_ID = "demo-gharsa";
export const LOOPBACK_HOST = "127.0.0.1";
export const EMULATOR_PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
};

export function getEmulatorFunctionsOrigin(host: string): string {
  return `http://${host}:${EMULATOR_PORTS.functions}/${EMULATOR_PROJECT_ID}/us-central1`;
}
