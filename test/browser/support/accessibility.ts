import { AxeBuilder } from '@axe-core/playwright'
import type { Page } from '@playwright/test'

/** One line for each element in the frame that breaks a WCAG 2.2 A or AA rule. */
export async function findViolations(page: Page, frameSelector: string): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .include([frameSelector, 'body'])
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze()
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  )
}
