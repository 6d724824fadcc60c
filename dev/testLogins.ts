/** Sign-in numbers of the seeded, fictional users. The 555-01xx range is reserved for fiction. */
export const testPhones = {
    restaurant: '+14125550101',
    household: '+14125550102',
    admin: '+14125550103',
    staff: '+14125550104',
    driver: '+14125550105',
    secondDriver: '+14125550106',
    shelterAdmin: '+14125550107',
    grocer: '+14125550108',
    bakery: '+14125550109',
};

export const testLogins = [
    {label: 'Donor (Juniper Kitchen)', phone: testPhones.restaurant},
    {label: 'Donor (a home)', phone: testPhones.household},
    {label: 'Admin (Eastside Pantry)', phone: testPhones.admin},
    {label: 'Staff (Eastside Pantry)', phone: testPhones.staff},
    {label: 'Driver (Eastside Pantry)', phone: testPhones.driver},
    {label: 'Admin (Harbor Shelter)', phone: testPhones.shelterAdmin},
];
