import AxeBuilder from '@axe-core/playwright';
import { expect } from '../support/fixtures';

const FAILING_IMPACTS = ['serious', 'critical'];

/** Fails the test at its end if axe finds a serious or critical violation on the page. */
export async function checkAccessibility(page, screenName) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  const descriptions = violations
    .filter(violation => FAILING_IMPACTS.includes(violation.impact))
    .flatMap(violation =>
      violation.nodes.map(
        node => `${violation.id}: ${node.html} ${node.failureSummary}`,
      ),
    );
  expect.soft(descriptions, `axe violations on ${screenName}`).toEqual([]);
}
