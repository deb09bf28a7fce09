import type { RouteTable } from '@/screens/frame/routeTable';

export const emergencyRoutes = {} satisfies Partial<RouteTable>;
