import { parseArgs } from "node:util";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { setCurator } from "../src/accounts/roles";

const USAGE = "Usage: npm run make-curator -- --project PROJECT_ID [--revoke] EMAIL";

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: "string" }, revoke: { type: "boolean" } },
  });
  const email = positionals[0]?.trim().toLowerCase();
  if (!values.project || !email || positionals.length > 1) throw new Error(USAGE);

  initializeApp({ projectId: values.project });
  await setCurator({ db: getFirestore(), auth: getAuth(), now: Date.now }, email, !values.revoke);
  console.log(`${email} is ${values.revoke ? "no longer" : "now"} a curator.`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
