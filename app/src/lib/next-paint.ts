/** Lets the screen draw before a long stretch of work. */
export const nextPaint = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 16));
