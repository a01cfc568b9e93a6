/** Converts one stored value of `sliceName` to the next format version. */
export type Migration = (value: unknown, sliceName: string) => unknown;

/** The migration at index n converts version n + 1 to version n + 2. */
const MIGRATIONS: readonly Migration[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function encodeRow(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Parses a row of `sliceName` and migrates its value. Throws for a corrupt or newer row. */
export function decodeRow(
  row: string,
  sliceName: string,
  migrations: readonly Migration[] = MIGRATIONS,
): unknown {
  const { version, value } = JSON.parse(row) as {
    version: number;
    value: unknown;
  };
  const latestVersion = migrations.length + 1;
  if (!(version >= 1 && version <= latestVersion) || value === undefined) {
    throw new Error(
      `A ${sliceName} row has version ${version} or no value; expected version 1 to ${latestVersion}`,
    );
  }
  let migratedValue: unknown = value;
  for (let index = version - 1; index < migrations.length; index += 1) {
    migratedValue = migrations[index](migratedValue, sliceName);
  }
  return migratedValue;
}
