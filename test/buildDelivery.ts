import type {Delivery, ReceiptIssuer} from '../src/entities/Delivery';

/** 10 kg of produce, delivered at noon in New York on `date`. */
export function buildDelivery(overrides: Partial<Delivery> = {}): Delivery {
    const {date = '2027-03-10', unit = 'kg', quantity = 10} = overrides;
    return {
        id: 'donation',
        orgId: 'org',
        organizationName: 'Riverside Pantry',
        donorReference: 'D-0000000001',
        donorId: 'donor',
        donorName: 'Corner Bakery',
        donorAddress: '12 Orchard Lane',
        driverId: 'driver',
        driverName: 'Diego Novak',
        title: 'Mixed greens',
        category: 'produce',
        storage: 'ambient',
        unit,
        postedQuantity: quantity,
        quantity,
        weightKg: unit === 'kg' ? quantity : null,
        temperatureC: null,
        isOnTime: true,
        deliveredAt: Date.parse(`${date}T12:00-05:00`),
        date,
        time: '12:00',
        timeZone: 'America/New_York',
        ...overrides,
    };
}

export function buildReceiptIssuer(overrides: Partial<ReceiptIssuer> = {}): ReceiptIssuer {
    return {
        name: 'Riverside Pantry',
        address: '400 Market Street',
        taxId: '',
        isStatementConfirmed: true,
        ...overrides,
    };
}
