import path from 'node:path';
import { chromium } from '@playwright/test';
import { MARK } from '@/assets/mark';
import { darkPalette, lightPalette } from '@/theme/palettes';
import { chromiumOptions } from '../dev/preview/chromium';
import { PROJECT_ROOT } from '../dev/preview/expoCli';

interface Icon {
    pixels: number;
    /** How much of the mark's plane shows. The mark itself is 64 across. */
    span: number;
    outline: string;
    grids: string;
    ground?: string;
    cornerRadius?: number;
}

const { button: ground, onStrong: white } = lightPalette.colors;
const ON_DARK = { outline: white, grids: darkPalette.tones.brand.solid };
const ON_LIGHT = { outline: ground, grids: lightPalette.tones.brand.solid };
/** Android reads only the shape of these, and tints them itself. */
const SILHOUETTE = { outline: white, grids: white };

const ICONS: Record<string, Icon> = {
    icon: { pixels: 1024, span: 92, ground, ...ON_DARK },
    'launcher-foreground': { pixels: 432, span: 138, ...ON_DARK },
    'launcher-themed': { pixels: 432, span: 138, ...SILHOUETTE },
    notification: { pixels: 96, span: 70, ...SILHOUETTE },
    'splash-light': { pixels: 512, span: 66, ...ON_LIGHT },
    'splash-dark': { pixels: 512, span: 66, ...ON_DARK },
    favicon: { pixels: 48, span: 78, ground, cornerRadius: 10, ...ON_DARK },
};

function pageOf({ pixels, span, outline, grids, ground = 'none', cornerRadius = 0 }: Icon): string {
    const corner = (MARK.size - span) / 2;
    return `<body style="margin: 0">
        <svg width="${pixels}" height="${pixels}" viewBox="${corner} ${corner} ${span} ${span}"
            style="display: block; background: ${ground}; border-radius: ${cornerRadius}px"
            fill="none" stroke-width="${MARK.strokeWidth}" stroke-linecap="round">
            <path d="${MARK.outline}" stroke="${outline}" />
            <path d="${MARK.grids}" stroke="${grids}" />
        </svg>`;
}

async function renderIcons(): Promise<void> {
    const browser = await chromium.launch(chromiumOptions());
    const page = await browser.newPage();
    for (const [name, icon] of Object.entries(ICONS)) {
        await page.setViewportSize({ width: icon.pixels, height: icon.pixels });
        await page.setContent(pageOf(icon));
        const file = path.join(PROJECT_ROOT, 'sources/assets/images', `${name}.png`);
        await page.screenshot({ path: file, omitBackground: true });
    }
    await browser.close();
}

void renderIcons();
