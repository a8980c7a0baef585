import type { Routes } from '@/navigation/routes';

export const notebookRoutes = {} satisfies Routes;
