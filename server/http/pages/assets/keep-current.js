/* global document, location, DOMParser */
// Swaps the content in place: a reload would show an error page whenever the signal drops.
async function refresh() {
  if (document.hidden) return;
  try {
    const reply = await fetch(location.href, {
      headers: { Accept: 'text/html' },
      signal: AbortSignal.timeout(10_000),
    });
    const fresh = new DOMParser().parseFromString(await reply.text(), 'text/html');
    document.querySelector('main').replaceWith(fresh.getElementById('stale').parentElement);
  } catch {
    document.getElementById('stale').hidden = false;
  }
}

setInterval(refresh, 15_000);
document.addEventListener('visibilitychange', refresh);
