import type { RouteTable } from '@/screens/frame/routeTable';

export const configRoutes = {} satisfies Partial<RouteTable>;
