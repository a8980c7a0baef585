import type { Routes } from '@/navigation/routes';

export const templateRoutes = {} satisfies Routes;
