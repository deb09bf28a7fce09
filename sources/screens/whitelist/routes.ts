import type { RouteTable } from '@/screens/frame/routeTable';

export const whitelistRoutes = {} satisfies Partial<RouteTable>;
