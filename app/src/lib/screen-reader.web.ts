/** A browser does not tell. There, each bar's label carries its figures. */
export const useScreenReader = (): boolean => false;
