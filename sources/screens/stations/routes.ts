import type { RouteTable } from '@/screens/frame/routeTable';
import { words } from '@/text';
import { AddStationScreen } from './AddStationScreen';
import { EditStationScreen } from './EditStationScreen';
import { StationMenuScreen } from './StationMenuScreen';
import { StationPickerScreen } from './StationPickerScreen';

const standalone = { section: 'station', standalone: true } as const;

export const stationRoutes = {
    StationMenu: {
        path: 'station',
        title: words.shell.sections.station,
        section: 'station',
        screen: StationMenuScreen,
    },
    Stations: {
        ...standalone,
        path: 'stations',
        title: words.stations.picker.title,
        screen: StationPickerScreen,
        menu: { icon: 'swap-horizontal-outline', tone: 'info' },
    },
    AddStation: { ...standalone, path: 'stations/new', title: words.stations.form.addTitle, screen: AddStationScreen },
    EditStation: {
        ...standalone,
        path: 'stations/:id',
        title: words.stations.form.editTitle,
        screen: EditStationScreen,
    },
} satisfies Partial<RouteTable>;
