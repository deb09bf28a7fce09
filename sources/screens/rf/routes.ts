import type { RouteTable } from '@/screens/frame/routeTable';

export const rfRoutes = {} satisfies Partial<RouteTable>;
