/** The shape of the rows on a device, on the wire and in a backup. Raise it with a migration for each. */
export const FORMAT: number = 2;

/** The app states its format in this header on each sync call. A call without it is served too. */
export const FORMAT_HEADER = 'Meters-Format';

/** Which side must be updated before the two can sync, if either. */
export const formatProblem = (app: number, server: number): 'app-outdated' | 'server-outdated' | undefined =>
  app === server ? undefined : app > server ? 'server-outdated' : 'app-outdated';
