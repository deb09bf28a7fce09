import type { RouteTable } from '@/screens/frame/routeTable';

export const healthRoutes = {} satisfies Partial<RouteTable>;
