import {TOUR_STOPS} from '../../e2e/stops';
import {ROLES} from '../../src/domain/enums';
import {hasPermission} from '../../src/domain/permissions';
import {authStack} from '../../src/navigations/auth/stack';
import {SCREENS} from '../../src/navigations/ShopNavigator';
import {TABS} from '../../src/navigations/Tabs';

function listRoutesWithoutStop(routeNames, role) {
  return routeNames.filter(
    name =>
      !TOUR_STOPS.some(
        stop => stop.route === name && stop.roles.includes(role),
      ),
  );
}

it.each(ROLES)('has a browser stop for every route of the %s role', role => {
  const routeNames = [...TABS, ...SCREENS]
    .filter(({permission}) => !permission || hasPermission(role, permission))
    .map(({name}) => name)
    .filter(name => name !== 'Tabs');
  expect(listRoutesWithoutStop(routeNames, role)).toEqual([]);
});

it('has a browser stop for every route before sign-in', () => {
  expect(listRoutesWithoutStop(Object.keys(authStack), 'signedOut')).toEqual(
    [],
  );
});
