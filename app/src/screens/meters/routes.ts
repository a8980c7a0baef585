import type { Routes } from '@/navigation/routes';

export const meterRoutes = {} satisfies Routes;
