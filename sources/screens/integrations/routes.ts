import type { RouteTable } from '@/screens/frame/routeTable';

export const integrationRoutes = {} satisfies Partial<RouteTable>;
