import type { Routes } from '@/navigation/routes';

export const reminderRoutes = {} satisfies Routes;
