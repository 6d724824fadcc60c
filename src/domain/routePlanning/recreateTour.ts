import {compareRouteCosts, compareViolations} from './compareRouteCosts';
import {INFINITE_COST, type TourEvaluator} from './createTourEvaluator';
import {getDistanceKm, type Solution, type Tour, type TourNode, type TourProblem} from './TourProblem';

function insertNodes(tour: Tour, index: number, nodes: TourNode[]): Tour {
    const extendedTour = tour.slice();
    extendedTour.splice(index, 0, ...nodes);
    return extendedTour;
}

// Exceeds any real detour, so that an index whose neighbors' windows exclude the insertion is tried last.
const WINDOW_CONFLICT_PENALTY_KM = 100_000;

/** Returns the best insertion of the consecutive `nodes` into `base`, or `incumbent` if none ranks better. */
function findBestInsertion(
    problem: TourProblem,
    evaluator: TourEvaluator,
    base: Solution,
    nodes: [TourNode] | [TourNode, TourNode],
    incumbent: Solution,
): Solution {
    const firstNode = nodes[0];
    const lastNode = nodes[1] ?? firstNode;
    const detoursKm: number[] = [];
    let previousNode = problem.startNode;
    for (const nextNode of base.tour) {
        const hasWindowConflict =
            previousNode.windowStartMinute > firstNode.windowEndMinute ||
            lastNode.windowStartMinute > nextNode.windowEndMinute;
        const detourKm =
            getDistanceKm(previousNode, firstNode) +
            getDistanceKm(lastNode, nextNode) -
            getDistanceKm(previousNode, nextNode);
        detoursKm.push(hasWindowConflict ? detourKm + WINDOW_CONFLICT_PENALTY_KM : detourKm);
        previousNode = nextNode;
    }

    let best = incumbent;
    for (let attempt = 0; attempt < detoursKm.length; attempt++) {
        const index = detoursKm.indexOf(Math.min(...detoursKm));
        detoursKm[index] = Infinity;
        const tour = insertNodes(base.tour, index, nodes);
        const cost = evaluator.evaluateTour(tour, best.cost);
        if (cost === INFINITE_COST) {
            continue;
        }
        if (compareRouteCosts(cost, best.cost) < 0) {
            best = {tour, cost};
        }
        // Indexes are tried by ascending detour, so the first one that adds no violation ends the search.
        if (base !== incumbent && compareViolations(cost, base.cost) <= 0) {
            break;
        }
    }
    return best;
}

function insertPickup(problem: TourProblem, evaluator: TourEvaluator, base: Solution, node: TourNode): Solution {
    let best = findBestInsertion(problem, evaluator, base, [node], {tour: base.tour, cost: INFINITE_COST});
    if (problem.hasColdFood && compareViolations(best.cost, base.cost) > 0) {
        best = findBestInsertion(problem, evaluator, base, [node, problem.organizationNode], best);
        best = findBestInsertion(problem, evaluator, base, [problem.organizationNode, node], best);
    }
    return best;
}

function insertRequiredReturns(problem: TourProblem, evaluator: TourEvaluator, base: Solution): Solution {
    if (base.cost.coldExcessMinutes === 0) {
        return base;
    }
    const best = findBestInsertion(problem, evaluator, base, [problem.organizationNode], base);
    return best === base ? base : insertRequiredReturns(problem, evaluator, best);
}

function removeRedundantReturns(evaluator: TourEvaluator, base: Solution): Solution {
    let best = base;
    for (let index = base.tour.length - 2; index >= 0; index--) {
        if (best.tour[index]?.pickup === null) {
            const tour = best.tour.slice(0, index).concat(best.tour.slice(index + 1));
            const cost = evaluator.evaluateTour(tour, best.cost);
            if (compareRouteCosts(cost, best.cost) <= 0) {
                best = {tour, cost};
            }
        }
    }
    return best;
}

/** Greedily inserts `pickupNodes` in their given order, with the returns that cold food requires. */
export function recreateTour(
    problem: TourProblem,
    evaluator: TourEvaluator,
    partialTour: Tour,
    pickupNodes: TourNode[],
): Solution {
    let solution = {tour: partialTour, cost: evaluator.evaluateTour(partialTour)};
    solution = insertRequiredReturns(problem, evaluator, solution);
    for (const node of pickupNodes) {
        solution = insertPickup(problem, evaluator, solution, node);
    }
    return removeRedundantReturns(evaluator, insertRequiredReturns(problem, evaluator, solution));
}
