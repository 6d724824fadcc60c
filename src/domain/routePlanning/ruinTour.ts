import type {RandomGenerator} from './createRandomGenerator';
import {getDistanceKm, type Tour, type TourNode, type TourProblem} from './TourProblem';

const MAX_REMOVED_COUNT = 16;
const REVERSAL_PROBABILITY = 0.3;

function selectRemovedNodes(problem: TourProblem, nodes: TourNode[], random: RandomGenerator): TourNode[] {
    const removedCount = 1 + random.getIndex(Math.min(nodes.length, MAX_REMOVED_COUNT));
    switch (random.getIndex(3)) {
        case 0: {
            const startIndex = random.getIndex(nodes.length - removedCount + 1);
            return nodes.slice(startIndex, startIndex + removedCount);
        }
        case 1: {
            const center = nodes[random.getIndex(nodes.length)] ?? problem.startNode;
            return [...nodes]
                .sort((first, second) => getDistanceKm(center, first) - getDistanceKm(center, second))
                .slice(0, removedCount);
        }
        default:
            return random.shuffleItems(nodes).slice(0, removedCount);
    }
}

/** Removes a consecutive, a neighboring or a random set of nodes, and sometimes reverses a segment of the rest. */
export function ruinTour(
    problem: TourProblem,
    tour: Tour,
    random: RandomGenerator,
): {partialTour: Tour; removedPickupNodes: TourNode[]} {
    const nodes = tour.slice(0, -1);
    const removedNodes = selectRemovedNodes(problem, nodes, random);
    const keptNodes = nodes.filter(node => !removedNodes.includes(node));
    // Reinsertion alone rarely changes the direction in which a long segment is driven.
    if (random.getFraction() < REVERSAL_PROBABILITY) {
        const firstIndex = random.getIndex(keptNodes.length + 1);
        const secondIndex = random.getIndex(keptNodes.length + 1);
        const startIndex = Math.min(firstIndex, secondIndex);
        const segment = keptNodes.slice(startIndex, Math.max(firstIndex, secondIndex));
        keptNodes.splice(startIndex, segment.length, ...segment.reverse());
    }
    return {
        partialTour: [...keptNodes, problem.organizationNode],
        removedPickupNodes: random.shuffleItems(removedNodes.filter(node => node.pickup !== null)),
    };
}
