import type { Routes } from '@/navigation/routes';

export const paymentRoutes = {} satisfies Routes;
