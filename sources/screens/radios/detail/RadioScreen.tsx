import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { BlankSlate } from '@/components/BlankSlate';
import { PlacementContext } from '@/screens/frame/placement';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { parseIdentity } from '@/station/model/identity';
import { words } from '@/text';
import { RadioDetail } from './RadioDetail';

export function RadioScreen(params: { issi: string }): ReactNode {
    const navigation = useNavigation();
    const { goBack } = useContext(PlacementContext);
    const issi = parseIdentity(params.issi);
    return (
        <ScreenFrame>
            {issi === null ? (
                <BlankSlate
                    icon="help-circle-outline"
                    title={words.radios.detail.badIssi}
                    body={words.common.badIdentity}
                />
            ) : (
                <RadioDetail issi={issi} onKicked={() => navigation.isFocused() && goBack?.()} />
            )}
        </ScreenFrame>
    );
}
