import type { Routes } from '@/navigation/routes';

export const sendRoutes = {} satisfies Routes;
