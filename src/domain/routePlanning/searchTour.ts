import {compareRouteCosts} from './compareRouteCosts';
import {createRandomGenerator, type RandomGenerator} from './createRandomGenerator';
import {createTourEvaluator} from './createTourEvaluator';
import {recreateTour} from './recreateTour';
import type {RouteCost} from './RoutePlan';
import {ruinTour} from './ruinTour';
import type {Solution, Tour, TourNode, TourProblem} from './TourProblem';

const RANDOM_SEED = 20_250_101;
/** Independent runs leave a deep local optimum more reliably than one long run. */
const RUN_COUNT = 3;
const STEPS_PER_CUBED_PICKUP_COUNT = 150;
const MIN_STEP_COUNT = 5_000;
const MAX_STEP_COUNT = 700_000;
/** With cold food, each insertion also evaluates returns to the organization. */
const COLD_FOOD_STEP_FACTOR = 1.5;
/** The largest accepted deterioration at the start of a run, as a fraction of the best distance. */
const INITIAL_THRESHOLD_RATIO = 0.5;
const KM_PER_LATE_MINUTE = 1;
const KM_PER_COLD_EXCESS_MINUTE = 10;

/** Finite weights let the search cross slightly infeasible tours. The result is still selected by the strict ranking. */
function calculateWeightedCost(cost: RouteCost): number {
    return cost.distanceKm + cost.lateMinutes * KM_PER_LATE_MINUTE + cost.coldExcessMinutes * KM_PER_COLD_EXCESS_MINUTE;
}

function calculateStepLimit(problem: TourProblem): number {
    const stepCount = MIN_STEP_COUNT + STEPS_PER_CUBED_PICKUP_COUNT * problem.pickupNodes.length ** 3;
    return Math.min(MAX_STEP_COUNT, stepCount) * (problem.hasColdFood ? COLD_FOOD_STEP_FACTOR : 1);
}

/** Ruin and recreate with threshold accepting, from a tour built by inserting `pickupNodes` in their given order. */
function runSearch(
    problem: TourProblem,
    pickupNodes: TourNode[],
    random: RandomGenerator,
    stepLimit: number,
): Solution {
    const evaluator = createTourEvaluator(problem);
    let current = recreateTour(problem, evaluator, [problem.organizationNode], pickupNodes);
    let best = current;

    while (evaluator.getStepCount() < stepLimit) {
        const {partialTour, removedPickupNodes} = ruinTour(problem, current.tour, random);
        const candidate = recreateTour(problem, evaluator, partialTour, removedPickupNodes);
        const remainingRatio = 1 - evaluator.getStepCount() / stepLimit;
        const threshold = INITIAL_THRESHOLD_RATIO * best.cost.distanceKm * remainingRatio * random.getFraction();
        if (compareRouteCosts(candidate.cost, best.cost) < 0) {
            best = candidate;
            current = candidate;
        } else if (calculateWeightedCost(candidate.cost) < calculateWeightedCost(current.cost) + threshold) {
            current = candidate;
        }
    }
    return best;
}

/** Returns the best tour found in about `stepLimit` node evaluations. */
export function searchTour(problem: TourProblem, stepLimit = calculateStepLimit(problem)): Tour {
    if (problem.pickupNodes.length === 0) {
        return [problem.organizationNode];
    }
    const random = createRandomGenerator(RANDOM_SEED);
    const nodesByDeadline = [...problem.pickupNodes].sort(
        (first, second) => first.windowEndMinute - second.windowEndMinute,
    );
    let best = runSearch(problem, nodesByDeadline, random, stepLimit / RUN_COUNT);
    for (let runIndex = 1; runIndex < RUN_COUNT; runIndex++) {
        const candidate = runSearch(problem, random.shuffleItems(problem.pickupNodes), random, stepLimit / RUN_COUNT);
        if (compareRouteCosts(candidate.cost, best.cost) < 0) {
            best = candidate;
        }
    }
    return best.tour;
}
