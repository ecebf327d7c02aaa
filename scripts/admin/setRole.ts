import { parseArgs } from "node:util";

import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { z } from "zod";

import { emailSchema, STAFF_ROLES } from "@gharsa/domain";

import { writeRoleClaim } from "./writeRoleClaim";

const ROLE_ARGUMENTS = [...STAFF_ROLES, "none"] as const;
const USAGE = `Usage: npm run admin:set-role -- --project ID --email EMAIL --role ${ROLE_ARGUMENTS.join("|")}`;

const argumentsSchema = z.object({
  project: z.string().min(1),
  email: emailSchema,
  role: z.enum(ROLE_ARGUMENTS),
});

async function setRole(): Promise<void> {
  const { values } = parseArgs({
    options: {
      project: { type: "string" },
      email: { type: "string" },
      role: { type: "string" },
    },
  });
  const parsedArguments = argumentsSchema.safeParse(values);
  if (!parsedArguments.success) {
    console.error(USAGE);
    process.exit(2);
  }

  const { project, email, role } = parsedArguments.data;
  const auth = getAuth(initializeApp({ projectId: project }));
  await writeRoleClaim(auth, email, role === "none" ? null : role);
  console.log(`The role of ${email} is now "${role}".`);
}

setRole().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
