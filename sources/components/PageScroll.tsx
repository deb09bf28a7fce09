import { useEffect, useRef, type ComponentProps, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';
import { size, space } from '@/theme/metrics';
import { PlainScrollView } from './plainParts';

/** Leaves room under a focused field for its error, and for a bar that rides on the keyboard. */
const KEYBOARD_GAP = 48 + size.editBar;
const FILL_HEIGHT = { flexGrow: 1 };

type PageProps = PropsWithChildren<{ wide?: boolean }>;

interface PageScrollProps extends PageProps {
    /** Scrolls to the end whenever this changes, for a result that appears there. */
    revealEnd?: object | null;
}

/** Keeps the focused field above the keyboard. A list with a field in its header scrolls in this too. */
export function FieldScroller(props: ComponentProps<typeof KeyboardAwareScrollView>): ReactNode {
    if (Platform.OS === 'web') return <PlainScrollView {...props} />;
    return <KeyboardAwareScrollView bottomOffset={KEYBOARD_GAP} {...props} />;
}

/** A screen's scrolling body: a centred column of sections that stays clear of the keyboard. */
export function PageScroll({ children, wide = false, revealEnd }: PageScrollProps): ReactNode {
    const scroller = useRef<KeyboardAwareScrollViewRef>(null);
    useEffect(() => {
        if (revealEnd) scroller.current?.scrollToEnd({ animated: false });
    }, [revealEnd]);

    return (
        <FieldScroller
            ref={scroller}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={FILL_HEIGHT}
        >
            <View style={[styles.column(wide), styles.body]}>{children}</View>
        </FieldScroller>
    );
}

/** Controls that stay put above a scrolling body, in line with its column. */
export function PageBar({ children, wide = false }: PageProps): ReactNode {
    return <View style={[styles.column(wide), styles.bar]}>{children}</View>;
}

const styles = StyleSheet.create((_theme, runtime) => ({
    column: (wide: boolean) => ({
        width: '100%',
        maxWidth: wide ? size.widePage : size.page,
        alignSelf: 'center',
        paddingHorizontal: space.lg,
    }),
    body: { flexGrow: 1, gap: space.xl, paddingTop: space.xs, paddingBottom: space.lg + runtime.insets.bottom },
    bar: { gap: space.sm, paddingBottom: space.sm },
}));
