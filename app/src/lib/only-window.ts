/** Whether another window of the app has taken over the stored data. A phone runs only one. */
export const isDisplaced = (): boolean => false;

export const onDisplaced: (listener: () => void) => () => void = () => () => undefined;

export const takeOver = (): void => undefined;
