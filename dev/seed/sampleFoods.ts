import type {Food} from '../../src/entities/Donation';

function buildFood(food: Omit<Food, 'allergens' | 'notes'> & Partial<Food>): Food {
    return {allergens: [], notes: '', ...food};
}

export const sampleFoods = {
    lasagna: buildFood({
        title: 'Veggie lasagna',
        category: 'prepared',
        quantity: 40,
        unit: 'servings',
        storage: 'chilled',
        allergens: ['milk', 'gluten'],
        notes: 'Four foil trays, cooked this morning.',
    }),
    soup: buildFood({
        title: 'Lentil soup',
        category: 'prepared',
        quantity: 14,
        unit: 'kg',
        storage: 'chilled',
        allergens: ['celery'],
    }),
    bread: buildFood({
        title: 'Sourdough loaves',
        category: 'bakery',
        quantity: 12,
        unit: 'kg',
        storage: 'ambient',
        allergens: ['gluten'],
    }),
    pastries: buildFood({
        title: 'Morning pastries',
        category: 'bakery',
        quantity: 5,
        unit: 'boxes',
        storage: 'ambient',
        allergens: ['gluten', 'milk', 'eggs'],
    }),
    yogurt: buildFood({
        title: 'Greek yogurt',
        category: 'dairy',
        quantity: 18,
        unit: 'kg',
        storage: 'chilled',
        allergens: ['milk'],
    }),
    greens: buildFood({title: 'Mixed greens', category: 'produce', quantity: 22, unit: 'kg', storage: 'chilled'}),
    apples: buildFood({
        title: 'Apples and carrots',
        category: 'produce',
        quantity: 6,
        unit: 'boxes',
        storage: 'ambient',
    }),
    cans: buildFood({
        title: 'Canned beans and rice',
        category: 'packaged',
        quantity: 35,
        unit: 'kg',
        storage: 'ambient',
    }),
    peas: buildFood({title: 'Frozen peas', category: 'frozen', quantity: 20, unit: 'kg', storage: 'frozen'}),
};
