import { useRows } from '@/stores/shown-rows';

/** A home's name, if there is another that it could be taken for. */
export const useHomeName = (householdId: string | undefined): string | undefined =>
  useRows(({ households }) =>
    households.length > 1 ? households.find(({ id }) => id === householdId)?.name : undefined,
  );
