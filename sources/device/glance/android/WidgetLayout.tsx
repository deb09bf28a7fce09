import type { JSX } from 'react';
import { FlexWidget, TextWidget, type FlexWidgetStyle } from 'react-native-android-widget';
import type { Inks } from '@/device/glance/inks';
import type { WidgetFace } from '@/glance/widgetFace';
import { joinParts } from '@/text/format';
import { radius, space } from '@/theme/metrics';

interface LineProps {
    text: string;
    size: number;
    color: Inks['text'];
    strong?: boolean;
}

function Line({ text, size, color, strong }: LineProps): JSX.Element {
    return (
        <TextWidget
            text={text}
            maxLines={1}
            truncate="END"
            style={{ fontSize: size, color, fontWeight: strong ? '600' : '400' }}
        />
    );
}

/** Drawn to a bitmap outside React, so it has no hooks and nothing in it can run by itself. */
export function WidgetLayout({ face, ink }: { face: WidgetFace; ink: Inks }): JSX.Element {
    const { title, headline, detail, figures, age, isEmergency, isStale } = face;
    const quiet = isEmergency ? ink.onAlarm : ink.secondary;
    const loud = isEmergency || isStale ? quiet : ink.text;

    return (
        <FlexWidget
            clickAction="OPEN_URI"
            clickActionData={{ uri: face.link }}
            accessibilityLabel={joinParts(title, headline, detail, age?.stamp)}
            style={{ ...styles.card, backgroundColor: isEmergency ? ink.alarm : ink.card }}
        >
            <Line strong text={title} size={14} color={loud} />
            {isEmergency || !age ? (
                <FlexWidget>
                    <Line strong text={headline} size={24} color={loud} />
                    <Line text={detail} size={13} color={quiet} />
                </FlexWidget>
            ) : (
                <FlexWidget style={styles.figures}>
                    {figures.map(({ label, value, isTrouble, link }) => (
                        <FlexWidget
                            key={label}
                            clickAction="OPEN_URI"
                            clickActionData={{ uri: link }}
                            accessibilityLabel={joinParts(label, value)}
                            style={styles.figure}
                        >
                            <Line strong text={value} size={24} color={isTrouble && !isStale ? ink.danger : loud} />
                            <Line text={label} size={13} color={quiet} />
                        </FlexWidget>
                    ))}
                </FlexWidget>
            )}
            {age && <Line text={age.stamp} size={11} color={quiet} />}
        </FlexWidget>
    );
}

const styles = {
    card: {
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderRadius: radius.card,
    },
    figures: { width: 'match_parent', flexDirection: 'row' },
    figure: { flex: 1 },
} satisfies Record<string, FlexWidgetStyle>;
