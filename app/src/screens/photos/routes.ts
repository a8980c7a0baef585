import type { Routes } from '@/navigation/routes';

export const photoRoutes = {} satisfies Routes;
