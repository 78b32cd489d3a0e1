import { networkInterfaces } from "node:os";
import logins from "../accounts.json";
import { portOf } from "../addresses";
import { SAMPLE_COUPONS } from "../seed/coupons";
import { TEST_CARDS } from "../standIns/payments/cards";

function table(title: string, rows: string[][]): string {
  const width = (column: number) => Math.max(...rows.map((row) => row[column]?.length ?? 0));
  const lines = rows.map((row) => row.map((cell, column) => cell.padEnd(width(column))).join("  "));
  return [title, ...lines.map((line) => `  ${line.trimEnd()}`)].join("\n");
}

function phoneAddresses(): string[][] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => [`exp://${address}:${portOf("app")}`]);
}

/** What a developer needs to start using the running app. */
export function welcome({ lan }: { lan: boolean }): string {
  return [
    `Oddjaunt is ready at http://localhost:${portOf("app")}`,
    ...(lan ? [table("On a phone on this network, open in Expo Go", phoneAddresses())] : []),
    table(
      "Test logins",
      logins.map(({ role, email, password }) => [role, email, password]),
    ),
    table(
      "Test cards",
      TEST_CARDS.map(({ number, summary }) => [number, summary]),
    ),
    table(
      "Sample codes",
      SAMPLE_COUPONS.map(({ code, summary }) => [code, summary]),
    ),
    "Ctrl-C saves the data and stops everything.",
  ].join("\n\n");
}
