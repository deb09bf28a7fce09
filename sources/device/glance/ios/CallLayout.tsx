import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
    activityBackgroundTint,
    font,
    foregroundStyle,
    frame,
    lineLimit,
    minimumScaleFactor,
    monospacedDigit,
    multilineTextAlignment,
    padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { Inks } from '@/device/glance/inks';
import type { CallFace } from '@/glance/callFace';

interface CallLayoutProps {
    face: CallFace;
    ink: Inks;
}

/** Runs as text inside the widget extension, where it sees only its arguments and the imports from @expo/ui. */
export function CallLayout({ face, ink }: CallLayoutProps, { isStale }: LiveActivityEnvironment): LiveActivityLayout {
    'widget';
    const accent = isStale ? ink.secondary : face.isEmergency ? ink.danger : ink.brand;
    const loud = isStale ? ink.secondary : ink.text;

    const symbol = (size: number) => (
        <Image
            systemName={isStale ? 'clock' : face.isGroup ? 'person.2.fill' : 'person.fill'}
            size={size}
            color={accent}
        />
    );
    // A running timer takes all the width there is, unless it is given one.
    const timer = (size: number) => (
        <Text
            timerInterval={{ lower: new Date(face.startedAt), upper: new Date(face.endsAt) }}
            countsDown={false}
            modifiers={[
                font({ size, weight: 'semibold' }),
                monospacedDigit(),
                foregroundStyle(accent),
                multilineTextAlignment('trailing'),
                minimumScaleFactor(0.7),
                frame({ width: size * 3.2 }),
            ]}
        />
    );
    const lines = (
        <HStack>
            <VStack alignment="leading" spacing={2}>
                <Text modifiers={[font({ size: 17, weight: 'semibold' }), foregroundStyle(loud), lineLimit(1)]}>
                    {face.title}
                </Text>
                <Text modifiers={[font({ size: 15 }), foregroundStyle(loud), lineLimit(1)]}>{face.speaker}</Text>
                <Text modifiers={[font({ size: 12 }), foregroundStyle(ink.secondary), lineLimit(1)]}>{face.note}</Text>
            </VStack>
            <Spacer />
        </HStack>
    );

    return {
        banner: (
            <HStack spacing={12} modifiers={[padding({ all: 16 }), activityBackgroundTint(ink.card)]}>
                {symbol(22)}
                {lines}
                {timer(24)}
            </HStack>
        ),
        minimal: symbol(13),
        compactLeading: symbol(13),
        compactTrailing: timer(14),
        expandedLeading: symbol(22),
        expandedTrailing: timer(22),
        expandedBottom: lines,
    };
}
