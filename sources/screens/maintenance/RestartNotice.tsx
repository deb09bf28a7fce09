import type { ReactNode } from 'react';

export function RestartNotice(_props: { wide?: boolean; otherwise: ReactNode }): ReactNode {
    return _props.otherwise;
}
