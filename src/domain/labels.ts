import type {Allergen, DonationStatus, FoodCategory, StorageType} from '../entities/Donation';
import type {IssueReason} from '../entities/Issue';
import type {Role} from '../entities/User';

export const STATUS_LABELS: Record<DonationStatus, string> = {
    open: 'Open',
    matched: 'Matched',
    assigned: 'Assigned',
    picked_up: 'In transit',
    delivered: 'Delivered',
    cancelled: 'Cancelled',
    expired: 'Expired',
};

export const CATEGORY_LABELS: Record<FoodCategory, string> = {
    prepared: 'Prepared',
    produce: 'Produce',
    bakery: 'Bakery',
    dairy: 'Dairy',
    packaged: 'Packaged',
    frozen: 'Frozen',
    other: 'Other',
};

export const STORAGE_LABELS: Record<StorageType, string> = {ambient: 'Ambient', chilled: 'Chilled', frozen: 'Frozen'};

export const ALLERGEN_LABELS: Record<Allergen, string> = {
    gluten: 'Wheat / gluten',
    milk: 'Milk',
    eggs: 'Eggs',
    peanuts: 'Peanuts',
    tree_nuts: 'Tree nuts',
    soy: 'Soy',
    sesame: 'Sesame',
    fish: 'Fish',
    crustaceans: 'Crustaceans',
    molluscs: 'Molluscs',
    celery: 'Celery',
    mustard: 'Mustard',
    lupin: 'Lupin',
    sulphites: 'Sulphites',
};

export const ROLE_LABELS: Record<Role, string> = {
    donor: 'Donor',
    npo_admin: 'Admin',
    npo_member: 'Staff',
    driver: 'Driver',
};

export const ISSUE_REASON_LABELS: Record<IssueReason, string> = {
    nobody_there: 'Nobody was there',
    food_gone: 'The food was gone',
    food_unsafe: 'The food wasn’t safe',
    does_not_fit: 'It didn’t fit in the vehicle',
    closed: 'The place was closed',
    refused: 'The food was turned away',
    vehicle_trouble: 'Vehicle trouble',
    unwell: 'Feeling unwell',
    out_of_time: 'Can’t get there in time',
    other: 'Something else',
};
