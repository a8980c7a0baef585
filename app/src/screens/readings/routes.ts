import type { Routes } from '@/navigation/routes';

export const readingRoutes = {} satisfies Routes;
