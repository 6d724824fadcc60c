import {searchDonations} from '../../src/domain/searchDonations';
import {buildDonation} from '../../test/buildEntities';

const donations = [
    buildDonation({id: 'dessert', title: 'Crème brûlée', category: 'prepared', donorName: 'Noor’s Café'}),
    buildDonation({id: 'bread', title: 'Sourdough loaves', status: 'assigned', driverName: 'José Núñez'}),
    buildDonation({id: 'rice', title: 'Rice 米饭', category: 'packaged', donorName: null}),
];

test.each([
    ['', ['dessert', 'bread', 'rice']],
    ['  CREME   brulee ', ['dessert']],
    ['jose nunez', ['bread']],
    ['ríce', ['rice']],
    ['米饭', ['rice']],
    ["noor's", ['dessert']],
    ['noors', ['dessert']],
    ['sourdogh', ['bread']],
    ['loaves jose', ['bread']],
    ['loaves noor', []],
    ['orchard', ['dessert', 'bread', 'rice']],
    ['ham', []],
])('searching for %j finds %j', (searchText, expectedIds) => {
    expect(searchDonations(donations, searchText).map(({id}) => id)).toEqual(expectedIds);
});
