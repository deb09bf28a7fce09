import type { ReactNode } from 'react';
import licences from '@/assets/licences.json';
import { AppText } from '@/components/AppText';
import { PageList } from '@/components/PageList';
import { PanelRow } from '@/components/PanelRow';
import { useDialogs } from '@/dialogs';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';

type Library = (typeof licences.libraries)[number];

function LibraryRow({ name, licence, paragraphs }: Library): ReactNode {
    const dialogs = useDialogs();
    const renderText = (): ReactNode =>
        paragraphs.map((paragraph, place) => (
            <AppText key={place} variant="detail" selectable>
                {licences.paragraphs[paragraph]}
            </AppText>
        ));
    const open = paragraphs.length > 0 ? () => dialogs.sheet({ title: name, render: renderText }) : undefined;
    return <PanelRow title={name} subtitle={licence} onPress={open} />;
}

const nameOf = ({ name }: Library): string => name;
const renderLibrary = (library: Library): ReactNode => <LibraryRow {...library} />;

export function LicencesScreen(): ReactNode {
    return (
        <ScreenFrame withoutLinkNotice>
            <PageList items={licences.libraries} keyOf={nameOf} renderRow={renderLibrary} />
        </ScreenFrame>
    );
}
