import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { z } from "zod";

import { emailSchema, STAFF_ROLES } from "@gharsa/domain";

import { runCommand } from "./runCommand";
import { writeRoleClaim } from "./writeRoleClaim";

const ROLE_ARGUMENTS = [...STAFF_ROLES, "none"] as const;

runCommand({
  usage: `npm run admin:set-role -- --project ID --email EMAIL --role ${ROLE_ARGUMENTS.join("|")}`,
  optionsSchema: z.object({
    project: z.string().min(1),
    email: emailSchema,
    role: z.enum(ROLE_ARGUMENTS),
  }),
  async handleOptions({ project, email, role }) {
    const auth = getAuth(initializeApp({ projectId: project }));
    await writeRoleClaim(auth, email, role === "none" ? null : role);
    console.log(`The role of ${email} is now "${role}".`);
  },
});
