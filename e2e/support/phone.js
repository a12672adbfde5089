import QRCode from 'qrcode';
import { findChromium } from '../../scripts/programs.js';
import { filmCanvas, holdUp } from './camera.js';
import { installChecks } from './in-page.js';

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    '--disable-gpu',
    '--disable-quic',
    '--font-render-hinting=none',
  ],
};

function storedSession({ url, token, member, company, server, deviceId }) {
  const items = { token, identity: JSON.stringify({ member, company, server, deviceId }) };
  const localStorage = Object.entries(items).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: url, localStorage }] };
}

/** A browser context that stands for one phone. `person` has a `url` and, if signed in, a session. */
export async function newPhone(browser, person, { camera = true, ...options } = {}) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    // Far from every test company's zone, so that a time shown in the device's own stands out.
    timezoneId: 'Pacific/Marquesas',
    permissions: camera ? ['camera', 'clipboard-read', 'clipboard-write'] : [],
    storageState: person.token && storedSession(person),
    ...options,
  });
  await context.addInitScript(installChecks);
  if (camera) await context.addInitScript(filmCanvas);
  return newTab(context, person.url);
}

/** A tall phone has a notch and a home bar, a short one only a status bar, and a laptop neither. */
function insetsOf(width, height) {
  if (width > height) return { top: 0, bottom: 0 };
  return height > 800 ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
}

async function newTab(context, url) {
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  const setInsets = ({ width, height }) =>
    devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: insetsOf(width, height) });
  await setInsets(page.viewportSize());

  // Screens that are covered stay in the document.
  const uncovered = page.locator(':not([aria-hidden="true"] *)');
  const seen = (locator) => locator.and(uncovered).filter({ visible: true });
  const named = (role, name, within = page) => within.getByRole(role, { name, exact: true });

  const phone = {
    page,
    context,
    go: (path = '') => page.goto(`${url}/app/${path}`),
    /** Opens an address as the browser's Back and Forward do, without loading the app again. */
    async visit(path) {
      await page.getByRole('button').first().waitFor();
      await page.evaluate(async (address) => {
        history.pushState(null, '', address);
        dispatchEvent(new PopStateEvent('popstate'));
        await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      }, `/app/${path}`);
      await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
    },
    newTab: () => newTab(context, url),
    async resize(width, height) {
      await setInsets({ width, height });
      await page.setViewportSize({ width, height });
    },
    /** Two taps on one spot, 200 ms apart, whatever is there by the second. */
    async doubleTap(control) {
      await page.evaluate(() => window.checks.repeatNextTap());
      await control.click();
      await page.evaluate(() => window.secondTap);
    },
    /** How many taps the app has had since the page was loaded. */
    taps: () => page.evaluate(() => window.taps),
    text: (text) => seen(page.getByText(text)).first(),
    id: (testId, hasText) => seen(page.getByTestId(testId)).filter({ hasText }),
    field: (label) => seen(page.getByLabel(label, { exact: true })),
    button: (name, within) => named('button', name, within),
    tap: (name, within) => phone.button(name, within).first().click(),
    choose: (name, within) =>
      named('radio', name, within)
        .or(named('checkbox', name, within))
        .first()
        .click(),
    tab: (name) => named('tab', name).click(),
    dialog: page.getByRole('dialog'),
    agree: (name) => phone.tap(name, phone.dialog),
    async fill(fields) {
      for (const [label, value] of Object.entries(fields))
        await phone.field(label).fill(String(value));
    },
    /** Holds a PNG in front of the camera, or with nothing takes it away. */
    holdUp: (png) =>
      page.evaluate(holdUp, png && `data:image/png;base64,${png.toString('base64')}`),
    showCode: async (text) => phone.holdUp(await QRCode.toBuffer(text, { width: 300 })),
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
  };
  return phone;
}
