import type { RouteTable } from '@/screens/frame/routeTable';

export const maintenanceRoutes = {} satisfies Partial<RouteTable>;
