import { AxeBuilder } from '@axe-core/playwright';

/** Resolves to one line for each element of `page` with a serious or critical axe finding. */
export async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
