/** Runs in the page, and leaves there the means to count, repeat and check taps. */
export function installChecks() {
  const CONTROLS = 'button, a, input, textarea, [role=radio], [role=checkbox], [role=button]';
  const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
  const nameOf = (node) => node?.getAttribute('aria-label') ?? node?.textContent.slice(0, 40);
  const shield = () => document.querySelector('[data-testid=tap-shield]');
  const dialog = () => document.querySelector('[role=dialog]');
  const inView = (selector) =>
    [...(dialog() ?? document.body).querySelectorAll(selector)].filter(
      (node) => !node.closest('[aria-hidden="true"]') && node.getBoundingClientRect().width > 0,
    );
  const controls = () => inView(CONTROLS).filter((node) => node.ariaDisabled !== 'true');

  function centreOf(control) {
    control.scrollIntoView({ block: 'center', inline: 'center' });
    const { x, y, width, height } = control.getBoundingClientRect();
    return { clientX: x + width / 2, clientY: y + height / 2 };
  }

  const nodeAt = ({ clientX, clientY }) => document.elementFromPoint(clientX, clientY);

  function tapAt({ clientX, clientY }) {
    const node = nodeAt({ clientX, clientY });
    node.dispatchEvent(
      new MouseEvent('click', { clientX, clientY, bubbles: true, cancelable: true }),
    );
    return node;
  }

  async function untilUnshielded() {
    while (shield()) await sleep(20);
  }

  window.taps = 0;
  addEventListener('click', () => window.taps++, { capture: true });

  window.checks = {
    // Timed in the page, so that a busy machine cannot stretch the gap between the taps.
    repeatNextTap() {
      window.secondTap = new Promise((resolve) => {
        const repeat = (tap) => sleep(200).then(() => resolve(Boolean(tapAt(tap))));
        addEventListener('click', repeat, { capture: true, once: true });
      });
    },

    /** What scrolls sideways on purpose cannot overflow. */
    overflowing() {
      const scrolls = (node) =>
        node &&
        (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrolls(node.parentElement));
      return inView('*')
        .filter((node) => node.getBoundingClientRect().right > innerWidth + 1)
        .filter((node) => !scrolls(node.parentElement))
        .map(nameOf);
    },

    /** The controls that a tap at their centre would not reach. */
    async covered() {
      await untilUnshielded();
      const missed = controls().filter((control) => !control.contains(nodeAt(centreOf(control))));
      for (const node of inView('*').filter((each) => each.scrollTop || each.scrollLeft))
        Object.assign(node, { scrollTop: 0, scrollLeft: 0 });
      return missed.map(nameOf);
    },

    /**
     * Taps twice, 200 ms apart, the first control of a kind that is not among those `tried`. Gives
     * its kind, and what the second tap reached if that was anything but the shield.
     */
    async doubleTapNext(tried) {
      const kindOf = (node) =>
        node.dataset.testid?.replace(/\d/g, '') ??
        nameOf(node).split(' ').slice(0, 2).join(' ').replace(/\d/g, '');
      await untilUnshielded();
      const control = controls().find(
        (node) =>
          !node.matches('input, textarea, [role=tab], [data-repeatable]') &&
          !tried.includes(kindOf(node)),
      );
      if (!control) return null;
      const [kind, centre] = [kindOf(control), centreOf(control)];
      const pause = sleep(200);
      tapAt(centre);
      await pause;
      const second = tapAt(centre);
      const reached = second.matches('[data-testid=tap-shield]') ? null : nameOf(second);
      if (dialog()) controls().at(-1).click();
      return { kind, reached };
    },
  };
}
