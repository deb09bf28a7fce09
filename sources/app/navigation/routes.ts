import { callRoutes } from '@/screens/calls/routes';
import { configRoutes } from '@/screens/config/routes';
import { dashboardRoutes } from '@/screens/dashboard/routes';
import { emergencyRoutes } from '@/screens/emergencies/routes';
import type { Route, RouteTable } from '@/screens/frame/routeTable';
import { healthRoutes } from '@/screens/health/routes';
import { integrationRoutes } from '@/screens/integrations/routes';
import { maintenanceRoutes } from '@/screens/maintenance/routes';
import { radioRoutes } from '@/screens/radios/routes';
import { rfRoutes } from '@/screens/rf/routes';
import { settingsRoutes } from '@/screens/settings/routes';
import { stationRoutes } from '@/screens/stations/routes';
import { trafficRoutes } from '@/screens/traffic/routes';
import { whitelistRoutes } from '@/screens/whitelist/routes';

/** In the order of the menus. */
const TABLE: RouteTable = {
    ...dashboardRoutes,
    ...emergencyRoutes,
    ...healthRoutes,
    ...rfRoutes,
    ...radioRoutes,
    ...whitelistRoutes,
    ...callRoutes,
    ...trafficRoutes,
    ...configRoutes,
    ...maintenanceRoutes,
    ...integrationRoutes,
    ...stationRoutes,
    ...settingsRoutes,
};

export const ROUTES = Object.entries(TABLE).map(([name, definition]) => ({ name, ...definition }) as Route);
