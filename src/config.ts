import * as z from "@gharsa/libraries/zod";

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().trim().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().trim().min(1),
});

interface AppConfig {
  firebaseOptions: { apiKey: string; projectId: string };
  functionsOrigin: string;
}

/** Throws an error that names each missing variable. */
export function parseAppConfig(
  environment: Record<
    keyof z.infer<typeof environmentSchema>,
    string | undefined
  >
): AppConfig {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const names = error.issues.map(({ path }) => path.join("."));
    throw new Error(
      `Missing configuration: ${names.join(", ")}. See .env.example.`
    );
  }

  const projectId = data.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  return {
    firebaseOptions: { apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY, projectId },
    functionsOrigin: `https://us-central1-${projectId}.cloudfunctions.net`,
  };
}
