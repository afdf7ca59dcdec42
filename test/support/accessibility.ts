import axe from 'axe-core';

const FAILING_IMPACTS = ['serious', 'critical'];

const AXE_OPTIONS = {
  resultTypes: ['violations'],
  preload: false,
  // This rule requires all of a card's text in its name. A card gives its title as the name and the
  // rest as `accessibilityHint`, which TalkBack and VoiceOver read and react-native-web drops.
  rules: { 'label-content-name-mismatch': { enabled: false } },
};

export const injectAxe = page => page.addScriptTag({ content: axe.source });

/** One entry for each element that breaks a rule of serious or critical impact. */
export async function findSeriousViolations(page) {
  // A sheet fades in, and axe would measure its contrast at a partial opacity.
  await page.waitUntilIdle();
  const violations = await page.evaluate(
    async options => (await globalThis.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ rule: id, html, failureSummary })),
    );
}
