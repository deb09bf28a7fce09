import type { ReactNode } from 'react';

export function WhitelistSwitch(_props: { issi: number }): ReactNode {
    return null;
}
