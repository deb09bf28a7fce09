import type { RouteTable } from '@/screens/frame/routeTable';

export const trafficRoutes = {} satisfies Partial<RouteTable>;
