import type { Routes } from '@/navigation/routes';

export const accountRoutes = {} satisfies Routes;
