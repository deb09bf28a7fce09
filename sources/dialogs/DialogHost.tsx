import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { ConfirmCard } from './ConfirmCard';
import type { DialogStack, Layer } from './dialogs';
import { LayerContext } from './layerContext';
import { PromptCard } from './PromptCard';
import { SlideUpPanel } from './SlideUpPanel';
import { ToastTray } from './ToastTray';

function contentOf(layer: Layer): ReactNode {
    switch (layer.kind) {
        case 'confirm':
            return <ConfirmCard confirmation={layer.confirmation} close={layer.close} />;
        case 'prompt':
            return <PromptCard prompt={layer.prompt} close={layer.close} />;
        case 'sheet':
            return <SlideUpPanel sheet={layer.sheet} guard={layer.guard} close={layer.close} />;
    }
}

/** Keeps screen readers, and a browser's Tab key, out of what a dialog covers. */
function covered(isCovered: boolean): ViewProps {
    return { 'aria-hidden': isCovered, ...Platform.select({ web: { inert: isCovered } }) };
}

/** Draws dialogs over its children and no further. React Native's Modal would cover the emergency banner too. */
export function DialogHost({ stack, children }: { stack: DialogStack; children: ReactNode }): ReactNode {
    const layers = useStore(stack.layers);
    const top = layers.findLast(({ isAside }) => !isAside);
    return (
        <View style={styles.fill}>
            <View {...covered(top !== undefined)} style={styles.fill}>
                {children}
            </View>
            {layers.map((layer) => (
                <View key={layer.id} {...covered(layer !== top)} style={styles.layer(layer.isAside)}>
                    <LayerContext value={{ setGuard: layer.setGuard, isOnTop: layer === top }}>
                        {contentOf(layer)}
                    </LayerContext>
                </View>
            ))}
            <ToastTray store={stack.currentToast} />
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    layer: (isAside: boolean) => ({
        display: isAside ? 'none' : 'flex',
        position: 'absolute',
        top: 0,
        right: 0,
        bottom: 0,
        left: 0,
    }),
});
