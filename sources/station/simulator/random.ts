import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
    between(low: number, high: number): number;
    chance(probability: number): boolean;
    /** Normally distributed around 0. */
    noise(deviation: number): number;
    pick<Item>(items: readonly Item[]): Item | undefined;
}

export function createRandom(seed: number): Random {
    const generator = xoroshiro128plus(seed);
    // The first values from a small seed are all alike.
    generator.jump();
    const next = (): number => uniformFloat64(generator);
    return {
        between: (low, high) => low + next() * (high - low),
        chance: (probability) => next() < probability,
        noise: (deviation) => deviation * Math.sqrt(-2 * Math.log(1 - next())) * Math.cos(2 * Math.PI * next()),
        pick: (items) => items[Math.floor(next() * items.length)],
    };
}
