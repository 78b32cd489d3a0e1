const CELL = /(?:"((?:[^"]|"")*)"|([^",\r\n]*))(,|\r\n)/gy;

/** The rows of an RFC 4180 file, each as an object keyed by the headings. */
export function parseCsv(text) {
  const lines = [[]];
  for (const [, quoted, plain, end] of text.replace(/^\ufeff/, "").matchAll(CELL)) {
    lines.at(-1).push(plain ?? quoted.replaceAll('""', '"'));
    if (end !== ",") lines.push([]);
  }
  const [headings, ...rows] = lines.slice(0, -1);
  return rows.map((row) => Object.fromEntries(row.map((cell, index) => [headings[index], cell])));
}
