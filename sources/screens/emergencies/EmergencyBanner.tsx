import type { ReactNode } from 'react';

export function EmergencyBanner(): ReactNode {
    return null;
}
