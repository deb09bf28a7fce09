import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { PageBar } from '@/components/PageScroll';
import { SegmentStrip } from '@/components/SegmentStrip';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { IntegrationKind } from '@/station/model/integrations';
import { words } from '@/text';
import { BotTools } from './bot/BotTools';
import { EmergencyGapNotice } from './bot/EmergencyGapNotice';
import { SaveBar } from './form/SaveBar';
import { SettingGroups } from './form/SettingGroups';
import { useSettingsForm } from './form/useSettingsForm';
import { GeoEvents } from './GeoEvents';
import { PageLog } from './paging/PageLog';
import { SendPageRow } from './paging/SendPageRow';
import { useIntegration } from './queries';
import { StatePanel } from './StatePanel';
import { TopicPage } from './TopicPage';

interface IntegrationPaneProps {
    kind: IntegrationKind;
    onEdits?(hasEdits: boolean): void;
}

const labels = words.integrations;

const HISTORIES: Partial<Record<IntegrationKind, { title: string; List: ComponentType }>> = {
    paging: { title: labels.paging.log, List: PageLog },
    geoalarm: { title: labels.geo.events, List: GeoEvents },
};

export function IntegrationPane({ kind, onEdits }: IntegrationPaneProps): ReactNode {
    const query = useIntegration(kind);
    const editor = useSettingsForm(kind, query);
    const { form, hasEdits, save } = editor;
    const [view, setView] = useState<'settings' | 'history'>('settings');
    const history = query.data ? HISTORIES[kind] : undefined;

    useLeaveGuard(hasEdits);
    useEffect(() => {
        onEdits?.(hasEdits);
        return () => onEdits?.(false);
    }, [onEdits, hasEdits]);

    return (
        <>
            {history && (
                <PageBar>
                    <SegmentStrip
                        asTabs
                        label={labels.views.label}
                        choices={{ settings: labels.views.settings, history: history.title }}
                        value={view}
                        onChange={setView}
                    />
                </PageBar>
            )}
            {history && view === 'history' ? (
                <history.List />
            ) : (
                <TopicPage topic={kind} query={query}>
                    {(integration) => (
                        <>
                            <StatePanel integration={integration}>
                                {kind === 'paging' && integration.settings.enabled === true && <SendPageRow />}
                            </StatePanel>
                            {integration.emergencies && <EmergencyGapNotice relay={integration.emergencies} />}
                            <SettingGroups integration={integration} control={form.control} locked={save.busy}>
                                {kind === 'bot' && <BotTools bot={integration} form={form} />}
                            </SettingGroups>
                        </>
                    )}
                </TopicPage>
            )}
            <SaveBar editor={editor} />
        </>
    );
}
