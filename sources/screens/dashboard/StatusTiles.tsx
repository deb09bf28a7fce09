import type { ReactNode } from 'react';
import { Column, Row } from '@/components/Flex';
import { ReadoutTile } from '@/components/ReadoutTile';
import { usePaneLayout } from '@/components/usePaneLayout';
import { useConnection } from '@/hooks/useConnection';
import { useGo } from '@/hooks/useGo';
import { useLive } from '@/hooks/useLive';
import { BREW_TONES, HEALTH_TONES } from '@/screens/shared/statusTones';
import { HEALTH_AREAS, worstLevel } from '@/station/model/status';
import { words } from '@/text';
import { formatReading } from '@/text/format';

const labels = words.dashboard;
const { unknown } = words.common;

function RadiosTile(): ReactNode {
    const go = useGo();
    const radios = useLive(useConnection().live.radios);
    const saving = radios && [...radios.values()].filter((radio) => radio.energySaving).length;
    return (
        <ReadoutTile
            label={labels.radiosOnline}
            icon="radio-outline"
            tone="info"
            value={formatReading(radios?.size, 0)}
            caption={saving === null ? labels.notReported : labels.savingEnergy(saving)}
            onPress={() => go.to('Radios')}
        />
    );
}

function BrewTile(): ReactNode {
    const go = useGo();
    const brew = useLive(useConnection().live.status, (status) => status.brew);
    return (
        <ReadoutTile
            isStatus
            label={labels.brew}
            icon="globe-outline"
            tone={brew ? BREW_TONES[brew] : 'neutral'}
            value={brew ? labels.brewStates[brew] : unknown}
            caption={labels.brewCaption}
            onPress={() => go.to('Health')}
        />
    );
}

function HealthTile(): ReactNode {
    const go = useGo();
    const { status } = useConnection().live;
    const level = useLive(status, ({ health }) => health && worstLevel(health));
    const troubled = useLive(status, ({ health }) =>
        HEALTH_AREAS.filter((area) => (health?.areas[area]?.level ?? 'green') !== 'green')
            .map((area) => labels.healthAreas[area])
            .join(', '),
    );
    return (
        <ReadoutTile
            isStatus
            label={labels.health}
            icon="heart-outline"
            tone={level ? HEALTH_TONES[level] : 'neutral'}
            value={level ? labels.healthLevels[level] : unknown}
            caption={level ? troubled || labels.allWell : labels.notReported}
            onPress={() => go.to('Health')}
        />
    );
}

function CarrierTile(): ReactNode {
    const go = useGo();
    const carriers = useLive(useConnection().live.status, (status) => status.carriers);
    const downlinkHz = carriers[0]?.downlinkHz;
    return (
        <ReadoutTile
            label={labels.carrier}
            icon="cellular-outline"
            tone="brand"
            value={formatReading(downlinkHz && downlinkHz / 1e6, downlinkHz && downlinkHz % 1000 ? 4 : 3)}
            caption={downlinkHz ? labels.carrierCaption(carriers.length) : labels.notReported}
            onPress={() => go.to('Rf')}
        />
    );
}

export function StatusTiles(): ReactNode {
    const { isRoomy } = usePaneLayout();
    const Pairs = isRoomy ? Row : Column;
    return (
        <Pairs gap="md" align="stretch">
            <Row gap="md" align="stretch" grow={isRoomy}>
                <RadiosTile />
                <BrewTile />
            </Row>
            <Row gap="md" align="stretch" grow={isRoomy}>
                <HealthTile />
                <CarrierTile />
            </Row>
        </Pairs>
    );
}
