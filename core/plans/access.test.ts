import { describe, expect, test } from 'vitest';
import { canUse, canViewLayer, FEATURE_TITLES, isPlanEnding } from './access';
import { ownsProduct } from './products';

const NOW = Date.parse('2027-06-01T00:00:00Z');
const at = (offsetMs: number) => new Date(NOW + offsetMs).toISOString();
const user = (fields): any => ({
  plan: 'free',
  planExpiresAt: null,
  duoOwnerId: null,
  frenchAddon: false,
  frenchAddonExpiresAt: null,
  ...fields,
});
const plan = { plan: 'premium', planExpiresAt: at(1) };
const addon = { frenchAddon: true, frenchAddonExpiresAt: at(1) };

describe.each([
  ['a guest', null, false, false],
  ['a free user', user({}), false, false],
  ['a free user with a date ahead', user({ planExpiresAt: at(1) }), false, false],
  ['a plan with no date', user({ plan: 'premium' }), false, false],
  ['Premium in its last millisecond', user(plan), true, false],
  ['Premium at the moment it ends', user({ ...plan, planExpiresAt: at(0) }), false, false],
  ['a Duo partner', user({ ...plan, plan: 'duo', duoOwnerId: 'owner' }), true, false],
  ['a plan with the add-on', user({ ...plan, ...addon }), true, true],
  ['the add-on alone', user(addon), false, false],
  ['the add-on after the plan', user({ ...plan, ...addon, planExpiresAt: at(-1) }), false, false],
  [
    'an add-on that ended offline',
    user({ ...plan, ...addon, frenchAddonExpiresAt: at(-1) }),
    true,
    false,
  ],
])('%s', (_who, holder, isPaid, seesFrenchMaps) => {
  test('has the features and layers that the rules give', () => {
    for (const feature of Object.keys(FEATURE_TITLES)) {
      expect(canUse(holder, feature as any, NOW)).toBe(isPaid);
    }
    expect(canViewLayer(holder, 'none', NOW)).toBe(true);
    expect(canViewLayer(holder, 'paid', NOW)).toBe(isPaid);
    expect(canViewLayer(holder, 'frenchAddon', NOW)).toBe(seesFrenchMaps);
  });
});

test('only its buyer owns a Duo plan, and only while it runs', () => {
  const duo = { ...plan, plan: 'duo' };
  expect(ownsProduct(user(duo), 'duo', NOW)).toBe(true);
  expect(ownsProduct(user(duo), 'premium', NOW)).toBe(false);
  expect(ownsProduct(user(duo), 'duo', NOW + 1)).toBe(false);
  expect(ownsProduct(user({ ...duo, duoOwnerId: 'owner' }), 'duo', NOW)).toBe(false);
});

test('a plan is ending for its last 14 days, and not once it has ended', () => {
  const isEndingWith = (days) =>
    isPlanEnding(user({ ...plan, planExpiresAt: at(days * 24 * 3600_000) }), NOW);
  expect([14.01, 14, 0.01, 0].map(isEndingWith)).toEqual([false, true, true, false]);
});
