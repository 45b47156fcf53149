import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';

/** These judge the browser's Tab order, which a phone doesn't have. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];

export const expectNothingSerious = async page => {
  const {violations} = await new AxeBuilder({page})
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  const serious = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html}`);
  expect(serious).toEqual([]);
};
