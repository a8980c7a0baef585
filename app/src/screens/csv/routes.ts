import type { Routes } from '@/navigation/routes';

export const csvRoutes = {} satisfies Routes;
