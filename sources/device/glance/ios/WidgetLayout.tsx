import { AccessoryWidgetBackground, HStack, Image, Link, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
    containerBackground,
    font,
    foregroundStyle,
    lineLimit,
    minimumScaleFactor,
    widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX, ReactNode } from 'react';
import type { INKS } from '@/device/glance/inks';
import type { WidgetFace, WidgetFigure } from '@/glance/widgetFace';

/** Both are absent while iOS draws its placeholder. */
interface WidgetLayoutProps {
    face?: WidgetFace;
    inks?: typeof INKS;
}

/** Runs as text inside the widget extension, where it sees only its arguments and the imports from @expo/ui. */
export function WidgetLayout({ face, inks }: WidgetLayoutProps, environment: WidgetEnvironment): JSX.Element {
    'widget';
    if (!face || !inks) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

    const family = environment.widgetFamily;
    const isOnLockScreen = family.startsWith('accessory');
    const ink = inks[isOnLockScreen ? 'dark' : (environment.colorScheme ?? 'light')];
    const quiet = face.isEmergency ? ink.onAlarm : ink.secondary;
    const loud = face.isEmergency || face.isStale ? quiet : ink.text;
    const ground = isOnLockScreen ? 'clear' : face.isEmergency ? ink.alarm : ink.card;

    const styled = (size: number, color: string, weight: 'regular' | 'semibold' = 'regular') => [
        font({ size, weight }),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.7),
    ];
    const strong = (text: string, size: number, color = loud) => (
        <Text modifiers={styled(size, color, 'semibold')}>{text}</Text>
    );
    const soft = (text: string, size = 13) => <Text modifiers={styled(size, quiet)}>{text}</Text>;
    const value = (figure: WidgetFigure, size: number) =>
        strong(figure.value, size, figure.isTrouble && !face.isStale ? ink.danger : loud);
    const whole = (content: ReactNode[]) => (
        <VStack
            alignment="leading"
            spacing={2}
            modifiers={[containerBackground(ground, 'widget'), widgetURL(face.link)]}
        >
            {content}
        </VStack>
    );

    const symbol = (
        <Image
            systemName={
                face.isEmergency
                    ? 'exclamationmark.triangle.fill'
                    : face.isStale
                      ? 'clock'
                      : 'antenna.radiowaves.left.and.right'
            }
            size={12}
            color={loud}
        />
    );
    const elapsed = face.age && (
        <Text date={new Date(face.age.since)} dateStyle="relative" modifiers={styled(11, quiet)} />
    );
    const age = face.age && <HStack spacing={4}>{[soft(face.age.label, 11), elapsed]}</HStack>;
    const heading = (text: string) => (
        <HStack spacing={5}>
            {symbol}
            {strong(text, 14)}
            <Spacer />
        </HStack>
    );

    // These two have no room for a running age, so they give the reading's time or say that it is stale.
    const when = face.age && (face.isStale ? face.age.label : face.age.clock);
    if (family === 'accessoryInline') return whole([soft(when ? face.headline + ' · ' + when : face.headline)]);
    if (family === 'accessoryCircular') {
        return whole([
            <ZStack>
                <AccessoryWidgetBackground />
                <VStack spacing={1}>{[symbol, strong(face.headline, 12), when && soft(when, 10)]}</VStack>
            </ZStack>,
        ]);
    }
    if (family === 'accessoryRectangular') return whole([heading(face.headline), soft(face.detail), age]);

    const rows = face.figures.map((figure) => (
        <HStack alignment="firstTextBaseline">
            {soft(figure.label)}
            <Spacer />
            {value(figure, 18)}
        </HStack>
    ));
    const columns = (
        <HStack>
            {face.figures.map((figure) => [
                <Link destination={figure.link}>
                    <VStack alignment="leading">{[value(figure, 30), soft(figure.label)]}</VStack>
                </Link>,
                <Spacer />,
            ])}
        </HStack>
    );
    const figures = family === 'systemSmall' ? rows : columns;
    const lead = [strong(face.headline, 22), soft(face.detail, 15)];
    return whole([heading(face.title), <Spacer />, face.isEmergency || !face.age ? lead : figures, <Spacer />, age]);
}
