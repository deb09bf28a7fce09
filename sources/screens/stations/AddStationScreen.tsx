import type { ReactNode } from 'react';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { StationForm } from './StationForm';

export function AddStationScreen(): ReactNode {
    return (
        <ScreenFrame withoutLinkNotice>
            <StationForm />
        </ScreenFrame>
    );
}
